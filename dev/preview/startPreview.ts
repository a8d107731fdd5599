import path from 'node:path';
import { program } from 'commander';
import { createServer } from 'vite';
import { z } from 'zod';
import { findMissingPrograms } from '../engine/findMissingPrograms';
import { createBackend } from './server/createBackend';
import { createPreviewApp } from './server/createPreviewApp';
import { createViteConfig } from './server/createViteConfig';

const DEFAULT_DATA_DIRECTORY = path.join(__dirname, '../data');

const optionsSchema = z.object({
  port: z.coerce.number().int().min(1).max(65535),
  dataDirectory: z.string().transform(directory => path.resolve(directory)),
  fake: z.boolean(),
  open: z.boolean(),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  program
    .description('Serves the app to a browser through react-native-web.')
    .option('--port <number>', 'loopback port', '5173')
    .option(
      '--data-directory <path>',
      'directory for app files and exports',
      DEFAULT_DATA_DIRECTORY,
    )
    .option('--fake', 'use the fake engine, which needs only Node', false)
    .option('--no-open', 'do not open the browser')
    .parse();
  const result = optionsSchema.safeParse(program.opts());
  return result.data ?? program.error(z.prettifyError(result.error));
}

function assertProgramsInstalled(): void {
  const missingPrograms = findMissingPrograms();
  if (missingPrograms.length > 0) {
    throw new Error(
      `Not found on PATH: ${missingPrograms.join(', ')}. ` +
        'Install them, or use `npm run dev:fake`, which needs only Node.',
    );
  }
}

async function startPreview(): Promise<void> {
  const { port, dataDirectory, fake, open } = parseOptions();
  if (!fake) {
    assertProgramsInstalled();
    console.log('Building the C++ core…');
  }
  const backend = fake ? null : await createBackend(dataDirectory);
  const isInteractive = Boolean(process.stdout.isTTY);
  const server = await createServer(
    createViteConfig({
      port,
      middleware: createPreviewApp(backend),
      shouldOpenBrowser: open && isInteractive,
      shouldReloadOnEdit: isInteractive,
    }),
  );
  await server.listen();
  console.log(`Lullcut preview: http://127.0.0.1:${port}/`);
  if (backend) {
    console.log(`Exports: ${backend.galleryDirectory}`);
  }
}

startPreview().catch((error: Error) => program.error(error.message));
