import { launchImageLibrary } from 'react-native-image-picker';

// The server scales images to this size, so more pixels would only slow the upload.
const MAX_EDGE = 2560;

/**
 * Resolves to `{uri, name, sizeBytes, formPart}`, or to null on cancel. The system picker gives
 * access to the chosen photo only, so it needs no permission.
 */
async function pickImage() {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: MAX_EDGE,
    maxHeight: MAX_EDGE,
    quality: 0.9,
  });
  if (response.errorCode) {
    throw Object.assign(new Error(response.errorMessage), {
      code: response.errorCode === 'permission' ? 'photos_denied' : undefined,
    });
  }
  const asset = response.assets?.[0];
  if (!asset) {
    return null;
  }
  const name = asset.fileName ?? 'photo';
  return {
    uri: asset.uri,
    name,
    sizeBytes: asset.fileSize,
    // Android refuses a file part that has no type.
    formPart: { uri: asset.uri, name, type: asset.type ?? 'image/jpeg' },
  };
}

export default { pickImage };
