import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './support/fixtures';
import { listFiles } from './support/media';
import { generatePausedRecording } from './support/recordings';

const PHONE_SOURCE_DIRECTORY = path.join(__dirname, '../src');
const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|uploadFiles|downloadFile)\b/;

test('check 9: import, analysis and export need no network', async ({
  app,
  context,
  preview,
  galleryDirectory,
}) => {
  // The preview's own origin stands in for the phone's codecs and files.
  const { origin } = new URL(preview.url);
  const externalUrls: string[] = [];
  await context.route(
    url => url.origin !== origin,
    route => {
      externalUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );

  await app.open();
  await app.pickFile(generatePausedRecording());
  await app.removeSilence();
  await app.startExport();
  await app.waitForSavedExport();

  expect(listFiles(galleryDirectory)).toHaveLength(1);
  expect(externalUrls).toEqual([]);
});

test('check 9: the phone code uses no network API', () => {
  const sourcePaths = readdirSync(PHONE_SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => /\.tsx?$/.test(name) && !name.includes('__tests__'))
    .map(name => path.join(PHONE_SOURCE_DIRECTORY, name));

  expect(sourcePaths).not.toEqual([]);
  expect(
    sourcePaths.filter(sourcePath =>
      NETWORK_API_PATTERN.test(readFileSync(sourcePath, 'utf8')),
    ),
  ).toEqual([]);
});
