import Share from 'react-native-share';

async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

export default { isAvailable: true, shareText };
