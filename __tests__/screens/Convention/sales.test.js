import { screen } from '@testing-library/react-native';
import { createConvention } from '../../support/conventions';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createUniqueName } from '../../support/testApi';

let buyerName;
let convention;

beforeEach(async () => {
  buyerName = createUniqueName('Quinn');
  convention = await createConvention({ memberOptions: { name: buyerName } });
});

async function recordCashSale() {
  await pressControl(new RegExp(buyerName));
  await pressControl('Record payment');
}

test('a ticket sold at the door joins the check-in list', async () => {
  await renderApp({
    actor: convention.officer,
    path: `check-in${convention.query}`,
  });
  await fillField('Name or ticket code', buyerName);
  await pressControl('Sell a ticket');

  await recordCashSale();

  expect(
    await screen.findByRole('button', { name: `Check in ${buyerName}` })
  ).toBeOnTheScreen();
});

test('an unpaid result at check-in leads an officer to its payment', async () => {
  await convention.reserveSeat();
  await renderApp({
    actor: convention.officer,
    path: `check-in${convention.query}`,
  });
  await pressControl(new RegExp(buyerName));
  await pressControl('Take payment');

  await recordCashSale();

  await screen.findByText(/Payment recorded/);
  expect((await convention.fetchConvention()).registration.status).toBe('paid');
});

test('a sale to a ticket holder is refused with its reason', async () => {
  await convention.buyTicket();
  await renderApp({
    actor: convention.officer,
    path: `conventions/${convention.id}/sell?query=${encodeURIComponent(buyerName)}`,
  });

  await recordCashSale();

  expect(
    await screen.findByText('This member already has a ticket.')
  ).toBeOnTheScreen();
});

test('every ticket of a cancelled convention is refunded at once', async () => {
  const { officer, path, id } = convention;
  await convention.buyTicket();
  await convention.buyTicket(officer);
  await officer.call('POST', `${path}/cancel`);
  await renderApp({ actor: officer, path: `conventions/${id}` });

  await pressControl('Refund all tickets');
  await pressControl('Refund all');

  await screen.findByText('Every ticket is refunded');
  expect(await officer.call('GET', `${path}/totals`)).toMatchObject({
    sold: 0,
    refundedCount: 2,
  });
});
