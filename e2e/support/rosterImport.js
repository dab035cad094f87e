const { findControl } = require('./app');

/** Picks a CSV file with `content` on the Import roster screen. */
async function chooseRosterFile(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await findControl(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'Spring roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

module.exports = { chooseRosterFile };
