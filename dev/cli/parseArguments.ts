import { statSync } from 'node:fs';
import path from 'node:path';

import { Command } from 'commander';
import { z } from 'zod';

import { aspectSchema, ASPECTS } from '../../src/domain/crop';
import { AppError } from '../../src/domain/errors';
import { editSettingsSchema } from '../../src/domain/settings';
import type { CutVideoOptions } from './runCutVideo';

const optionsSchema = editSettingsSchema
  .omit({ forcedKeepRanges: true })
  .partial()
  .extend({ output: z.string().optional(), aspect: aspectSchema });

/** Unlike `Number`, reads a blank value as NaN. */
function parseNumber(value: string): number {
  return value.trim() === '' ? NaN : Number(value);
}

function createCommand(): Command {
  return (
    new Command('cut-video')
      .description('Removes the silence from a video, and prints a JSON report')
      .argument('<source>', 'the recording')
      .option('--output <file>', 'the export; omit it to stop after analysis')
      .option('--aspect <aspect>', ASPECTS.join(' or '), ASPECTS[0])
      .option('--threshold-db <dB>', 'omit it to calibrate', parseNumber)
      .option('--min-silence-ms <ms>', 'the shortest silence', parseNumber)
      .option('--padding-ms <ms>', 'kept at each end of a cut', parseNumber)
      .option('--fade-ms <ms>', 'the fade on each side of a cut', parseNumber)
      // Accepts a source with a leading dash. A mistyped option is still
      // refused, as an excess argument.
      .allowUnknownOption()
      .configureOutput({ outputError: () => {} })
      .exitOverride(error => {
        if (error.exitCode !== 0) {
          throw new AppError('INVALID_ARGUMENT', error.message);
        }
      })
  );
}

/** Compares inodes, so that a link to the source is refused too. */
function validateOutputPath(outputPath: string, sourcePath: string): void {
  const output = statSync(outputPath, { throwIfNoEntry: false });
  const source = statSync(sourcePath, { throwIfNoEntry: false });
  if (output?.isDirectory()) {
    throw new AppError('INVALID_ARGUMENT', '--output is a directory');
  }
  if (output && output.dev === source?.dev && output.ino === source.ino) {
    throw new AppError('INVALID_ARGUMENT', '--output is the source');
  }
}

/** Resolves relative paths against `baseDirectory`. */
export function parseArguments(
  userArguments: string[],
  baseDirectory: string,
): CutVideoOptions {
  const command = createCommand().parse(userArguments, { from: 'user' });
  const result = optionsSchema.safeParse(command.opts());
  if (!result.success) {
    throw new AppError('INVALID_ARGUMENT', z.prettifyError(result.error));
  }

  const { output, aspect, ...settings } = result.data;
  const sourcePath = path.resolve(baseDirectory, command.args[0]);
  if (output === undefined) {
    return { sourcePath, aspect, settings };
  }
  const outputPath = path.resolve(baseDirectory, output);
  validateOutputPath(outputPath, sourcePath);
  return { sourcePath, outputPath, aspect, settings };
}
