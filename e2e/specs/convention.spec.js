const { readFile } = require('node:fs/promises');
const jsQR = require('jsqr');
const { PNG } = require('pngjs');
const { createConvention } = require('../../__tests__/support/conventions');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');

const SEARCH_LABEL = 'Scan, or type a name or ticket code';

async function decodeScreen(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('acceptance 8: a lapsed member sees Register disabled, with the reason', async ({
  page,
}) => {
  const { member, query } = await createConvention({
    memberOptions: { standing: 'lapsed' },
  });

  await openApp(page, { actor: member, path: `convention${query}` });

  await expect(findControl(page, 'Register')).toBeDisabled();
  await expect(findText(page, 'Your standing has lapsed')).toBeVisible();
});

test('acceptance 9: a test card pays, sells one ticket and shows its QR code', async ({
  page,
}) => {
  const { member, query, fetchConvention } = await createConvention();
  await openApp(page, { actor: member, path: `convention${query}` });

  await findControl(page, 'Register').click();
  await findField(page, 'Card number').fill('4242 4242 4242 4242');
  await findField(page, 'Expiry').fill('12/40');
  await findField(page, 'CVC').fill('123');
  await findControl(page, 'Pay $35.00').click();

  await expect(findControl(page, 'Ticket QR code', 'img')).toBeVisible();
  const { registration, ticketTypes } = await fetchConvention();
  expect([registration.status, ticketTypes[0].sold]).toEqual(['paid', 1]);
  await expect.poll(() => decodeScreen(page)).toBe(registration.id);
});

test('the QR code decodes in the dark theme', async ({ page }) => {
  const { member, buyTicket } = await createConvention();
  const ticket = await buyTicket();
  await page.emulateMedia({ colorScheme: 'dark' });

  await openApp(page, {
    actor: member,
    path: `ticket?registrationId=${ticket.id}`,
  });

  await expect.poll(() => decodeScreen(page)).toBe(ticket.id);
});

test('a USB scanner admits a ticket, and then reports it as used', async ({
  page,
}) => {
  const { officer, query, buyTicket } = await createConvention();
  const ticket = await buyTicket();
  await openApp(page, { actor: officer, path: `check-in${query}` });
  await expect(findField(page, SEARCH_LABEL)).toBeFocused();

  await page.keyboard.type(`${ticket.id}\n`);
  await expect(findText(page, 'Admitted')).toBeVisible();
  await page.keyboard.type(`${ticket.id}\n`);

  await expect(findText(page, 'Already in')).toBeVisible();
});

test('an officer downloads the registrations', async ({ page }) => {
  const { id, officer, buyTicket } = await createConvention();
  const ticket = await buyTicket();
  await openApp(page, {
    actor: officer,
    path: `conventions/${id}/registrations`,
  });

  const downloadEvent = page.waitForEvent('download');
  await findControl(page, 'Export').click();

  const content = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(content).toMatch(new RegExp(`"Inés Duarte",.*"${ticket.id}"`));
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an agenda day keeps its date', async ({ page }) => {
      const { officer, member, path, query } = await createConvention();
      await officer.call('POST', `${path}/agenda`, {
        title: 'Opening session',
        startsAt: '2098-04-10T20:00:00Z',
        endsAt: '2098-04-10T21:00:00Z',
      });

      await openApp(page, { actor: member, path: `convention/agenda${query}` });

      await expect(findControl(page, 'Thu 10', 'radio')).toBeVisible();
    });
  });
}
