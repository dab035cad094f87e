import { View } from 'react-native';
import { createPng } from '../uploads';

/** Returns what a picker resolves to. `content` is a string or a Buffer, a small PNG by default. */
export function createPickedFile({
  name = 'photo.png',
  content = createPng(),
} = {}) {
  const formPart = new Blob([content]);
  return {
    uri: `file:///cache/${name}`,
    name,
    sizeBytes: formPart.size,
    formPart,
  };
}

/** Uploads to the real server through Node's `fetch`, since Jest has no XMLHttpRequest. */
async function postFile({ url, headers, file, onProgress, signal }) {
  const body = new FormData();
  body.append('file', file.formPart, file.name);
  onProgress?.(0.5);
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, text: await response.text() };
}

function createAsyncMock(value) {
  return jest.fn().mockResolvedValue(value);
}

function createSubscriptionMock() {
  return jest.fn(() => () => {});
}

export function createFakeMediaServices() {
  return {
    browser: {
      WebView: (props) => <View testID="web-view" {...props} />,
      canEmbedPages: createAsyncMock(true),
      canEmbedPdf: false,
      openExternally: createAsyncMock(),
    },
    clipboard: {
      copyText: createAsyncMock(),
      subscribeToPastedImages: createSubscriptionMock(),
    },
    documentPicker: {
      pickDocument: createAsyncMock(
        createPickedFile({ name: 'Bylaws.pdf', content: '%PDF-1.7' })
      ),
    },
    files: {
      shareFile: createAsyncMock(),
      saveFile: createAsyncMock(),
      saveTextFile: createAsyncMock(),
    },
    imagePicker: { pickImage: createAsyncMock(createPickedFile()) },
    localNotifications: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      openSettings: createAsyncMock(),
      displayNotification: createAsyncMock(),
      dismissNotification: createAsyncMock(),
      replaceReminders: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      subscribeToPresses: createSubscriptionMock(),
      startMeetingService: createAsyncMock(),
      stopMeetingService: createAsyncMock(),
    },
    sharing: { isAvailable: true, shareText: createAsyncMock() },
    uploader: { postFile: jest.fn(postFile) },
  };
}
