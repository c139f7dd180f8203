// For the scripts that drive the preview but are not tests: screenshots and screen timings.
import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '*.playwright.ts',
  workers: 1,
});
