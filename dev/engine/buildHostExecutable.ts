import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../build/host');

/**
 * Builds the C++ core and its host executable incrementally, and resolves with
 * the executable's path. Concurrent callers, in any process, wait on a file lock.
 */
export async function buildHostExecutable(): Promise<string> {
  await promisify(execFile)('cmake', [
    `-DBUILD_DIRECTORY=${BUILD_DIRECTORY}`,
    '-P',
    path.join(__dirname, 'host/build.cmake'),
  ]);
  return path.join(BUILD_DIRECTORY, 'lullcut-host');
}
