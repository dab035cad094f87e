const { once } = require('node:events');

module.exports = async function stopServer() {
  const server = globalThis.apiServer;
  if (server.exitCode === null) {
    server.kill();
    await once(server, 'exit');
  }
};
