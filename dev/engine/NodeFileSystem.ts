import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileEntry, FileSystem } from '../../src/modules/FileSystem';

/** Keeps the app's directories under `rootDirectory`, which must exist. */
export class NodeFileSystem implements FileSystem {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.dataDirectory = path.resolve(rootDirectory, 'data');
    this.cacheDirectory = path.resolve(rootDirectory, 'cache');
  }

  getFileUri(filePath: string): string {
    return pathToFileURL(filePath).href;
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await fs.statfs(this.rootDirectory);
    return bavail * bsize;
  }

  async hasFile(filePath: string): Promise<boolean> {
    return existsSync(filePath);
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    if (!existsSync(directory)) {
      return [];
    }
    const entries = await fs.readdir(directory, { withFileTypes: true });
    return Promise.all(
      entries
        .filter(entry => entry.isFile())
        .map(async ({ name }) => ({
          name,
          sizeBytes: (await fs.stat(path.join(directory, name))).size,
        })),
    );
  }

  readFileAsBase64(filePath: string): Promise<string> {
    return fs.readFile(filePath, 'base64');
  }

  async createDirectory(directory: string): Promise<void> {
    await fs.mkdir(directory, { recursive: true });
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return fs.rename(sourcePath, destinationPath);
  }

  deleteFile(filePath: string): Promise<void> {
    return fs.rm(filePath, { force: true });
  }
}
