import { screen, waitFor } from '@testing-library/react-native';
import { setAirplaneMode } from '../../support/network';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

async function createTicket() {
  const chapter = await createChapter();
  const member = await createAccount(chapter);
  const officer = await createAccount(chapter, { role: 'state_officer' });
  const { id } = await member.call('POST', '/support/tickets', {
    subject: 'Moving chapters',
    body: 'Can you move me?',
  });
  return { member, officer, id };
}

test.each(['pending', 'rejected', 'suspended', 'active'])(
  'a %s account opens a request',
  async (status) => {
    const actor = await createAccount(await createChapter(), { status });
    await renderApp({ actor, path: 'support' });
    await pressControl('New request');
    await fillField('Subject', 'My account');
    await fillField('How can we help?', 'Please take a look.');

    await pressControl('Send request');

    expect(
      await screen.findByText('Waiting for a state officer')
    ).toBeOnTheScreen();
  }
);

test('an answer appears on the open ticket', async () => {
  const { member, officer, id } = await createTicket();
  await renderApp({ actor: member, path: `support/${id}` });
  await screen.findByText('Can you move me?');

  await officer.call('POST', `/support/tickets/${id}/replies`, {
    text: 'You start on Monday.',
  });

  expect(await screen.findByText('You start on Monday.')).toBeOnTheScreen();
});

test('a sent reply clears the field', async () => {
  const { officer, id } = await createTicket();
  await renderApp({ actor: officer, path: `support/${id}` });
  await fillField('Reply', 'Done.');

  await pressControl('Send reply');

  await screen.findByText('Answered');
  await waitFor(() =>
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('')
  );
});

test('a failed reply keeps its text', async () => {
  const { member, id } = await createTicket();
  await renderApp({ actor: member, path: `support/${id}` });
  await fillField('Reply', 'Any news?');
  setAirplaneMode(true);

  await pressControl('Send reply');

  await screen.findByText(
    'You’re offline. Check your connection and try again.'
  );
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Any news?');
});

test('an officer closes a request', async () => {
  const { officer, id } = await createTicket();
  await renderApp({ actor: officer, path: `support/${id}` });

  await pressControl('Close request');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});
