import { Platform } from 'react-native';
import { createConventionServices } from './conventionServices';
import { createEventServices } from './eventServices';
import { createMediaServices } from './mediaServices';
import { createMeetingServices } from './meetingServices';

function getDeviceName() {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.constants.Model;
}

export function createNativeServices(apiUrl) {
  return {
    apiUrl,
    deviceName: getDeviceName(),
    ...createMediaServices(),
    ...createMeetingServices(),
    ...createEventServices(),
    ...createConventionServices(),
  };
}
