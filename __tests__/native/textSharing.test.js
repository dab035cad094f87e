import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import clipboard from '../../src/native/clipboard';
import sharing from '../../src/native/sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('copies text', async () => {
  await clipboard.copyText('Quorum is 12');

  expect(Clipboard.setString).toHaveBeenCalledWith('Quorum is 12');
});

test('shares text without treating a cancel as an error', async () => {
  await sharing.shareText('Quorum is 12');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Quorum is 12',
    failOnCancel: false,
  });
});
