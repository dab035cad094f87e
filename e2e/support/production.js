const { execFileSync, spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const { join } = require('node:path');
const { createInterface } = require('node:readline');
const { findFreePort } = require('../../__tests__/support/findFreePort');
const { expect, test: appTest } = require('./app');
const { startSmtpSink } = require('./smtpSink');

const ROOT_DIRECTORY = join(__dirname, '../..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');
const SETUP_OPTIONS = { timeout: 240_000 };
const FIRST_OFFICER = {
  name: 'Camille Duval',
  email: 'camille@port.example',
  password: randomBytes(12).toString('hex'),
};

function runBootstrap(env) {
  const answers = [
    'State Federation',
    'America/Chicago',
    'Port City',
    'Port City University',
    FIRST_OFFICER.name,
    FIRST_OFFICER.email,
    FIRST_OFFICER.password,
  ];
  execFileSync(
    PYTHON_PATH,
    ['-m', 'rostrum', 'bootstrap', '--password-stdin'],
    { cwd: SERVER_DIRECTORY, env, input: answers.join('\n') }
  );
}

async function provideDatabaseUrl(use) {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.temporary_database'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [url] = await once(createInterface({ input: child.stdout }), 'line');
  await use(url);
  child.stdin.end();
  await once(child, 'exit');
}

/** Runs each test against `python -m rostrum serve`, directly after `bootstrap`. */
const test = appTest.extend({
  // Playwright requires an object pattern as the first parameter of a fixture.
  /* eslint-disable no-empty-pattern */
  databaseUrl: [({}, use) => provideDatabaseUrl(use), SETUP_OPTIONS],
  async smtpSink({}, use) {
    const sink = await startSmtpSink();
    await use(sink);
    sink.close();
  },
  /* eslint-enable no-empty-pattern */
  serverUrl: [
    async ({ databaseUrl, smtpSink }, use, testInfo) => {
      execFileSync('npm', ['run', 'build:web', '--', '--logLevel', 'error'], {
        cwd: ROOT_DIRECTORY,
      });
      const port = findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const env = {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SECRET_KEY: randomBytes(32).toString('hex'),
        PUBLIC_URL: url,
        MEDIA_DIRECTORY: testInfo.outputPath('media'),
        SMTP_URL: smtpSink.url,
        MAIL_FROM: 'Rostrum <rostrum@federation.example>',
      };
      runBootstrap(env);
      const server = spawn(
        PYTHON_PATH,
        ['-m', 'rostrum', 'serve', '--port', port],
        { cwd: SERVER_DIRECTORY, env, stdio: ['ignore', 'ignore', 'inherit'] }
      );
      const serverExit = once(server, 'exit');
      try {
        await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 });
        await use(url);
      } finally {
        server.kill();
        await serverExit;
      }
    },
    SETUP_OPTIONS,
  ],
  baseURL: ({ serverUrl }, use) => use(`${serverUrl}/app/`),
});

module.exports = { FIRST_OFFICER, test };
