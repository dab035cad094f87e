import { describeFile } from './fileInput';

async function copyText(text) {
  await navigator.clipboard.writeText(text);
}

function subscribeToPastedImages(listener) {
  function handlePaste(event) {
    const { files, types } = event.clipboardData;
    const image = [...files].find((file) => file.type.startsWith('image/'));
    // Office applications copy text together with a picture of that text.
    const isRichText =
      types.includes('text/plain') && types.includes('text/html');
    if (image && !isRichText) {
      event.preventDefault();
      listener(describeFile(image));
    }
  }
  document.addEventListener('paste', handlePaste);
  return () => document.removeEventListener('paste', handlePaste);
}

export default { copyText, subscribeToPastedImages };
