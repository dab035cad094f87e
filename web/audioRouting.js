const players = new Set();
let isSpeakerOn = true;

/** The operating system chooses a browser's output, so turning the speaker off mutes it. */
const audioRouting = {
  hasEarpiece: false,

  async requestHeadsetAccess() {},

  startSession() {
    isSpeakerOn = true;
  },

  stopSession() {},

  setSpeakerOn(isOn) {
    isSpeakerOn = isOn;
    players.forEach((player) => {
      player.muted = !isOn;
    });
  },

  /** Plays outside the React tree, where navigation cannot stop it. Returns a stop function. */
  playTrack(track) {
    const player = new Audio();
    player.autoplay = true;
    player.muted = !isSpeakerOn;
    player.srcObject = new MediaStream([track]);
    players.add(player);
    return () => {
      player.srcObject = null;
      players.delete(player);
    };
  },
};

export default audioRouting;
