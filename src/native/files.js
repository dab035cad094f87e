import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/outgoing`;
const MAX_NAME_LENGTH = 60;

/** Members choose titles, so `name` can hold separators and URL syntax. Keeps the extension. */
function sanitizeFileName(name) {
  const safeName = name.replace(/[/\\:*?"<>|#%\p{Cc}]/gu, '_');
  return [...safeName].slice(-MAX_NAME_LENGTH).join('').replace(/^\./, '_');
}

/** Deletes the previous file only now, because a share target reads it after the sheet closes. */
async function prepareOutputFile(name) {
  if (await exists(OUTPUT_DIRECTORY)) {
    await unlink(OUTPUT_DIRECTORY);
  }
  await mkdir(OUTPUT_DIRECTORY);
  const fileName = sanitizeFileName(name);
  const path = `${OUTPUT_DIRECTORY}/${fileName}`;
  return { fileName, path, uri: encodeURI(`file://${path}`) };
}

async function downloadToCache(url, name) {
  const file = await prepareOutputFile(name);
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: file.path })
    .promise;
  if (statusCode !== 200) {
    throw new Error(`The download returned status ${statusCode}`);
  }
  return file;
}

async function promptToSave({ uri, fileName }, mimeType) {
  try {
    const [result] = await saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType,
      copy: true,
    });
    if (result.error) {
      throw new Error(result.error);
    }
  } catch (error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) {
      throw error;
    }
  }
}

async function shareFile({ url, name, mimeType }) {
  const { uri } = await downloadToCache(url, name);
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}

async function saveFile({ url, name, mimeType }) {
  await promptToSave(await downloadToCache(url, name), mimeType);
}

async function saveTextFile({ fileName, content, mimeType }) {
  const file = await prepareOutputFile(fileName);
  await writeFile(file.path, content, 'utf8');
  await promptToSave(file, mimeType);
}

export default { shareFile, saveFile, saveTextFile };
