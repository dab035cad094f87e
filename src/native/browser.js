import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { WebView } from 'react-native-webview';

async function openExternally(url) {
  await Linking.openURL(url);
}

/**
 * On Android, react-native-webview gives every page the camera and microphone permissions that the
 * app holds, without a prompt and without an option to refuse.
 */
async function canEmbedPages() {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { CAMERA, RECORD_AUDIO } = PermissionsAndroid.PERMISSIONS;
  const grants = await Promise.all(
    [CAMERA, RECORD_AUDIO].map((name) => PermissionsAndroid.check(name))
  );
  return !grants.includes(true);
}

export default {
  WebView,
  canEmbedPages,
  // Android's WebView has no PDF viewer.
  canEmbedPdf: Platform.OS === 'ios',
  openExternally,
};
