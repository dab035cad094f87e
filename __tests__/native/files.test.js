import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import files from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const SOURCE = {
  url: 'https://rostrum.example/media/1',
  name: 'Spring bylaws.pdf',
  mimeType: 'application/pdf',
};

function mockDownloadStatus(statusCode) {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
}

beforeEach(() => {
  mockDownloadStatus(200);
  saveDocuments.mockResolvedValue([{ error: null }]);
});

test('shares the downloaded file, not its signed URL', async () => {
  await files.shareFile(SOURCE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/outgoing/Spring%20bylaws.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['../../session.pdf', '_._.._session.pdf'],
  ['50% off #1?.pdf', '50_ off _1_.pdf'],
  [`${'🗳'.repeat(100)}.pdf`, `${'🗳'.repeat(56)}.pdf`],
])('stores %s under a safe name', async (name, expectedName) => {
  await files.saveFile({ ...SOURCE, name });

  expect(downloadFile).toHaveBeenLastCalledWith({
    fromUrl: SOURCE.url,
    toFile: `/cache/outgoing/${expectedName}`,
  });
});

test('rejects when the download has an error status', async () => {
  mockDownloadStatus(404);

  await expect(files.shareFile(SOURCE)).rejects.toThrow('status 404');
});

test('writes text as UTF-8 and offers to save it', async () => {
  await files.saveTextFile({
    fileName: 'roster.csv',
    content: 'José',
    mimeType: 'text/csv',
  });

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/outgoing/roster.csv',
    'José',
    'utf8'
  );
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/outgoing/roster.csv'],
    fileName: 'roster.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('resolves when saving is cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(files.saveFile(SOURCE)).resolves.toBeUndefined();
});

test('rejects when the destination cannot be written', async () => {
  saveDocuments.mockResolvedValue([{ error: 'Read-only volume' }]);

  await expect(files.saveFile(SOURCE)).rejects.toThrow('Read-only volume');
});
