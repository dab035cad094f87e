const { defineConfig } = require('@playwright/test');
const { findFreePort } = require('../__tests__/support/findFreePort');
const { findChromium } = require('./support/findChromium');

// Workers load this file again and inherit the variable, so they all use one port.
process.env.TEST_API_URL ??= `http://127.0.0.1:${findFreePort()}`;
const { port } = new URL(process.env.TEST_API_URL);

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, hasTouch: true };
const LAPTOP = { viewport: { width: 1440, height: 900 } };

function createScreenshotProjects(deviceName, device) {
  return ['light', 'dark'].map((colorScheme) => ({
    name: `screenshots-${deviceName}-${colorScheme}`,
    testDir: 'screenshots',
    use: { ...device, colorScheme, reducedMotion: 'reduce' },
  }));
}

module.exports = defineConfig({
  outputDir: '../test-results',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `${process.env.TEST_API_URL}/app/`,
    actionTimeout: 20_000,
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'phone', testDir: 'specs', use: PHONE },
    { name: 'laptop', testDir: 'specs', use: LAPTOP },
    { name: 'production', testDir: 'production', use: PHONE },
    ...createScreenshotProjects('phone', PHONE),
    ...createScreenshotProjects('laptop', LAPTOP),
    {
      name: 'screenshots-phone-large-text',
      testDir: 'screenshots',
      use: { ...SMALL_PHONE, fontScale: 2, reducedMotion: 'reduce' },
    },
  ],
  webServer: {
    command: [
      'npx vite build --config dev/web/vite.config.mjs --logLevel error',
      'cd server',
      `exec .venv/bin/python -m dev --temporary --host 127.0.0.1 --port ${port} --web-directory ../build/dev-web`,
    ].join(' && '),
    cwd: '..',
    url: `${process.env.TEST_API_URL}/health`,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
