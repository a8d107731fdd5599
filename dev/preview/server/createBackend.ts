import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { FileSystem } from '../../../src/modules/FileSystem';
import type { SilenceEngine } from '../../../src/modules/SilenceEngine';
import { buildHostExecutable } from '../../engine/buildHostExecutable';
import { FfmpegSilenceEngine } from '../../engine/FfmpegSilenceEngine';
import { NodeFileSystem } from '../../engine/NodeFileSystem';

/** What the browser stand-ins call. All directories are in `rootDirectory`. */
export interface Backend {
  rootDirectory: string;
  temporaryDirectory: string;
  galleryDirectory: string;
  engine: SilenceEngine;
  fileSystem: FileSystem;
}

export async function createBackend(rootDirectory: string): Promise<Backend> {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  const galleryDirectory = path.join(rootDirectory, 'Movies', 'Lullcut');
  await mkdir(temporaryDirectory, { recursive: true });
  return {
    rootDirectory,
    temporaryDirectory,
    galleryDirectory,
    engine: new FfmpegSilenceEngine({
      hostExecutablePath: await buildHostExecutable(),
      temporaryDirectory,
      galleryDirectory,
    }),
    fileSystem: new NodeFileSystem(rootDirectory),
  };
}
