/** Changes to channels and memberships. Each refetches the affected lists, also after a refusal. */
import { addToChannelList } from './channels';
import { sendRequest } from './client';
import { refreshResources } from './queryClient';
import { zChannelRead } from './schemas.gen';

const RESOURCES = ['channels', 'channelCatalog'];

function sendChange(method, path, body) {
  return sendRequest(method, path, { body }).finally(() =>
    refreshResources(RESOURCES)
  );
}

/** Resolves to the joined channel without waiting for the lists, so that it opens at once. */
async function requestChannel(method, path, body) {
  try {
    const channel = await sendRequest(method, path, {
      body,
      schema: zChannelRead,
    });
    addToChannelList(channel);
    return channel;
  } finally {
    refreshResources(RESOURCES);
  }
}

export function joinChannel(channelId) {
  return requestChannel('PUT', `/channels/${channelId}/membership`);
}

export function leaveChannel(channelId) {
  return sendChange('DELETE', `/channels/${channelId}/membership`);
}

export function setChannelMuted(channelId, muted) {
  return sendChange('PATCH', `/channels/${channelId}/membership`, { muted });
}

export function createChannel(values) {
  return requestChannel('POST', '/channels', values);
}

export function updateChannel(channelId, values) {
  return sendChange('PATCH', `/channels/${channelId}`, values);
}

export function openDirectMessage(profileId) {
  return requestChannel('POST', '/direct-messages', { profileId });
}

export function createGroup(values) {
  return requestChannel('POST', '/groups', values);
}

export function renameGroup(channelId, name) {
  return sendChange('PATCH', `/groups/${channelId}`, { name });
}

export function addGroupMembers(channelId, profileIds) {
  return sendChange('POST', `/groups/${channelId}/members`, { profileIds });
}

export function removeGroupMember(channelId, profileId) {
  return sendChange('DELETE', `/groups/${channelId}/members/${profileId}`);
}
