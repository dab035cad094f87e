const {
  createCommittee,
  createGroup,
} = require('../../__tests__/support/channels');
const {
  createAccount,
  createChapter,
  createUniqueName,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { sendText } = require('../support/messages');

let chapter;
let member;
let other;

test.beforeEach(async () => {
  chapter = await createChapter();
  member = await createAccount(chapter, { name: 'Sam Delgado' });
  other = await createAccount(chapter, { name: createUniqueName('Noor') });
});

async function listTexts(actor, channel) {
  const page = await actor.call('GET', `/channels/${channel.id}/messages`);
  return page.items.map((message) => message.text);
}

test('acceptance 3: a member joins a committee and posts without an invite', async ({
  page,
}) => {
  const committee = await createCommittee(chapter);
  await openApp(page, { actor: member, path: 'chat' });

  await findControl(page, 'Browse channels').click();
  await findField(page, 'Search channels').fill(committee.name);
  await findControl(page, `Join ${committee.name}`).click();
  await findControl(page, `Open ${committee.name}`).click();
  await sendText(page, 'Glad to be here');

  await expect
    .poll(() => listTexts(member, committee))
    .toEqual(['Glad to be here']);
});

test('acceptance 4: a blocked member cannot start a DM', async ({ page }) => {
  await other.call('PUT', `/blocks/${member.id}`);
  await openApp(page, { actor: member, path: `members/${other.id}` });

  await findControl(page, 'Message').click();

  await expect(findText(page, "Can't message this member")).toBeVisible();
  expect(await other.findChannel('dm')).toBeUndefined();
});

test('a block refuses a message in a DM that is already open', async ({
  page,
}) => {
  await openApp(page, { actor: member, path: `members/${other.id}` });
  await findControl(page, 'Message').click();
  await expect(findControl(page, 'Send')).toBeVisible();

  await other.call('PUT', `/blocks/${member.id}`);
  await sendText(page, 'Hello?');

  await expect(page.getByText("Can't message this member")).toBeVisible();
  expect(await listTexts(other, await other.findChannel('dm'))).toEqual([]);
});

test('acceptance 5: crossing requests make both members friends', async ({
  page,
}) => {
  await openApp(page, { actor: member, path: `members/${other.id}` });
  await findControl(page, 'Add friend').click();
  await expect(findControl(page, 'Requested')).toBeVisible();

  await other.call('POST', `/friends/${member.id}`);

  await expect(findControl(page, 'Friends')).toBeVisible();
  expect((await other.call('GET', '/friends')).items).toMatchObject([
    { id: member.id },
  ]);
});

test('a member added to a group finds it without a refresh', async ({
  page,
  openDevice,
}) => {
  const invitees = [await createAccount(chapter), await createAccount(chapter)];
  const group = await createGroup(member, invitees);
  const otherPage = await openDevice({ actor: other, path: 'chat' });
  await openApp(page, { actor: member, path: `chat/${group.id}/details` });

  await findControl(page, 'Add people').click();
  await findField(page, 'Search by name').fill(other.profile.name);
  await findControl(page, other.profile.name, 'checkbox').click();
  await findControl(page, 'Add 1 person').click();

  await expect(findControl(otherPage, /^Carpool/)).toBeVisible();
});

test('leaving a group removes it from the list', async ({ page }) => {
  const group = await createGroup(other, [
    member,
    await createAccount(chapter),
  ]);
  await openApp(page, { actor: member, path: `chat/${group.id}/details` });

  await findControl(page, 'Leave group').click();
  await findControl(page, 'Leave').click();

  await expect(findText(page, 'You left Carpool')).toBeVisible();
  await expect(findControl(page, 'Browse channels')).toBeVisible();
  await expect(findControl(page, /^Carpool/)).toHaveCount(0);
});

test('a state officer creates a committee that members can find', async ({
  page,
}) => {
  const actor = await createAccount(chapter, { role: 'state_officer' });
  const name = createUniqueName('alumni').replace(' ', '-');
  await openApp(page, { actor, path: 'browse-channels' });

  await findControl(page, 'New channel').click();
  await findField(page, 'Channel name').fill(name);
  await findControl(page, 'Create channel').click();

  await expect(findControl(page, 'Send')).toBeVisible();
  const catalog = await member.call('GET', `/channel-catalog?query=${name}`);
  expect(catalog.items).toMatchObject([{ name, kind: 'committee' }]);
});

test('a renamed channel changes in the member’s list', async ({
  page,
  openDevice,
}) => {
  const actor = await createAccount(chapter, { role: 'chapter_president' });
  const channel = await actor.findChannel('chapter');
  const memberPage = await openDevice({ actor: member, path: 'chat' });
  await openApp(page, { actor, path: 'browse-channels' });

  await findField(page, 'Search channels').fill(channel.name);
  await findControl(page, `Manage ${channel.name}`).click();
  await findControl(page, 'Edit channel').click();
  await findField(page, 'Channel name').fill('Town Hall');
  await findControl(page, 'Save').click();

  await expect(findControl(memberPage, /^town-hall/)).toBeVisible();
});
