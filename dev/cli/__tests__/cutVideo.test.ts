import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expectKeptDuration } from '../../engine/__tests__/support/cutRecording';
import {
  createFile,
  generateRecording,
} from '../../engine/__tests__/support/generateMedia';
import { createTemporaryDirectory } from '../../engine/__tests__/support/temporaryFiles';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

/** Runs the npm script from the directory of `sourcePath`, by relative path. */
function runScript(sourcePath: string, options: string[] = []) {
  const temporaryDirectory = createTemporaryDirectory();
  const { status, stdout } = spawnSync(
    'npm',
    // prettier-ignore
    [
      '--prefix', REPOSITORY_DIRECTORY, 'run', '-s', 'cut-video', '--',
      path.basename(sourcePath), ...options,
    ],
    {
      cwd: path.dirname(sourcePath),
      env: { ...process.env, TMPDIR: temporaryDirectory },
      encoding: 'utf8',
    },
  );
  return { status, json: JSON.parse(stdout), temporaryDirectory };
}

describe('with --output and --threshold-db', () => {
  let sourcePath: string;
  let sourceBytes: Buffer;
  let run;

  beforeAll(() => {
    sourcePath = generateRecording();
    sourceBytes = readFileSync(sourcePath);
    run = runScript(sourcePath, [
      '--output',
      'cut.mp4',
      '--threshold-db',
      '-30',
    ]);
  });

  test('prints the report and nothing else', () => {
    const anyNumber = expect.any(Number);

    expect(run.status).toBe(0);
    expect(run.json).toEqual({
      durationMs: 7500,
      calibration: {
        noiseFloorDb: -100,
        actionLevelDb: expect.closeTo(-13.5, 0),
        suggestedDb: -60,
      },
      thresholdDb: -30,
      segments: expect.arrayContaining([
        { startMs: 150, endMs: 850, keep: false },
      ]),
      keptMs: 3300,
      estimatedBytes: anyNumber,
      timingsMs: { analysis: anyNumber, render: anyNumber },
    });
  });

  test("writes the export relative to the caller's directory", () => {
    const outputPath = path.join(path.dirname(sourcePath), 'cut.mp4');

    expectKeptDuration({ outputPath, keptMs: 3300 });
  });

  test('does not modify the source', () => {
    expect(readFileSync(sourcePath).equals(sourceBytes)).toBe(true);
  });

  test('deletes its temporary storage', () => {
    expect(readdirSync(run.temporaryDirectory)).not.toContainEqual(
      expect.stringMatching(/^lullcut/),
    );
  });
});

test('applies the suggested threshold without --threshold-db', () => {
  const { json } = runScript(generateRecording());

  expect(json.thresholdDb).toBe(json.calibration.suggestedDb);
});

test('prints only the error code of a refusal, and exits with 1', () => {
  const { status, json } = runScript(createFile('a.mp4', 'Not a video'));

  expect(status).toBe(1);
  expect(json).toEqual({ errorCode: 'UNSUPPORTED_SOURCE' });
});

test('leaves an existing output unchanged if the run fails', () => {
  const outputPath = createFile('cut.mp4', 'Earlier export');

  runScript(createFile('a.mp4', ''), ['--output', outputPath]);

  expect(readFileSync(outputPath, 'utf8')).toBe('Earlier export');
});
