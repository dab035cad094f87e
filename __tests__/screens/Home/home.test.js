import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { createChapterWithMembers, createPost } from '../../support/community';
import { setAirplaneMode } from '../../support/network';
import {
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount } from '../../support/testApi';

let chapter, president, member;

beforeEach(async () => {
  ({ chapter, president, member } = await createChapterWithMembers());
});

test('a leader’s post appears without a refresh', async () => {
  await renderApp({ actor: member });
  await screen.findByText('No news yet');

  await createPost(president, 'Pizza on Thursday');

  expect(await screen.findByText('Pizza on Thursday')).toBeOnTheScreen();
});

test('the Applicants shortcut counts a new application', async () => {
  await renderApp({ actor: president });
  await screen.findByRole('button', { name: 'Applicants' });

  await createAccount(chapter, { status: 'pending' });

  expect(
    await screen.findByRole('button', { name: 'Applicants, 1 new' })
  ).toBeOnTheScreen();
});

test('a member has My ticket in place of the leaders’ controls', async () => {
  await renderApp({ actor: member });

  await screen.findByRole('button', { name: 'My ticket' });

  expect(
    screen.queryByRole('button', { name: /^(Applicants|New post)/ })
  ).toBeNull();
});

test('the welcome card can be dismissed', async () => {
  await renderApp({ actor: member });
  await screen.findByText('Take your seat, Remy');

  await pressControl('Dismiss the welcome card');

  await waitForAbsence('Take your seat, Remy');
});

test('a post of the feed opens while offline', async () => {
  await createPost(president, 'Pizza on Thursday');
  await renderApp({ actor: member });
  await screen.findByText('Pizza on Thursday');
  setAirplaneMode(true);

  await pressControl('0 comments');

  await screen.findByText('No connection');
  expect(screen.getByText('Pizza on Thursday')).toBeOnTheScreen();
});

test.each([
  ['member', []],
  ['chapter_officer', ['Leader console']],
  ['state_officer', ['Leader console', 'State office']],
])(
  'More shows a %s the management sections %j',
  async (role, expectedTitles) => {
    await renderApp({
      actor: await createAccount(chapter, { role }),
      path: 'more',
    });

    await screen.findByText('Statewide');

    const titles = ['Leader console', 'State office'].filter((title) =>
      screen.queryByText(title)
    );
    expect(titles).toEqual(expectedTitles);
  }
);

test.each([
  ['Import a roster', 'RosterImport'],
  ['Invitations', 'Invitations'],
  ['Convention agenda', 'Agenda'],
])('the row %s of More opens %s', async (label, expectedRouteName) => {
  await renderApp({ actor: president, path: 'more' });

  await pressControl(label);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

test('More opens the registrations of the current convention', async () => {
  const actor = await createAccount(chapter, { role: 'state_officer' });
  await renderApp({ actor, path: 'more' });

  await pressControl('Convention registrations');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Registrations',
    params: { conventionId: expect.any(String) },
  });
});
