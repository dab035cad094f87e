import { openShareSheet } from './sharing';

// The browser reads an object URL after the click has returned.
const OBJECT_URL_LIFETIME_MS = 60_000;

function saveToDownloads(file) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function downloadFile({ url, name, mimeType }) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The download returned status ${response.status}`);
  }
  return new File([await response.blob()], name, { type: mimeType });
}

/** Saves the file where the browser has no share sheet. */
async function shareFile(source) {
  const file = await downloadFile(source);
  if (navigator.canShare?.({ files: [file] })) {
    await openShareSheet({ files: [file] });
  } else {
    saveToDownloads(file);
  }
}

async function saveFile(source) {
  saveToDownloads(await downloadFile(source));
}

async function saveTextFile({ fileName, content, mimeType }) {
  saveToDownloads(new File([content], fileName, { type: mimeType }));
}

export default { shareFile, saveFile, saveTextFile };
