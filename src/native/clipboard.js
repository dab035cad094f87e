import Clipboard from '@react-native-clipboard/clipboard';

async function copyText(text) {
  Clipboard.setString(text);
}

/** React Native's text input reports no pasted images, so the listener is never called. */
function subscribeToPastedImages() {
  return () => {};
}

export default { copyText, subscribeToPastedImages };
