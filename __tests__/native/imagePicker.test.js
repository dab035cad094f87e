import { launchImageLibrary } from 'react-native-image-picker';
import imagePicker from '../../src/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const URI = 'file:///cache/photo.png';

test('describes the chosen photo as a multipart file', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: URI, fileName: 'photo.png', type: 'image/png', fileSize: 12 },
    ],
  });

  expect(await imagePicker.pickImage()).toEqual({
    uri: URI,
    name: 'photo.png',
    sizeBytes: 12,
    formPart: { uri: URI, name: 'photo.png', type: 'image/png' },
  });
});

test('supplies a name and a type when the provider gives none', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: URI }] });

  const { formPart } = await imagePicker.pickImage();

  expect(formPart).toEqual({ uri: URI, name: 'photo', type: 'image/jpeg' });
});

test.each([{ didCancel: true }, { assets: [] }])(
  'resolves to null for %j',
  async (response) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await imagePicker.pickImage()).toBeNull();
  }
);

test('rejects with photos_denied when permission is refused', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toMatchObject({
    code: 'photos_denied',
  });
});

test('rejects with the message of another picker error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'No activity',
  });

  await expect(imagePicker.pickImage()).rejects.toThrow('No activity');
});
