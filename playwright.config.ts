import { defineConfig } from '@playwright/test';
import which from 'which';
import type { PreviewOptions } from './e2e/support/fixtures';

export default defineConfig<{}, PreviewOptions>({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    firstPort: 5300,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: {
      // Playwright's own Chromium has no H.264 decoder.
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
