import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';

async function openExternally(url) {
  await Linking.openURL(url);
}

export default {
  WebView,
  // Android's WebView has no PDF viewer.
  canEmbedPdf: Platform.OS === 'ios',
  openExternally,
};
