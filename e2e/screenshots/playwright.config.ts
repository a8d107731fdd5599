import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  use: { firstPort: 5400, deviceScaleFactor: 2 },
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'small-phone', use: { viewport: SMALL_PHONE } },
    { name: 'small-phone-ja', use: { viewport: SMALL_PHONE, locale: 'ja' } },
    { name: 'phone-zh', use: { viewport: PHONE, locale: 'zh-CN' } },
    { name: 'tablet', use: { viewport: TABLET, deviceScaleFactor: 1 } },
  ],
});
