import uploader from '../api/uploader';
import browser from './browser';
import clipboard from './clipboard';
import documentPicker from './documentPicker';
import files from './files';
import imagePicker from './imagePicker';
import localNotifications from './localNotifications';
import sharing from './sharing';

export function createMediaServices() {
  return {
    browser,
    clipboard,
    documentPicker,
    files,
    imagePicker,
    localNotifications,
    sharing,
    uploader,
  };
}
