import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'lullcut-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** The directory is deleted after the importing test file has run. */
export function createTemporaryDirectory() {
  return mkdtempSync(rootDirectory + path.sep);
}

export function createTemporaryPath(fileName: string) {
  return path.join(createTemporaryDirectory(), fileName);
}
