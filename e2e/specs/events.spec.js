const jsQR = require('jsqr');
const { PNG } = require('pngjs');
const {
  buildSlot,
  createEvent,
  createTabling,
  takeShift,
} = require('../../__tests__/support/events');
const {
  createAccount,
  createChapter,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');

let chapter;
let president;
let member;

test.beforeEach(async () => {
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
  member = await createAccount(chapter);
});

test('acceptance 7: a third member who taps Sign up sees "Shift full"', async ({
  page,
}) => {
  const event = await createTabling(president, [buildSlot(10, 12, 2)]);
  // A silent socket leaves the screen out of date, so Sign up is still offered.
  await page.routeWebSocket('**/ws', () => {});
  await openApp(page, { actor: member, path: `events/${event.id}` });
  await expect(findText(page, '0 of 2 filled')).toBeVisible();
  await takeShift(president, event);
  await takeShift(await createAccount(chapter), event);

  await page.getByRole('button', { name: /^Sign up/ }).click();

  await expect(
    page.getByRole('button', { name: /^Shift full/ })
  ).toBeDisabled();
  await expect(findText(page, '2 of 2 filled')).toBeVisible();
});

test('an RSVP on one device shows on the other', async ({
  page,
  openDevice,
}) => {
  const event = await createEvent(president);
  const otherPage = await openDevice({
    actor: member,
    path: 'events?filter=chapter',
  });
  await expect(findText(otherPage, 'Town hall')).toBeVisible();
  await openApp(page, { actor: member, path: `events/${event.id}` });

  await findControl(page, 'RSVP').click();

  await expect(findText(otherPage, 'Going')).toBeVisible();
});

test('a leader schedules tabling with typed dates and times', async ({
  page,
}) => {
  await openApp(page, { actor: president, path: 'events?filter=tabling' });
  await findControl(page, 'New event').click();
  await findField(page, 'Title').fill('Club fair');
  await findField(page, 'Location').fill('Main Quad');

  await findField(page, 'Starts, date').pressSequentially('04092097');
  await findField(page, 'Starts, time').pressSequentially('0930A');
  await findControl(page, 'Split into shifts').click();
  await page.getByRole('button', { name: /^2 hours/ }).click();
  await findControl(page, 'Publish event').click();

  await expect(findText(page, 'Tuesday, April 9, 2097')).toBeVisible();
  await expect(findText(page, '11:30 AM – 1:30 PM')).toBeVisible();
});

test('the chapter QR code opens sign-up with that chapter chosen', async ({
  page,
  openDevice,
}) => {
  await openApp(page, { actor: member, path: 'chapter-code' });
  const image = await page.getByRole('img', { name: /^QR code/ }).screenshot();
  const { data, width, height } = PNG.sync.read(image);
  const link = new URL(jsQR(new Uint8ClampedArray(data), width, height).data);

  const visitorPage = await openDevice({ path: link.pathname + link.search });

  await expect(
    findControl(visitorPage, `Chapter, ${chapter.name}`)
  ).toBeVisible();
});
