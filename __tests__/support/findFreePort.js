const { execFileSync } = require('node:child_process');

const SCRIPT = `
  const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;

/** Synchronous, because Playwright's configuration needs the port. */
function findFreePort() {
  return execFileSync(process.execPath, ['--eval', SCRIPT], {
    encoding: 'utf8',
  });
}

module.exports = { findFreePort };
