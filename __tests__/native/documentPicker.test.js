import { keepLocalCopy, pick } from '@react-native-documents/picker';
import documentPicker from '../../src/native/documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 2048 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {
    pdf: 'pdf',
    images: 'images',
    csv: 'csv',
    xlsx: 'xlsx',
    xls: 'xls',
    plainText: 'text',
  },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const LOCAL_URI = 'file:///cache/copy';

beforeEach(() => {
  pick.mockResolvedValue([
    {
      uri: 'content://drive/1',
      name: 'Bylaws.pdf',
      type: 'application/pdf',
      size: null,
    },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
});

test('measures a local copy of a cloud document', async () => {
  expect(await documentPicker.pickDocument('resource')).toEqual({
    uri: LOCAL_URI,
    name: 'Bylaws.pdf',
    sizeBytes: 2048,
    formPart: { uri: LOCAL_URI, name: 'Bylaws.pdf', type: 'application/pdf' },
  });
});

test.each([
  ['resource', ['pdf', 'images']],
  ['spreadsheet', ['csv', 'xlsx']],
])('offers the types of a %s', async (kind, expectedTypes) => {
  await documentPicker.pickDocument(kind);

  expect(pick).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(expectedTypes),
  });
});

test('resolves to null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('resource')).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No presenter'));

  await expect(documentPicker.pickDocument('resource')).rejects.toThrow(
    'No presenter'
  );
});

test('rejects when the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);

  await expect(documentPicker.pickDocument('resource')).rejects.toThrow(
    'No space left'
  );
});
