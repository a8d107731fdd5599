import { getErrorCode } from '../../src/domain/errors';
import { findMissingPrograms } from '../engine/findMissingPrograms';
import { parseArguments } from './parseArguments';
import { runCutVideo } from './runCutVideo';

/** Prints one JSON object on standard output, and any details on standard error. */
async function main(): Promise<void> {
  const abortController = new AbortController();
  process.on('SIGINT', () => abortController.abort());
  process.on('SIGTERM', () => abortController.abort());

  try {
    // npm runs scripts in the repository's root; INIT_CWD is the caller's directory.
    const baseDirectory = process.env.INIT_CWD ?? process.cwd();
    const options = parseArguments(process.argv.slice(2), baseDirectory);
    const missingPrograms = findMissingPrograms();
    if (missingPrograms.length > 0) {
      throw new Error(`Not found on PATH: ${missingPrograms.join(', ')}`);
    }
    const report = await runCutVideo(options, abortController.signal);
    console.log(JSON.stringify(report));
  } catch (error) {
    // Ctrl+C also stops ffmpeg, which the engine reports as a failure.
    const { aborted } = abortController.signal;
    const errorCode = aborted ? 'CANCELLED' : getErrorCode(error);
    console.error(String(error));
    console.log(JSON.stringify({ errorCode }));
    process.exitCode = 1;
  }
}

main();
