import './jestHooks';

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

export * from '../../dev/engine/__tests__/support/decodeMedia';
export * from '../../dev/engine/__tests__/support/generateMedia';

/** Returns the paths in `directory`, which need not exist. */
export function listFiles(directory: string): string[] {
  return existsSync(directory)
    ? readdirSync(directory).map(name => path.join(directory, name))
    : [];
}

export function getOnlyFile(directory: string): string {
  const filePaths = listFiles(directory);
  expect(filePaths).toHaveLength(1);
  return filePaths[0];
}
