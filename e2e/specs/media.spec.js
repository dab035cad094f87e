const {
  createAccount,
  createChapter,
  createUniqueName,
} = require('../../__tests__/support/testApi');
const { uploadImage } = require('../../__tests__/support/uploads');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { chooseFile, pasteImage } = require('../support/files');

let officer;

test.beforeEach(async () => {
  officer = await createAccount(await createChapter(), {
    role: 'state_officer',
  });
});

async function openPost(page, fields) {
  const post = await officer.call('POST', '/posts', {
    scope: 'profile',
    text: 'Tabling',
    ...fields,
  });
  await openApp(page, { actor: officer, path: `posts/${post.id}` });
}

async function openViewer(page) {
  await openPost(page, { imageId: (await uploadImage(officer)).id });
  await findControl(page, 'Open image').click();
  await expect(findControl(page, 'Zoom in')).toBeVisible();
}

async function measureImageWidth(page) {
  return Math.round((await findField(page, 'Image').boundingBox()).width);
}

test('an uploaded image becomes a custom emoji', async ({ page }) => {
  const shortcode = createUniqueName('a').replace(' ', '_');
  await openApp(page, { actor: officer, path: 'emoji' });
  await findControl(page, 'Add emoji').click();
  await findField(page, 'Shortcode').fill(shortcode);

  await chooseFile(findControl(page, 'Choose Image'));
  await expect(
    page.locator('img[src*="thumbnail=true"]').last()
  ).toBeAttached();
  await findControl(page, 'Save emoji').click();

  await expect(findControl(page, `Delete :${shortcode}:`)).toBeVisible();
});

test('a pasted image is uploaded', async ({ page }) => {
  await openApp(page, { actor: officer, path: 'emoji/new' });
  await expect(findControl(page, 'Choose Image')).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse('**/media?purpose=emoji'),
    pasteImage(page),
  ]);

  expect(response.status()).toBe(201);
});

test('a file that is not an image is refused with a reason', async ({
  page,
}) => {
  await openApp(page, { actor: officer, path: 'emoji/new' });

  await chooseFile(findControl(page, 'Choose Image'), {
    buffer: Buffer.from('Minutes'),
  });

  await expect(
    findText(page, 'That isn’t a JPG, PNG or HEIC image. Choose another one.')
  ).toBeVisible();
});

test('the viewer zooms by button', async ({ page }) => {
  await openViewer(page);
  const fittedWidth = await measureImageWidth(page);

  await findControl(page, 'Zoom in').click();

  await expect
    .poll(() => measureImageWidth(page))
    .toBeGreaterThan(fittedWidth * 1.9);
});

test('the viewer zooms by double click', async ({ page }) => {
  await openViewer(page);
  const fittedWidth = await measureImageWidth(page);

  await findField(page, 'Image').dblclick({ delay: 30 });

  await expect
    .poll(() => measureImageWidth(page))
    .toBeGreaterThan(fittedWidth * 2);
});

test('the viewer saves the image', async ({ page }) => {
  await openViewer(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findControl(page, 'Save image').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Rostrum photo.jpg');
});

test('Escape closes the viewer', async ({ page }) => {
  await openViewer(page);

  await page.keyboard.press('Escape');

  await expect(findControl(page, 'Zoom in')).toHaveCount(0);
});

test('a link opens in a new tab that cannot reach the app', async ({
  page,
  context,
}) => {
  const url = 'https://campusvotes.example/guide';
  await context.route(url, (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Guide' })
  );
  await openPost(page, { text: `Read ${url}` });

  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    findControl(page, url, 'link').click(),
  ]);

  await expect(tab).toHaveURL(url);
  expect(await tab.evaluate(() => window.opener)).toBeNull();
});
