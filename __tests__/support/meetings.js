/** Meeting participants that exist only on the server, which removes them after 30 seconds. */
const { createAccount, createChapter } = require('./testApi');

/** Resolves to accounts named `names` in a new chapter, and the id of its channel. */
async function createMeetingMembers(names) {
  const chapter = await createChapter();
  const actors = await Promise.all(
    names.map((name) => createAccount(chapter, { name }))
  );
  const channel = await actors[0].findChannel('chapter');
  return { actors, chapter, channelId: channel.id };
}

/** Starts or joins the channel's meeting, and resolves to the admission. */
async function enterMeeting(actor, channelId, fields) {
  const [admission] = await actor.sendEvents([
    {
      type: 'meeting.start',
      channelId,
      microphoneOn: true,
      cameraOn: false,
      ...fields,
    },
  ]);
  return admission;
}

async function listParticipants(actor, channelId) {
  const { items } = await actor.call('GET', '/meetings');
  const meeting = items.find((item) => item.channelId === channelId);
  return meeting?.participants ?? [];
}

module.exports = { createMeetingMembers, enterMeeting, listParticipants };
