import { screen, waitFor } from '@testing-library/react-native';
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
import { uploadImage } from '../../support/uploads';

let chapter;
let member;
let other;

beforeEach(async () => {
  chapter = await createChapter();
  member = await createAccount(chapter, { name: 'Sam Delgado' });
  other = await createAccount(chapter, { name: createUniqueName('Zoë') });
});

test('acceptance 4: a blocked member cannot start a DM', async () => {
  await other.call('PUT', `/blocks/${member.id}`);
  await renderApp({ actor: member, path: `members/${other.id}` });

  await pressControl('Message');

  await screen.findByText("Can't message this member");
  expect(await other.findChannel('dm')).toBeUndefined();
});

test('acceptance 5: crossing requests make both members friends', async () => {
  await renderApp({ actor: member, path: `members/${other.id}` });
  await pressControl('Add friend');
  await screen.findByText('Requested');

  await other.call('POST', `/friends/${member.id}`);

  await screen.findByRole('button', { name: 'Friends' });
  expect((await other.call('GET', '/friends')).items).toMatchObject([
    { id: member.id },
  ]);
});

test('accepting a request moves it to the friends list', async () => {
  const { name } = other.profile;
  await other.call('POST', `/friends/${member.id}`);
  await renderApp({ actor: member, path: 'friends/incoming' });

  await pressControl(`Accept ${name}`);
  await screen.findByText('No requests');
  await pressControl('Friends', 'tab');

  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('blocking from the profile menu offers Unblock', async () => {
  await renderApp({ actor: member, path: `members/${other.id}` });

  await pressControl('Profile options');
  await pressControl('Block');
  await pressControl('Block member');

  expect(await screen.findByText('You blocked this member.')).toBeOnTheScreen();
});

test('reporting a profile offers to block its member', async () => {
  await renderApp({ actor: member, path: `members/${other.id}` });
  await pressControl('Profile options');
  await pressControl('Report');
  await pressControl(/^Harassment/);
  await pressControl('Send report');

  await pressControl('Block member');

  await screen.findByText(`${other.profile.name} is blocked`);
  expect(await member.call('GET', '/blocked-profile-ids')).toEqual({
    ids: [other.id],
  });
});

test('a profile opens from the directory while offline', async () => {
  await renderApp({ actor: member, path: `directory?chapterId=${chapter.id}` });
  await screen.findByText(other.profile.name);
  setAirplaneMode(true);

  await pressControl(new RegExp(other.profile.name));

  expect(await screen.findByText('Add friend')).toBeOnTheScreen();
});

test('unblocking empties the blocked list', async () => {
  await member.call('PUT', `/blocks/${other.id}`);
  await renderApp({ actor: member, path: 'blocked' });

  await pressControl(`Unblock ${other.profile.name}`);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('the directory search ignores accents', async () => {
  await renderApp({ actor: member, path: `directory?chapterId=${chapter.id}` });
  await screen.findByText('Sam Delgado');

  await fillField('Search by name', 'zoe');

  await waitForAbsence('Sam Delgado');
  expect(screen.getByText(other.profile.name)).toBeOnTheScreen();
});

test('the role filter narrows the directory', async () => {
  await createAccount(chapter, { name: 'Ida Berg', role: 'chapter_president' });
  await renderApp({ actor: member, path: `directory?chapterId=${chapter.id}` });
  await screen.findByText('Sam Delgado');

  await pressControl('Role');
  await pressControl('President', 'radio');

  await waitForAbsence('Sam Delgado');
  expect(screen.getByText('Ida Berg')).toBeOnTheScreen();
});

test('a lapsed member sees how to renew on their own profile', async () => {
  const actor = await createAccount(chapter, { standing: 'lapsed' });

  await renderApp({ actor, path: `members/${actor.id}` });

  expect(await screen.findByText(/renews your membership/)).toBeOnTheScreen();
});

test('the profile of a deleted account is no longer available', async () => {
  await renderApp({ actor: member, path: `members/${other.id}` });
  await screen.findByText('Add friend');

  await other.call('DELETE', '/me');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('an applicant sets a profile photo', async () => {
  const actor = await createAccount(chapter, { status: 'pending' });
  await renderApp({ actor, path: 'me/edit' });

  await pressControl('Profile photo');
  await screen.findByLabelText('Remove Profile photo');
  await waitFor(() =>
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
  );
  await pressControl('Save');

  await screen.findByText('Your profile is saved');
  expect((await actor.call('GET', '/me')).avatarUrl).toMatch(/^\/media\//);
});

test('editing the bio keeps the banner', async () => {
  const { id: bannerId } = await uploadImage(member);
  await member.call('PATCH', '/me', { bannerId });
  await renderApp({ actor: member, path: 'me/edit' });

  await fillField('Bio', 'Debate captain');
  await pressControl('Save');

  await screen.findByText('Your profile is saved');
  expect((await member.call('GET', '/me')).bannerUrl).toMatch(/^\/media\//);
});
