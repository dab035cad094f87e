import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION_BY_DEVICE = Platform.select({
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  },
});

/** `device` is 'camera' or 'microphone'. Both functions resolve to whether access is granted. */
const permissions = {
  async checkPermission(device) {
    return (await check(PERMISSION_BY_DEVICE[device])) === RESULTS.GRANTED;
  },

  async requestPermission(device) {
    return (await request(PERMISSION_BY_DEVICE[device])) === RESULTS.GRANTED;
  },

  openSettings() {
    return openSettings('application');
  },
};

export default permissions;
