import { create } from 'zustand';

export const NO_MEETING = {
  // The `MeetingCall` of this device, from the press of Join until it leaves.
  call: null,
  channelId: null,
  // The latest snapshot, and this device's id in it. Null while joining.
  meeting: null,
  participantId: null,
  // Participant id to {isConnected, videoTrack}.
  peers: {},
  speakingIds: [],
  isReconnecting: false,
  hasMicrophone: false,
  microphoneOn: false,
  cameraOn: false,
  speakerOn: true,
  videoTrack: null,
  isMirrored: true,
  canFlipCamera: false,
  deviceProblems: { microphone: null, camera: null },
};

/** The meeting that this device is in. Only `MeetingCall` writes to it. */
export const useMeetingStore = create(() => NO_MEETING);

export function getCurrentCall() {
  return useMeetingStore.getState().call;
}
