import { fromByteArray } from 'base64-js';
import type { FileEntry, FileSystem } from '../../src/modules/FileSystem';

export class MemoryFileSystem implements FileSystem {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  /** Contents by absolute path. Directories are implicit. */
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 64e9;

  getFileUri(path: string): string {
    return `file://${path}`;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, bytes]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: bytes.length,
      }));
  }

  async readFileAsBase64(path: string): Promise<string> {
    return fromByteArray(this.getBytes(path));
  }

  async createDirectory(): Promise<void> {}

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} exists`);
    }
    this.files.set(destinationPath, this.getBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  }
}
