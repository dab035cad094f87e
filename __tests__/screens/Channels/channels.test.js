import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCommittee, createGroup } from '../../support/channels';
import { setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueName,
} from '../../support/testApi';

let chapter;
let member;
let other;
let channel;

beforeEach(async () => {
  chapter = await createChapter();
  member = await createAccount(chapter, { name: 'Sam Delgado' });
  other = await createAccount(chapter, { name: createUniqueName('Noor') });
  channel = await member.findChannel('chapter');
});

async function pickMember({ profile: { name } }) {
  await fillField('Search by name', name);
  await pressControl(name, 'checkbox');
}

test('acceptance 3: a member joins a committee and posts without an invite', async () => {
  const committee = await createCommittee(chapter);
  await renderApp({ actor: member, path: 'chat' });

  await pressControl('Browse channels');
  await fillField('Search channels', committee.name);
  await pressControl(`Join ${committee.name}`);
  await pressControl(`Open ${committee.name}`);
  await fillField('Message', 'Glad to be here');
  await pressControl('Send');

  await waitFor(async () => {
    const page = await member.call('GET', `/channels/${committee.id}/messages`);
    expect(page.items).toMatchObject([{ text: 'Glad to be here' }]);
  });
});

test('an incoming message shows in its row with an unread count', async () => {
  await renderApp({ actor: member, path: 'chat' });
  await screen.findByText(channel.name);

  await other.sendMessage(channel.id, 'Flyers are ready');

  await screen.findByText('Noor: Flyers are ready');
  expect(screen.getByLabelText(`${channel.name}, 1 new`)).toBeOnTheScreen();
});

test('reading on another device clears the unread count', async () => {
  const { sequence } = await other.sendMessage(channel.id, 'Hello');
  await renderApp({ actor: member, path: 'chat' });
  await screen.findByLabelText(`${channel.name}, 1 new`);

  await member.sendEvents([{ type: 'read', channelId: channel.id, sequence }]);

  expect(await screen.findByLabelText(channel.name)).toBeOnTheScreen();
});

test('deleting the last unread message clears the unread count', async () => {
  const message = await other.sendMessage(channel.id, 'Hello');
  await renderApp({ actor: member, path: 'chat' });
  await screen.findByLabelText(`${channel.name}, 1 new`);

  await other.sendEvents([{ type: 'message.delete', messageId: message.id }]);

  expect(await screen.findByLabelText(channel.name)).toBeOnTheScreen();
});

test('the list opens from the cache after an offline restart', async () => {
  await other.sendMessage(channel.id, 'Flyers are ready');
  await renderApp({ actor: member, path: 'chat' });
  await screen.findByText('Noor: Flyers are ready');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain('"/channels"')
  );
  screen.unmount();

  setAirplaneMode(true);
  await renderApp({ path: 'chat' });

  expect(await screen.findByText('Noor: Flyers are ready')).toBeOnTheScreen();
});

test('a long press mutes a channel', async () => {
  await renderApp({ actor: member, path: 'chat' });

  fireEvent(await screen.findByLabelText(channel.name), 'longPress');
  await pressControl('Mute');

  expect(
    await screen.findByLabelText(`${channel.name}, muted`)
  ).toBeOnTheScreen();
});

test('picking one member opens the existing DM', async () => {
  const dm = await other.call('POST', '/direct-messages', {
    profileId: member.id,
  });
  await other.sendMessage(dm.id, 'See you Thursday');
  await renderApp({ actor: member, path: 'new-message' });

  await pickMember(other);
  await pressControl('Message Noor');

  expect(await screen.findByText('See you Thursday')).toBeOnTheScreen();
});

test('picking two members creates a named group', async () => {
  const third = await createAccount(chapter, { name: createUniqueName('Eli') });
  await renderApp({ actor: member, path: 'new-message' });

  await pickMember(other);
  await pickMember(third);
  await fillField('Group name (optional)', 'Road trip');
  await pressControl('Start a group of 3');

  await screen.findByText('Road trip');
  expect(await third.findChannel('group')).toMatchObject({ name: 'Road trip' });
});

test('the creator removes a member from a group', async () => {
  const group = await createGroup(member, [
    other,
    await createAccount(chapter),
  ]);
  await renderApp({ actor: member, path: `chat/${group.id}/details` });

  await pressControl(`Remove ${other.profile.name} from the group`);
  await pressControl('Remove');

  await waitForAbsence(other.profile.name);
  expect(await other.findChannel('group')).toBeUndefined();
});

test('the details of a group become unavailable on removal', async () => {
  const group = await createGroup(other, [
    member,
    await createAccount(chapter),
  ]);
  await renderApp({ actor: member, path: `chat/${group.id}/details` });
  await screen.findByText('Leave group');

  await other.call('DELETE', `/groups/${group.id}/members/${member.id}`);

  await waitForAbsence('Leave group');
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a taken channel name is shown and the form keeps its text', async () => {
  const president = await createAccount(chapter, { role: 'chapter_president' });
  await renderApp({ actor: president, path: 'new-channel' });

  await fillField('Channel name', channel.name);
  await pressControl('Create channel');

  await screen.findByText('Another channel already has this name.');
  expect(screen.getByLabelText('Channel name')).toHaveDisplayValue(
    channel.name
  );
});
