const { createPng } = require('../../__tests__/support/uploads');

/** Clicks `control`, and answers the file chooser that it opens. */
async function chooseFile(
  control,
  { name = 'photo.png', buffer = createPng() } = {}
) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
}

/** Dispatches the paste event of a copied screenshot. */
function pasteImage(page) {
  return page.evaluate(
    (bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(
        new File([new Uint8Array(bytes)], 'image.png', { type: 'image/png' })
      );
      document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    },
    [...createPng()]
  );
}

module.exports = { chooseFile, pasteImage };
