import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { queryClient } from '../../../src/api/queryClient';
import { createConvention } from '../../support/conventions';
import { setAirplaneMode } from '../../support/network';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { waitForStoredText } from '../../support/waitForStoredText';

async function openConvention(options, services) {
  const convention = await createConvention(options);
  await renderApp({
    actor: convention.member,
    path: `convention${convention.query}`,
    services,
  });
  return convention;
}

async function payWithCard(number) {
  await pressControl('Register');
  await fillField('Card number', number);
  await fillField('Expiry', '12/40');
  await fillField('CVC', '123');
  await pressControl('Pay $35.00');
}

function advanceDeviceClock(minutes) {
  const getTime = Date.now.bind(Date);
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getTime() + minutes * 60_000);
}

afterEach(() => {
  Date.now.mockRestore?.();
  globalThis.fetch.mockRestore?.();
});

test('acceptance 8: a lapsed member sees Register disabled, with the reason', async () => {
  await openConvention({ memberOptions: { standing: 'lapsed' } });

  expect(await screen.findByText('Your standing has lapsed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
});

test('acceptance 9: a test card pays, sells one ticket and shows its QR code', async () => {
  const { fetchConvention } = await openConvention();

  await payWithCard('4242 4242 4242 4242');

  await screen.findByLabelText('Ticket QR code');
  const { registration, ticketTypes } = await fetchConvention();
  expect([registration.status, ticketTypes[0].sold]).toEqual(['paid', 1]);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(registration.id);
});

test('a declined card is explained and stays in the form', async () => {
  await openConvention();

  await payWithCard('4000 0000 0000 0002');

  expect(await screen.findByText(/card was declined/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
    '4000 0000 0000 0002'
  );
});

test('the server receives a token, not the card number', async () => {
  await openConvention();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await payWithCard('4242 4242 4242 4242');

  await screen.findByLabelText('Ticket QR code');
  const [, { body }] = fetchSpy.mock.calls.find(([url]) =>
    url.endsWith('/confirm')
  );
  expect(JSON.parse(body)).toEqual({ paymentToken: 'tok_approved' });
});

test('a free ticket skips the payment screen', async () => {
  await openConvention({ ticketType: { priceCents: 0 } });

  await pressControl('Register');

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

test('without a card form, the ticket appears when an officer records the payment', async () => {
  const { officer, fetchConvention } = await openConvention(
    {},
    { payment: undefined }
  );
  await pressControl('Register');
  await screen.findByText('How to pay');

  const { registration } = await fetchConvention();
  await officer.call('POST', `/registrations/${registration.id}/payment`, {
    method: 'cash',
  });

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

test('without a card form, an expired reservation waits for an officer', async () => {
  await openConvention({}, { payment: undefined });
  await pressControl('Register');
  await screen.findByText('How to pay');
  // Only the device's clock advances, so a refetch would restore the server's remaining time.
  setAirplaneMode(true);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  advanceDeviceClock(31);

  expect(
    await screen.findByText('Waiting for an officer to record your payment')
  ).toBeOnTheScreen();
});

test('a wrong device clock does not shorten the countdown', async () => {
  advanceDeviceClock(120);
  await openConvention();

  await pressControl('Register');

  expect(await screen.findByRole('timer')).toHaveTextContent(
    /(29:\d\d|30:00)$/
  );
});

test('giving up a seat returns it to sale', async () => {
  await openConvention();
  await pressControl('Register');

  await pressControl('Give up my seat');
  await pressControl('Give it up');

  expect(await screen.findByText('50 left')).toBeOnTheScreen();
});

test('selling the last seat disables Register for others', async () => {
  const { officer, reserveSeat } = await openConvention({
    ticketType: { quantity: 1 },
  });
  await screen.findByText('1 left');

  await reserveSeat(officer);

  expect(
    await screen.findByRole('button', { name: 'Register', disabled: true })
  ).toBeOnTheScreen();
});

test('Register needs a connection', async () => {
  await openConvention();
  await screen.findByText('50 left');

  setAirplaneMode(true);

  expect(await screen.findByText('Connect to register')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled();
});

test('the ticket opens offline after a restart', async () => {
  const { member, query, buyTicket } = await createConvention();
  const ticket = await buyTicket();
  await renderApp({ actor: member, path: `convention${query}` });
  await waitForStoredText(ticket.id);
  screen.unmount();
  setAirplaneMode(true);

  await renderApp({ path: `ticket?registrationId=${ticket.id}` });

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

test('the ticket opens offline although another path cached it unpaid', async () => {
  const { member, query, reserveSeat, buyTicket } = await createConvention();
  const registration = await reserveSeat();
  await renderApp({ actor: member, path: `ticket${query}` });
  await waitForStoredText(registration.id);
  screen.unmount();
  await buyTicket();
  await renderApp({ path: `ticket?registrationId=${registration.id}` });
  await waitForStoredText('"status":"paid"');
  screen.unmount();
  setAirplaneMode(true);

  await renderApp({ path: `ticket${query}` });

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

test('a refund removes the QR code from the open ticket', async () => {
  const { member, officer, query, buyTicket } = await createConvention();
  const ticket = await buyTicket();
  await renderApp({ actor: member, path: `ticket${query}` });
  await screen.findByLabelText('Ticket QR code');

  await officer.call('POST', `/registrations/${ticket.id}/refund`);

  expect(await screen.findByText('This ticket was refunded')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
});
