import audioRouting from './audioRouting';
import permissions from './permissions';
import webRtc from './webRtc';

export function createMeetingServices() {
  return { audioRouting, permissions, webRtc };
}
