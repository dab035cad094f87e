const { findControl } = require('./app');
const { chooseFile } = require('./files');

/** Picks a CSV file with `content` on the Import roster screen. */
function chooseRosterFile(page, content) {
  return chooseFile(findControl(page, 'Choose a file'), {
    name: 'Spring roster.csv',
    buffer: Buffer.from(content),
  });
}

module.exports = { chooseRosterFile };
