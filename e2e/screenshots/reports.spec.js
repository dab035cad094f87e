const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

test('reports queue', async ({ page }) => {
  const actor = await logInAs('maya.okafor@alder.example');
  const path = 'console/reports';
  const requests = /^\/report-cases$/;
  await captureStates(page, 'reports', { actor, path, requests });
  await openApp(page, { actor, path });
  await findControl(page, 'Handled', 'radio').click();
  await captureScreen(page, 'reports-handled');
});

test('report case', async ({ page }) => {
  const actor = await logInAs('maya.okafor@alder.example');
  const [{ id }] = (await actor.call('GET', '/report-cases')).items;
  const path = `reports/${id}`;
  await captureStates(page, 'report-case', {
    actor,
    path,
    requests: /^\/report-cases\//,
    emptyBody: null,
  });
  await openApp(page, { actor, path });
  await findControl(page, 'More actions').click();
  await captureScreen(page, 'report-case-menu');
  await page.getByRole('button', { name: 'Remove and suspend' }).click();
  await captureScreen(page, 'report-case-suspension');
});

test('report sheet', async ({ page }) => {
  const actor = await logInAs('sam.delgado@alder.example');
  const [{ id }] = (await actor.call('GET', '/posts?scope=chapter')).items;
  await openApp(page, { actor, path: `posts/${id}` });
  await page.getByRole('button', { name: 'options' }).first().click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await captureScreen(page, 'report-sheet');
  await page.getByRole('button', { name: /^Spam/ }).click();
  await captureScreen(page, 'report-note');
});

test('own reports', async ({ page }) => {
  await captureStates(page, 'own-reports', {
    actor: await logInAs('sam.delgado@alder.example'),
    path: 'me/reports',
    requests: /^\/me\/reports$/,
  });
});
