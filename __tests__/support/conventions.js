/** Creates conventions on the test server. Jest and Playwright share it. */
const { createAccount, createChapter } = require('./testApi');

/**
 * Resolves to a published convention with one ticket type, its `officer` and a `member`. It is years
 * away, so that the seeded convention stays the current one. `memberOptions` go to `createAccount`.
 */
async function createConvention({
  convention,
  ticketType,
  memberOptions,
} = {}) {
  const chapter = await createChapter();
  const officer = await createAccount(chapter, {
    name: 'Olive Marsh',
    role: 'state_officer',
  });
  const member = await createAccount(chapter, {
    name: 'Inés Duarte',
    ...memberOptions,
  });
  const { id } = await officer.call('POST', '/conventions', {
    title: 'Spring Convention',
    location: 'Harbor Hall',
    startsAt: '2098-04-10T14:00:00Z',
    endsAt: '2098-04-12T20:00:00Z',
    ...convention,
  });
  const path = `/conventions/${id}`;
  const { ticketTypes } = await officer.call('POST', `${path}/ticket-types`, {
    name: 'General',
    priceCents: 3500,
    quantity: 50,
    salesEnd: '2098-04-01T16:00:00Z',
    ...ticketType,
  });
  await officer.call('POST', `/dev${path}/publish`);

  function reserveSeat(actor = member) {
    return actor.call('POST', '/registrations', {
      ticketTypeId: ticketTypes[0].id,
    });
  }

  async function buyTicket(actor = member) {
    const registration = await reserveSeat(actor);
    return actor.call('POST', `/registrations/${registration.id}/confirm`, {
      paymentToken: 'tok_approved',
    });
  }

  return {
    id,
    path,
    query: `?conventionId=${id}`,
    chapter,
    officer,
    member,
    reserveSeat,
    buyTicket,
    fetchConvention: (actor = member) => actor.call('GET', path),
    fetchCheckInCounts: () => officer.call('GET', `${path}/check-in-counts`),
  };
}

module.exports = { createConvention };
