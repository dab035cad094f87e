import { sendRequest } from './client';
import { usePagedQuery, useResourceMutation } from './queryHooks';
import { zListDevicesResponse } from './schemas.gen';

export function useDevices() {
  return usePagedQuery({
    resource: 'devices',
    path: '/me/devices',
    schema: zListDevicesResponse,
  });
}

export function useSignOutDevice() {
  return useResourceMutation({
    resources: ['devices'],
    mutationFn: (deviceId) => sendRequest('DELETE', `/me/devices/${deviceId}`),
  });
}

export function useSignOutOtherDevices() {
  return useResourceMutation({
    resources: ['devices'],
    mutationFn: () => sendRequest('DELETE', '/me/other-devices'),
  });
}
