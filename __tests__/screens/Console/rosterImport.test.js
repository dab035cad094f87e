import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../support/fakes/pickedFile';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  createAccount,
  createChapter,
  createUniqueEmail,
} from '../../support/testApi';

async function chooseFile(content) {
  const actor = await createAccount(await createChapter(), {
    role: 'chapter_president',
  });
  const { documentPicker } = await renderApp({ actor, path: 'roster/import' });
  documentPicker.pickDocument.mockResolvedValue(
    createPickedFile({ name: 'roster.csv', content })
  );
  await pressControl('Choose a file');
  return actor;
}

async function listInvitedNames(actor) {
  const { items } = await actor.call('GET', '/roster/invitations');
  return items.map((invitation) => invitation.name);
}

test('the preview saves nothing', async () => {
  const actor = await chooseFile(`Name,Email\nDana,${createUniqueEmail()}`);

  await screen.findByRole('button', { name: 'Import 1 row' });

  expect(await listInvitedNames(actor)).toEqual([]);
});

test('a bad row is named with its cause', async () => {
  await chooseFile(`Name,Email,Class\nDana,${createUniqueEmail()},Junior`);

  expect(
    await screen.findByText(/“Junior” isn’t a graduation year/)
  ).toBeOnTheScreen();
});

test('confirming reports the invited and skipped rows', async () => {
  await chooseFile(`Name,Email\nDana,${createUniqueEmail()}\nKofi,kofi`);

  await pressControl('Import 1 row');

  expect(
    await screen.findByText('1 person was invited. 1 row was skipped.')
  ).toBeOnTheScreen();
});

test('the leader matches a column with an unknown header', async () => {
  const actor = await chooseFile(`Who,Contact\nDana,${createUniqueEmail()}`);
  await pressControl('Name, None');
  await pressControl(/^Who/, 'radio');

  await pressControl('Import 1 row');

  await screen.findByText('Roster imported');
  expect(await listInvitedNames(actor)).toEqual(['Dana']);
});

test('a file that is not a spreadsheet is explained', async () => {
  await chooseFile(Buffer.from([0x89, 0x50, 0, 0, 0x81, 0x8d, 0]));

  expect(await screen.findByText(/isn’t a CSV or Excel/)).toBeOnTheScreen();
});

test('a misplaced quotation mark is reported with its line', async () => {
  await chooseFile(
    Buffer.from('Name,Email\n"Tess,tess@alder.example\nLee,lee@alder.example')
  );

  expect(await screen.findByText(/quotation mark on line 2/)).toBeOnTheScreen();
});

test('a file over 5 MB is refused', async () => {
  await chooseFile(Buffer.alloc(5 * 1024 * 1024 + 1));

  expect(await screen.findByText(/That file is over 5 MB/)).toBeOnTheScreen();
});
