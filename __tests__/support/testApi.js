/** Acts on the test server as other members. Jest and Playwright share it. */
const { randomInt, randomUUID } = require('node:crypto');
const { once } = require('node:events');
const WebSocket = require('ws');

const PASSWORD = 'rostrum-demo';
// Consonants form no word and no number, so a search treats every suffix as one plain term.
const SUFFIX_ALPHABET = 'bcdfghjkmnpqrtvwxz';
// A run creates about 1,000 chapters, whose names collide with a probability below 1 in 100,000.
const SUFFIX_LENGTH = 9;

// Captured on load, so that a test can take the app offline without affecting these helpers.
const { fetch } = globalThis;

async function callApi(method, path, { body, token } = {}) {
  const response = await fetch(process.env.TEST_API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Sends `events` in order on a new socket, and resolves to their results. */
async function sendSocketEvents(token, events) {
  await callApi('POST', '/dev/event-delivery');
  const socket = new WebSocket(
    `${process.env.TEST_API_URL.replace('http', 'ws')}/ws`
  );
  await once(socket, 'open');
  const replies = [];
  socket.on('message', (frame) =>
    replies.push(...JSON.parse(frame).filter((event) => 'requestId' in event))
  );
  const requests = [{ type: 'authenticate', token }, ...events];
  requests.forEach((event, requestId) =>
    socket.send(JSON.stringify({ ...event, requestId }))
  );
  while (replies.length < requests.length) {
    await once(socket, 'message');
  }
  socket.close();
  const refusal = replies.find((reply) => reply.type === 'error');
  if (refusal) {
    throw new Error(
      `Socket event refused with ${refusal.code}: ${refusal.message}`
    );
  }
  return replies.slice(1).map((reply) => reply.result);
}

function createActor({ token, profile }) {
  return {
    token,
    profile,
    id: profile.id,
    call: (method, path, body) => callApi(method, path, { body, token }),
    sendEvents: (events) => sendSocketEvents(token, events),
    async findChannel(kind) {
      const { items } = await callApi('GET', '/channels', { token });
      return items.find((channel) => channel.kind === kind);
    },
    async sendMessage(channelId, text) {
      const [message] = await sendSocketEvents(token, [
        { type: 'message.send', channelId, text, clientId: randomUUID() },
      ]);
      return message;
    },
  };
}

/** Tests share one database, so each makes its names unique. */
function createUniqueName(prefix) {
  const letters = Array.from(
    { length: SUFFIX_LENGTH },
    () => SUFFIX_ALPHABET[randomInt(SUFFIX_ALPHABET.length)]
  );
  return `${prefix} ${letters.join('')}`;
}

function createUniqueEmail() {
  return `student-${randomUUID()}@campus.example`;
}

function createChapter(name = createUniqueName('Birch')) {
  return callApi('POST', '/dev/chapters', { body: { name } });
}

/** `options` holds `name`, `email`, `emailConfirmed`, `role`, `status`, `statusReason`, `standing` or `bio`. */
async function createAccount(chapter, options) {
  return createActor(
    await callApi('POST', '/dev/accounts', {
      body: { chapterId: chapter.id, ...options },
    })
  );
}

async function logInAs(email) {
  return createActor(
    await callApi('POST', '/auth/login', {
      body: { email, password: PASSWORD },
    })
  );
}

/** Resolves to the newest email's link and code. Rejects while none has arrived. */
async function readLatestEmail(recipient) {
  const body = (
    await callApi(
      'GET',
      `/dev/emails?recipient=${encodeURIComponent(recipient)}`
    )
  ).at(-1);
  return {
    link: body.match(/http\S+/)?.[0],
    code: body.match(/: (\d{6})\n/)[1],
  };
}

module.exports = {
  PASSWORD,
  callApi,
  createAccount,
  createChapter,
  createUniqueEmail,
  createUniqueName,
  logInAs,
  readLatestEmail,
};
