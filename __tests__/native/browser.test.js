import { PermissionsAndroid, Platform } from 'react-native';
import browser from '../../src/native/browser';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function mockGrantedPermission(grantedName) {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => name === grantedName);
}

test('embeds pages while the app has no capture permission', async () => {
  mockGrantedPermission(null);

  expect(await browser.canEmbedPages()).toBe(true);
});

test.each(['CAMERA', 'RECORD_AUDIO'])(
  'with %s granted, embeds pages only on iOS',
  async (name) => {
    mockGrantedPermission(PermissionsAndroid.PERMISSIONS[name]);

    expect(await browser.canEmbedPages()).toBe(Platform.OS === 'ios');
  }
);
