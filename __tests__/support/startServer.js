const { spawn } = require('node:child_process');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { findFreePort } = require('./findFreePort');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

function isHealthy(apiUrl) {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false
  );
}

/** Starts the development server on a temporary database, for the whole Jest run. */
module.exports = async function startServer() {
  const port = findFreePort();
  const server = spawn(
    '.venv/bin/python',
    ['-m', 'dev', '--temporary', '--host', '127.0.0.1', '--port', port],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
  globalThis.apiServer = server;
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`;
  while (!(await isHealthy(process.env.TEST_API_URL))) {
    if (server.exitCode !== null) {
      throw new Error(`The API server exited with code ${server.exitCode}`);
    }
    await sleep(200);
  }
};
