export function createFakeAudioRouting() {
  const playingTracks = new Set();
  return {
    playingTracks,
    hasEarpiece: true,
    requestHeadsetAccess: jest.fn(async () => {}),
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerOn: jest.fn(),
    playTrack(track) {
      playingTracks.add(track);
      return () => playingTracks.delete(track);
    },
  };
}
