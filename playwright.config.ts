import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import {
  buildDatabaseUrl,
  DEV_SERVER_CARGO_ARGUMENTS,
  EXPO_ENVIRONMENT,
} from './dev/scripts/environment';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const BUILD_TIMEOUT_MS = 20 * 60_000;
/** The headless shell comes first, because it starts much faster. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

const servers: PlaywrightTestConfig['webServer'] = [
  {
    command: `cargo --quiet ${DEV_SERVER_CARGO_ARGUMENTS.join(' ')} serve --reset-database`,
    url: `${API_URL}/health`,
    timeout: BUILD_TIMEOUT_MS,
    env: {
      DATABASE_URL: buildDatabaseUrl('lagepunkt_e2e'),
      BIND_ADDRESS: `127.0.0.1:${API_PORT}`,
      PUBLIC_URL: API_URL,
      CORS_ORIGINS: PREVIEW_URL,
      TRUSTED_PROXIES: '127.0.0.1/32',
      RUST_LOG: 'error',
    },
  },
  {
    command: `expo export --platform web && sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: 'dev/preview',
    url: PREVIEW_URL,
    timeout: BUILD_TIMEOUT_MS,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
  },
];

export default defineConfig({
  projects: [
    { name: 'checks', testDir: 'e2e/checks' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  // The tests share one catalogue, which some of them change.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 40_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: process.env.E2E_PREVIEW_URL ? undefined : servers,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    geolocation: { longitude: 7.46512, latitude: 51.51364 },
    permissions: ['geolocation'],
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});
