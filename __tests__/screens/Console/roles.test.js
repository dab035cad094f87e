import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueName,
} from '../../support/testApi';

async function openRoles() {
  const chapter = await createChapter();
  const officer = await createAccount(await createChapter(), {
    role: 'state_officer',
  });
  const president = await createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
  const member = await createAccount(chapter, {
    name: createUniqueName('Sam'),
  });
  await renderApp({ actor: officer, path: 'console/roles' });
  await fillField('Find a member', member.profile.name);
  await pressControl(new RegExp(member.profile.name));
  await pressControl(/^Leads the chapter/);
  return { president, member };
}

async function getRole(actor) {
  return (await actor.call('GET', '/me')).role;
}

test('acceptance 12: a new president makes the previous one an officer', async () => {
  const { president, member } = await openRoles();

  await pressControl('Assign role');

  await screen.findByText(`${member.profile.name} is now president`);
  expect(await getRole(member)).toBe('chapter_president');
  expect(await getRole(president)).toBe('chapter_officer');
});

test('the demotion is shown before it happens', async () => {
  const { president } = await openRoles();

  await screen.findByText(
    'Maya Okafor is president now and will become an officer.'
  );

  expect(await getRole(president)).toBe('chapter_president');
});

test('a chapter leader who follows a link to Roles gets Applicants', async () => {
  const actor = await createAccount(await createChapter(), {
    role: 'chapter_president',
  });

  await renderApp({ actor, path: 'console/roles' });

  expect(await screen.findByText('Waiting for review')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Roles' })).toBeNull();
});
