import { screen, waitFor } from '@testing-library/react-native';
import { createConvention } from '../../support/conventions';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createAccount, createUniqueName } from '../../support/testApi';

function openAsOfficer({ id, officer }, subpath = '') {
  return renderApp({ actor: officer, path: `conventions/${id}${subpath}` });
}

test('a new convention starts as a draft', async () => {
  const { officer } = await createConvention();
  await renderApp({ actor: officer, path: 'convention/edit' });
  await fillField('Title', 'Fall Summit');
  await fillField('Location', 'Harbor Hall');

  await pressControl('Create draft');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('cancelling a convention asks first, then marks it', async () => {
  await openAsOfficer(await createConvention());

  await pressControl('Cancel convention');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('an end before the start is explained beside its field', async () => {
  await openAsOfficer(await createConvention(), '/agenda-item');
  await fillField('Title', 'Opening session');
  await fillField('Ends, date', '2098-04-01');

  await pressControl('Save');

  expect(
    await screen.findByText('The end must be after the start.')
  ).toBeOnTheScreen();
});

test('a new session appears in the agenda', async () => {
  await openAsOfficer(await createConvention());
  await pressControl('Add session');
  await fillField('Title', 'Opening session');

  await pressControl('Save');

  expect(await screen.findByText('Opening session')).toBeOnTheScreen();
});

test('a price is typed in dollars', async () => {
  await openAsOfficer(await createConvention());
  await pressControl('Add ticket');
  await fillField('Name', 'Saturday only');
  await fillField('Price in dollars', '19.9');
  await fillField('Seats', '40');

  await pressControl('Save');

  expect(await screen.findByText('$19.90')).toBeOnTheScreen();
});

test('an unused ticket type can be deleted', async () => {
  await openAsOfficer(await createConvention());
  await pressControl(/General/);

  await pressControl('Delete ticket type');
  await pressControl('Delete');

  expect(await screen.findByText(/Add at least one/)).toBeOnTheScreen();
});

test('a quantity below the seats sold is explained', async () => {
  const convention = await createConvention();
  await convention.buyTicket();
  await convention.buyTicket(convention.officer);
  await openAsOfficer(convention);
  await pressControl(/General/);
  await fillField('Seats', '1');

  await pressControl('Save');

  expect(
    await screen.findByText(/fewer than the seats already paid/)
  ).toBeOnTheScreen();
});

test('an officer records a check', async () => {
  const convention = await createConvention();
  await convention.reserveSeat();
  await openAsOfficer(convention, '/registrations');
  await pressControl(/Inés Duarte/);

  await pressControl('Check', 'radio');
  await fillField('Reference', '1042');
  await pressControl('Record payment');

  await screen.findByText(/Payment recorded/);
  expect((await convention.fetchConvention()).registration).toMatchObject({
    status: 'paid',
    paymentMethod: 'check',
    paymentRef: '1042',
  });
});

test('a refund shows in the totals', async () => {
  const convention = await createConvention();
  await convention.buyTicket();
  await openAsOfficer(convention, '/registrations');
  await pressControl(/Inés Duarte/);

  await pressControl('Refund');
  await pressControl('Refund card');
  await screen.findByText('Refund recorded');
  await pressControl('Totals', 'tab');

  expect(await screen.findByText('1 refund')).toBeOnTheScreen();
});

test('the export is handed to the device as a file', async () => {
  const convention = await createConvention();
  await convention.buyTicket();
  const { files } = await openAsOfficer(convention, '/registrations');

  await pressControl('Export');

  await waitFor(() =>
    expect(files.saveTextFile).toHaveBeenCalledWith({
      fileName: 'registrations.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('Inés Duarte'),
    })
  );
});

test('a member added to the staff can check people in', async () => {
  const convention = await createConvention();
  const name = createUniqueName('Quinn');
  const volunteer = await createAccount(convention.chapter, { name });
  await openAsOfficer(convention, '/staff');

  await fillField('Search for a member to add', name);
  await pressControl(`Add ${name}`);

  await screen.findByRole('button', { name: `Remove ${name}` });
  expect((await convention.fetchConvention(volunteer)).canCheckIn).toBe(true);
});
