import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

const audioRouting = {
  hasEarpiece: true,

  /** From Android 12, a Bluetooth headset is usable only with this permission. */
  async requestHeadsetAccess() {
    if (Platform.OS === 'android') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
  },

  startSession() {
    // The 'video' profile plays through a headset if there is one, and otherwise the loudspeaker.
    InCallManager.start({ media: 'video' });
  },

  stopSession() {
    InCallManager.stop();
  },

  setSpeakerOn(isOn) {
    // null restores the profile's route; true would bypass a connected headset.
    InCallManager.setForceSpeakerphoneOn(isOn ? null : false);
  },

  /** react-native-webrtc plays remote audio by itself, until its connection closes. */
  playTrack() {
    return () => {};
  },
};

export default audioRouting;
