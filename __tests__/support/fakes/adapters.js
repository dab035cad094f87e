import { View } from 'react-native';
import { createFakeAudioRouting } from './audioRouting';
import FakeDateTimeInput from './FakeDateTimeInput';
import { createPickedFile } from './pickedFile';
import { createFakeWebRtc } from './webRtc';

/** A test scans with `fireEvent(screen.getByTestId('scanner'), 'scan', code)`. */
function FakeScannerView({ onScan }) {
  return <View testID="scanner" onScan={onScan} />;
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

/** Returns a fake for each adapter of src/native/. */
export function createFakeAdapters() {
  return {
    appearance: { applyColorScheme: jest.fn() },
    audioRouting: createFakeAudioRouting(),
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
    DateTimeInput: FakeDateTimeInput,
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
    permissions: {
      checkPermission: createAsyncMock(true),
      requestPermission: createAsyncMock(true),
      openSettings: jest.fn(),
    },
    scanner: { View: FakeScannerView, signalResult: jest.fn() },
    sharing: { isAvailable: true, shareText: createAsyncMock() },
    uploader: { postFile: jest.fn(postFile) },
    webRtc: createFakeWebRtc(),
  };
}
