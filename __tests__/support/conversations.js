/** Sets up and fills conversations on the test server. Jest and Playwright share it. */
const { randomUUID } = require('node:crypto');
const { createAccount, createChapter } = require('./testApi');

/** Returns the channel of a new chapter, with two members and their president. */
async function createConversation() {
  const chapter = await createChapter();
  const viewer = await createAccount(chapter, { name: 'Sam Delgado' });
  const other = await createAccount(chapter, { name: 'Noor Haddad' });
  const president = await createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
  const { id: channelId } = await viewer.findChannel('chapter');
  return { viewer, other, president, channelId, path: `chat/${channelId}` };
}

/** Each of `contents` is a text, or the fields of a `message.send` event. */
function sendMessages(actor, channelId, contents) {
  return actor.sendEvents(
    contents.map((content) => ({
      type: 'message.send',
      channelId,
      clientId: randomUUID(),
      ...(typeof content === 'string' ? { text: content } : content),
    }))
  );
}

/** "Note 1", "Note 2", ... */
function listNumberedTexts(count, prefix = 'Note') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

async function listStoredMessages(actor, channelId) {
  return (await actor.call('GET', `/channels/${channelId}/messages`)).items;
}

async function listStoredTexts(actor, channelId) {
  return (await listStoredMessages(actor, channelId)).map(({ text }) => text);
}

module.exports = {
  createConversation,
  listNumberedTexts,
  listStoredMessages,
  listStoredTexts,
  sendMessages,
};
