import { screen, waitFor } from '@testing-library/react-native';
import { RESOURCE_FORM_SCHEMA } from '../../../src/components/Hub/resourceFormValues';
import { createChapterWithMembers, createNote } from '../../support/community';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';
import { uploadImage } from '../../support/uploads';

let chapter, president, member;

beforeEach(async () => {
  ({ chapter, president, member } = await createChapterWithMembers());
});

describe('meeting notes', () => {
  test('a leader’s new notes appear in the list', async () => {
    await renderApp({ actor: president, path: 'hub/notes' });
    await pressControl('Add notes');
    await fillField('Title', 'Spring kickoff');
    await fillField('What happened?', 'We elected a treasurer.');

    await pressControl('Save');

    expect(await screen.findByText('Spring kickoff')).toBeOnTheScreen();
  });

  test('a member sees neither Add notes nor the Roster tab', async () => {
    await renderApp({ actor: member, path: 'hub/notes' });

    await screen.findByText('Nothing on the record');

    expect(screen.queryByText(/^(Add notes|Roster)$/)).toBeNull();
  });

  test('a leader keeps their edit after another leader’s concurrent edit', async () => {
    const note = await createNote(president, 'Spring kickoff');
    const secretary = await createAccount(chapter, { role: 'chapter_officer' });
    await renderApp({ actor: president, path: `notes/${note.id}/edit` });
    await fillField('What happened?', 'My version');
    await secretary.call('PUT', `/notes/${note.id}`, {
      ...note,
      body: 'Their version',
    });

    await pressControl('Keep mine');
    await pressControl('Save');

    await screen.findByText('The notes are saved');
    expect(await member.call('GET', `/notes/${note.id}`)).toMatchObject({
      body: 'My version',
    });
  });

  test('a state officer switches to another chapter’s notes', async () => {
    await createNote(president, 'Spring kickoff');
    const officer = await createAccount(await createChapter(), {
      role: 'state_officer',
    });
    await renderApp({ actor: officer, path: 'hub/notes' });

    await pressControl('Switch chapter');
    await pressControl(new RegExp(chapter.name), 'radio');

    expect(await screen.findByText('Spring kickoff')).toBeOnTheScreen();
  });

  test('another chapter’s notes are unavailable by link', async () => {
    const note = await createNote(president, 'Spring kickoff');

    await renderApp({
      actor: await createAccount(await createChapter()),
      path: `notes/${note.id}`,
    });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('resources', () => {
  test('a leader adds a PDF', async () => {
    await renderApp({ actor: president, path: 'hub/resources' });
    await pressControl('New resource');
    await fillField('Title', 'Chapter bylaws');
    await pressControl(/Choose a file/);
    await screen.findByText('PDF · 1 KB');

    await pressControl('Save');

    expect(await screen.findByText('Chapter bylaws')).toBeOnTheScreen();
  });

  test('a link opens in the app', async () => {
    const linkUrl = 'https://campusvotes.example/checklist';
    await president.call('POST', `/chapters/${chapter.id}/resources`, {
      title: 'Checklist',
      linkUrl,
    });
    await renderApp({ actor: member, path: 'hub/resources' });

    await pressControl(/^Checklist/);

    expect(await screen.findByTestId('web-view')).toHaveProp('source', {
      uri: linkUrl,
    });
  });

  test('a file is shared under its title', async () => {
    const { id: fileId } = await uploadImage(president, 'file');
    await president.call('POST', `/chapters/${chapter.id}/resources`, {
      title: 'Flyer',
      fileId,
    });
    const { files } = await renderApp({ actor: member, path: 'hub/resources' });

    await pressControl('Options for Flyer');
    await pressControl('Share');

    await waitFor(() =>
      expect(files.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Flyer.jpg' })
      )
    );
  });

  test.each([
    ['campus.edu/vote', 'https://campus.edu/vote'],
    ['http://campus.edu', 'http://campus.edu'],
    ['campus.edu:8443/vote', 'https://campus.edu:8443/vote'],
    ['mailto:maya@campus.edu', undefined],
    ['ask the secretary', undefined],
  ])('the address %s is submitted as %s', (linkUrl, expectedUrl) => {
    const result = RESOURCE_FORM_SCHEMA.safeParse({
      kind: 'link',
      title: 'Vote',
      linkUrl,
    });

    expect(result.data?.linkUrl).toBe(expectedUrl);
  });
});
