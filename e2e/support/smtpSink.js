const { once } = require('node:events');
const { createServer } = require('node:net');
const { createInterface } = require('node:readline');

/** Decodes only what the links in a message need: soft line breaks and `=`. */
function decodeQuotedPrintable(text) {
  return text.replaceAll('=\n', '').replaceAll('=3D', '=');
}

function handleConnection(socket, messages) {
  let messageLines = null;
  socket.write('220 localhost\r\n');
  createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
    if (messageLines && line === '.') {
      messages.push(decodeQuotedPrintable(messageLines.join('\n')));
      messageLines = null;
      socket.write('250 OK\r\n');
    } else if (messageLines) {
      messageLines.push(line);
    } else if (/^data$/i.test(line)) {
      messageLines = [];
      socket.write('354 Continue\r\n');
    } else if (/^quit$/i.test(line)) {
      socket.end('221 Closing\r\n');
    } else {
      socket.write('250 OK\r\n');
    }
  });
}

/** Starts a loopback SMTP server. `readEmails(recipient)` returns its messages as one string. */
async function startSmtpSink() {
  const messages = [];
  const server = createServer((socket) => handleConnection(socket, messages));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    readEmails: (recipient) =>
      messages
        .filter((message) => message.includes(`\nTo: ${recipient}\n`))
        .join('\n'),
    close: () => server.close(),
  };
}

module.exports = { startSmtpSink };
