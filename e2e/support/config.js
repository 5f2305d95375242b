const {execFileSync} = require('node:child_process');
const {existsSync} = require('node:fs');
const path = require('node:path');
const {PYTHON_OPTIONS, PYTHON_PATH} = require('../../dev/python');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PHONE_VIEWPORT = {width: 390, height: 844};
const TABLET_VIEWPORT = {width: 1180, height: 820};

const findFreePort = () => {
  const script =
    "const server = net.createServer().listen(0, '127.0.0.1', () => { console.log(`${server.address().port}`); server.close(); })";
  return execFileSync(process.execPath, ['-e', script]).toString().trim();
};

const findChromium = () => {
  // The headless shell is lighter than the full browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const candidates = names.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
};

// Each worker loads this file again, and inherits the ports through the environment.
process.env.E2E_API_PORT ??= findFreePort();
process.env.E2E_PREVIEW_PORT ??= findFreePort();
const {E2E_API_PORT, E2E_PREVIEW_PORT} = process.env;
const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
const API_PATTERN = `${API_URL}/**`;
const PREVIEW_URL = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;

/** Matches each API request except the event stream. */
const isApiUrl = url => url.origin === API_URL && url.pathname !== '/events';

/** Runs the preview's production build against the real server on a temporary database. */
const buildConfig = ({hasDemoCompany, browserArgs = [], serverEnv}) => ({
  outputDir: path.join(ROOT_DIRECTORY, 'out/playwright'),
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-gpu',
        ...browserArgs,
      ],
    },
  },
  webServer: [
    {
      command: `"${PYTHON_PATH}" -m dev.server serve-temporary-api --port ${E2E_API_PORT} ${hasDemoCompany ? '--demo' : ''}`,
      url: `${API_URL}/health`,
      timeout: 300_000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
      cwd: PYTHON_OPTIONS.cwd,
      env: {...PYTHON_OPTIONS.env, ...serverEnv},
    },
    {
      command: `npx vite build --config dev/vite.config.mjs && npx vite preview --config dev/vite.config.mjs --port ${E2E_PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: 300_000,
      cwd: ROOT_DIRECTORY,
      env: {VITE_API_URL: API_URL},
    },
  ],
});

module.exports = {
  API_PATTERN,
  API_URL,
  PHONE_VIEWPORT,
  ROOT_DIRECTORY,
  TABLET_VIEWPORT,
  buildConfig,
  isApiUrl,
};
