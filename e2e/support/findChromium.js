const { execFileSync } = require('node:child_process');

const COMMAND =
  'command -v chromium || command -v chromium-browser || command -v google-chrome';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', COMMAND], { encoding: 'utf8' }).trim()
  );
}

module.exports = { findChromium };
