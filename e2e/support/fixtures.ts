import { test as baseTest } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AppDriver } from './AppDriver';

const START_SCRIPT = path.join(__dirname, '../../dev/preview/startPreview.ts');
const READY_PATTERN = /Lullcut preview: (\S+)/;
const START_TIMEOUT_MS = 300_000;

export interface PreviewOptions {
  /** Each worker serves its own preview, on this port plus its index. */
  firstPort: number;
}

interface Preview {
  url: string;
  dataDirectory: string;
}

export const test = baseTest.extend<
  { app: AppDriver; galleryDirectory: string },
  PreviewOptions & { preview: Preview }
>({
  firstPort: [0, { option: true, scope: 'worker' }],

  preview: [
    async ({ firstPort }, provideFixture, { parallelIndex }) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'lullcut-e2e-'));
      const port = String(firstPort + parallelIndex);
      const options = ['--port', port, '--data-directory', dataDirectory];
      const server = spawn(
        process.execPath,
        ['--import', 'tsx', START_SCRIPT, ...options],
        { stdio: ['ignore', 'pipe', 'inherit'] },
      );
      const exit = once(server, 'exit');
      const url = await new Promise<string>((resolve, reject) => {
        server.stdout.on('data', chunk => {
          const match = READY_PATTERN.exec(String(chunk));
          if (match) {
            resolve(match[1]);
          }
        });
        exit.then(([code]) => reject(new Error(`Preview exit code: ${code}`)));
      });
      await provideFixture({ url, dataDirectory });
      server.kill();
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  galleryDirectory: async ({ preview }, provideFixture) => {
    const directory = path.join(preview.dataDirectory, 'Movies/Lullcut');
    await rm(directory, { recursive: true, force: true });
    await provideFixture(directory);
  },

  app: async ({ page, preview, locale }, provideFixture) => {
    await provideFixture(new AppDriver(page, preview.url, locale ?? 'en'));
  },
});

export { expect } from '@playwright/test';
