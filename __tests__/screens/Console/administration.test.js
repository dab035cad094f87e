import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import {
  callApi,
  createAccount,
  createChapter,
  createUniqueName,
} from '../../support/testApi';

let chapter;
let officer;

beforeEach(async () => {
  chapter = await createChapter();
  officer = await createAccount(chapter, {
    name: createUniqueName('Camille'),
    role: 'state_officer',
  });
});

async function submitNewChapter(name) {
  await renderApp({ actor: officer, path: 'administration/chapter' });
  await fillField('Chapter name', name);
  await fillField('Campus', 'Cedar Falls University');
  await pressControl('Create chapter');
}

async function listSignUpChapterNames() {
  const { items } = await callApi('GET', '/chapters');
  return items.map(({ name }) => name);
}

test('a new chapter joins the sign-up list', async () => {
  const name = createUniqueName('Cedar');

  await submitNewChapter(name);

  await screen.findByText(`${name} is ready for members`);
  expect(await listSignUpChapterNames()).toContain(name);
});

test('a taken chapter name is explained', async () => {
  await submitNewChapter(chapter.name);

  expect(
    await screen.findByText('Another chapter already has this name.')
  ).toBeOnTheScreen();
});

test('a deactivated chapter leaves the sign-up list', async () => {
  const path = `administration/chapter/${chapter.id}`;
  await renderApp({ actor: officer, path });
  await pressControl(/^Active/, 'checkbox');

  await pressControl('Save');

  await screen.findByText(`${chapter.name} is saved`);
  expect(await listSignUpChapterNames()).not.toContain(chapter.name);
});

test('the federation needs a name', async () => {
  await renderApp({ actor: officer, path: 'administration/settings' });
  await fillField('Federation name', ' ');

  await pressControl('Save');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('the audit log describes an action in words', async () => {
  const member = await createAccount(chapter);
  await officer.call('PUT', `/roster/members/${member.id}/role`, {
    role: 'chapter_officer',
  });
  await renderApp({ actor: officer, path: 'administration/audit-log' });

  await fillField('Search by member or leader', officer.profile.name);

  expect(await screen.findByText('Role set to Officer')).toBeOnTheScreen();
});
