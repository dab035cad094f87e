import { Platform } from 'react-native';
import uploader from '../api/uploader';
import appearance from './appearance';
import audioRouting from './audioRouting';
import browser from './browser';
import clipboard from './clipboard';
import DateTimeInput from './DateTimeInput';
import documentPicker from './documentPicker';
import files from './files';
import imagePicker from './imagePicker';
import localNotifications from './localNotifications';
import permissions from './permissions';
import scanner from './scanner';
import sharing from './sharing';
import webRtc from './webRtc';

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
    appearance,
    audioRouting,
    browser,
    clipboard,
    DateTimeInput,
    documentPicker,
    files,
    imagePicker,
    localNotifications,
    permissions,
    scanner,
    sharing,
    uploader,
    webRtc,
  };
}
