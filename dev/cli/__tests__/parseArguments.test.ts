import { symlinkSync } from 'node:fs';

import { createFile } from '../../engine/__tests__/support/generateMedia';
import { createTemporaryPath } from '../../engine/__tests__/support/temporaryFiles';
import { parseArguments } from '../parseArguments';

const INVALID_ARGUMENT = expect.objectContaining({ code: 'INVALID_ARGUMENT' });

function parseLine(line: string) {
  return parseArguments(line.split(' ').filter(Boolean), '/videos');
}

test('defaults to a landscape analysis with no setting changed', () => {
  expect(parseLine('a.mp4')).toStrictEqual({
    sourcePath: '/videos/a.mp4',
    aspect: 'landscape_16_9',
    settings: {},
  });
});

test('parses every option', () => {
  const options = parseLine(
    'a.mp4 --output b.mp4 --aspect vertical_9_16 --threshold-db -35.5 --min-silence-ms 600 --padding-ms 0 --fade-ms 20',
  );

  expect(options).toEqual({
    sourcePath: '/videos/a.mp4',
    outputPath: '/videos/b.mp4',
    aspect: 'vertical_9_16',
    settings: {
      thresholdDb: -35.5,
      minSilenceMs: 600,
      paddingMs: 0,
      fadeMs: 20,
    },
  });
});

test('accepts a source with a leading dash', () => {
  expect(parseLine('-a.mp4 --fade-ms 5').sourcePath).toBe('/videos/-a.mp4');
});

test.each([
  '',
  'a.mp4 b.mp4',
  'a.mp4 --unknown',
  'a.mp4 --output',
  'a.mp4 --aspect square',
  'a.mp4 --threshold-db loud',
  'a.mp4 --threshold-db -61',
  'a.mp4 --min-silence-ms 199',
  'a.mp4 --padding-ms=',
  'a.mp4 --fade-ms 10.5',
  'a.mp4 --output /',
])('refuses "%s"', line => {
  expect(() => parseLine(line)).toThrow(INVALID_ARGUMENT);
});

test('refuses an output that is the source', () => {
  const sourcePath = createFile('a.mp4', 'video');

  expect(() =>
    parseArguments([sourcePath, '--output', sourcePath], '/'),
  ).toThrow(INVALID_ARGUMENT);
});

test('refuses an output that links to the source', () => {
  const sourcePath = createFile('a.mp4', 'video');
  const linkPath = createTemporaryPath('link.mp4');
  symlinkSync(sourcePath, linkPath);

  expect(() => parseArguments([sourcePath, '--output', linkPath], '/')).toThrow(
    INVALID_ARGUMENT,
  );
});
