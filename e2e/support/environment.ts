import {existsSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 8100);
// The headless shell runs the tests a third faster than the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const SERVER_ENVIRONMENT = {
  DATABASE_SUFFIX: '_e2e',
  API_PORT: String(FIRST_PORT),
  PREVIEW_PORT: String(FIRST_PORT + 1),
  INBOX_PORT: String(FIRST_PORT + 2),
  SMTP_CATCHER_PORT: String(FIRST_PORT + 3),
  // A development build of the preview reports React's warnings.
  NODE_ENV: 'development',
};

export const API_URL = `http://localhost:${SERVER_ENVIRONMENT.API_PORT}`;
export const INBOX_URL = `http://localhost:${SERVER_ENVIRONMENT.INBOX_PORT}`;
export const PREVIEW_URL = `http://localhost:${SERVER_ENVIRONMENT.PREVIEW_PORT}`;

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export const BROWSER_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  actionTimeout: 20_000,
  launchOptions: {executablePath: findChromium()},
};

/** The real API, workers and mail catcher on a new database, and a build of the preview. */
export function defineServers({isSeeded}) {
  const options = {
    cwd: PROJECT_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    timeout: 300_000,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
  };
  const prepareCommand = `npm run dev:reset -- ${isSeeded ? '--seed' : '--no-seed'}`;
  return [
    {
      ...options,
      command: `${prepareCommand} && node dev/start.mjs api mail worker agent media beat`,
      url: `${API_URL}/health`,
    },
    {
      ...options,
      command: 'npx vite build dev --mode development --logLevel error && npx vite preview dev',
      url: PREVIEW_URL,
    },
  ];
}
