import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';

const TYPES_BY_KIND = {
  resource: [types.pdf, types.images],
  // Some Android providers report a CSV file as plain text or as a legacy Excel file.
  spreadsheet: [types.csv, types.xlsx, types.plainText, types.xls],
};

/** Copies a cloud or provider document to the cache, where its size is known. */
async function copyToCache(document) {
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: nanoid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

/**
 * Resolves to `{uri, name, sizeBytes, formPart}`, or to null on cancel.
 *
 * @param {'resource' | 'spreadsheet'} kind
 */
async function pickDocument(kind) {
  let document;
  try {
    [document] = await pick({ type: TYPES_BY_KIND[kind] });
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
  const uri = await copyToCache(document);
  const name = document.name ?? 'document';
  return {
    uri,
    name,
    sizeBytes: (await stat(uri)).size,
    formPart: { uri, name, type: document.type ?? 'application/octet-stream' },
  };
}

export default { pickDocument };
