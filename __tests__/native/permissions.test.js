import { Platform } from 'react-native';
import { request, RESULTS } from 'react-native-permissions';
import permissions from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

beforeEach(() => jest.clearAllMocks());

test('the microphone maps to the platform’s permission', async () => {
  await permissions.requestPermission('microphone');

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      android: 'android.permission.RECORD_AUDIO',
      ios: 'ios.permission.MICROPHONE',
    })
  );
});

test.each([
  [RESULTS.GRANTED, true],
  [RESULTS.DENIED, false],
  [RESULTS.BLOCKED, false],
  [RESULTS.UNAVAILABLE, false],
])('the permission result %s resolves to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  expect(await permissions.requestPermission('camera')).toBe(expected);
});
