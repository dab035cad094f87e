import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import audioRouting from '../../src/native/audioRouting';

jest.mock('react-native-incall-manager', () => ({
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

beforeEach(() => jest.clearAllMocks());

test('only Android asks for Bluetooth access', async () => {
  await audioRouting.requestHeadsetAccess();

  expect(request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the speaker setting never forces the loudspeaker over a headset', () => {
  audioRouting.setSpeakerOn(false);
  audioRouting.setSpeakerOn(true);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([
    [false],
    [null],
  ]);
});
