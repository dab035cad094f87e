/** Events, the convention and the leader console with names and text near their limits. */
const { createConvention } = require('../../__tests__/support/conventions');
const {
  buildSlot,
  createTabling,
  takeShift,
} = require('../../__tests__/support/events');
const {
  createAccount,
  createChapter,
  createUniqueName,
} = require('../../__tests__/support/testApi');
const { findText, openApp, test } = require('../support/app');
const { captureScreen } = require('../support/capture');

// The names sort last, so that they stay out of the other captures of the directory.
const NAME = 'Zenobia-Wilhelmina Oyelaran-Vandenberghe de la Fuente';
const TITLE =
  'Know your ballot: a bipartisan evening on the transit, housing and school funding measures';
const LOCATION =
  'Eleanor Whitcombe-Abernathy Center for Public Service and Civic Life, third floor, past the reading room';
const TEXT = [
  'Bring your student ID and a pen. We start on time, so come early if you need a seat near the front.',
  'https://campus.example/student-organizations/civic-engagement/2027/spring/know-your-ballot-handout.pdf',
  'Questions go to the officers, who will answer in the chapter channel.',
].join('\n\n');

async function createLongNamedChapter() {
  const chapter = await createChapter(
    createUniqueName('Western Tamarack Polytechnic Institute')
  );
  return {
    chapter,
    president: await createAccount(chapter, {
      name: 'Wolfgang-Amadeus Fitzgerald-Nakamura III',
      role: 'chapter_president',
    }),
    member: await createAccount(chapter, { name: NAME }),
  };
}

async function capturePaths(page, actor, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openApp(page, { actor, path });
    await captureScreen(page, `${name}-long`);
  }
}

test('events with long text', async ({ page }) => {
  const { president, member } = await createLongNamedChapter();
  const event = await createTabling(
    president,
    [buildSlot(10, 13, 12), buildSlot(13, 16)],
    { title: TITLE, location: LOCATION, description: TEXT }
  );
  await takeShift(member, event);
  await member.call('PUT', `/events/${event.id}/rsvp`);

  await capturePaths(page, member, {
    'events': 'events',
    'event': `events/${event.id}`,
    'event-attendees': `events/${event.id}/attendees`,
    'chapter-code': 'chapter-code',
  });
});

test('convention with long text', async ({ page }) => {
  const { id, path, query, officer, member, buyTicket } =
    await createConvention({
      convention: { title: TITLE, location: LOCATION, description: TEXT },
      ticketType: {
        name: 'Delegate weekend pass with the Saturday awards banquet',
        priceCents: 124950,
      },
      memberOptions: { name: NAME },
    });
  await officer.call('POST', `${path}/agenda`, {
    title: TITLE,
    room: 'Whitcombe-Abernathy Grand Ballroom, east wing',
    startsAt: '2098-04-10T15:00:00Z',
    endsAt: '2098-04-10T16:30:00Z',
  });
  await buyTicket();

  await capturePaths(page, member, { ticket: `ticket${query}` });
  await capturePaths(page, officer, {
    'convention': `convention${query}`,
    'agenda': `convention/agenda${query}`,
    'convention-manage': `conventions/${id}`,
    'check-in': `check-in${query}`,
    'registrations': `conventions/${id}/registrations`,
  });
  await findText(page, NAME).click();
  await captureScreen(page, 'registration-long');
});

test('leader console with long text', async ({ page }) => {
  const { chapter, president, member } = await createLongNamedChapter();
  const reporter = await createAccount(chapter, { name: NAME });
  const post = await member.call('POST', '/posts', {
    scope: 'profile',
    text: TEXT,
  });
  await reporter.call('POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'other',
    note: TEXT,
  });
  const [reportCase] = (await president.call('GET', '/report-cases')).items;
  const ticket = await member.call('POST', '/support/tickets', {
    subject: TITLE,
    body: TEXT,
  });

  await capturePaths(page, president, {
    'roster': 'console/roster',
    'roster-entry': `roster/members/${member.id}`,
    'reports': 'console/reports',
    'report-case': `reports/${reportCase.id}`,
  });
  await capturePaths(
    page,
    await createAccount(chapter, { role: 'state_officer' }),
    {
      'support-queue': 'console/support',
      'support-ticket': `support/${ticket.id}`,
    }
  );
});
