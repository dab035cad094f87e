/** Creates committees and groups on the test server. Jest and Playwright share it. */
const { createAccount, createUniqueName } = require('./testApi');

async function createCommittee(chapter) {
  const officer = await createAccount(chapter, { role: 'state_officer' });
  return officer.call('POST', '/channels', {
    name: createUniqueName('policy'),
  });
}

function createGroup(creator, others, name = 'Carpool') {
  const profileIds = others.map((other) => other.id);
  return creator.call('POST', '/groups', { name, profileIds });
}

module.exports = { createCommittee, createGroup };
