import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const port = process.env.PREVIEW_PORT ?? '8090';

function getChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  forbidOnly: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: `expo start --web --no-dev --offline --port ${port} dev`,
    url: `http://localhost:${port}/status`,
    cwd: __dirname,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
