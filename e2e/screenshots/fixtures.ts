import path from 'node:path';
import { test as baseTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Lets transitions end and the video paint its frame. */
const SETTLE_MS = 700;

export const LONG_FILE = {
  name: 'Ranked finals – round 12 – the longest comeback we ever recorded 🎮.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from('The fake engine reads only the name.'),
};

export const test = baseTest.extend<{
  captureScreen(name: string): Promise<void>;
}>({
  captureScreen: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});
