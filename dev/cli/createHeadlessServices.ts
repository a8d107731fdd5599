import path from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { buildHostExecutable } from '../engine/buildHostExecutable';
import { FfmpegSilenceEngine } from '../engine/FfmpegSilenceEngine';
import { NodeFileSystem } from '../engine/NodeFileSystem';
import { createFakeDependencies } from '../fakes/createFakeDependencies';

/**
 * Launches the app's services with empty storage, the ffmpeg engine, and all
 * files under `rootDirectory`. Each import picks the next of `sourcePaths`.
 */
export async function createHeadlessServices(
  rootDirectory: string,
  sourcePaths: string[],
): Promise<Services> {
  const videos = sourcePaths.map(sourcePath => ({
    kind: 'original' as const,
    fileName: path.basename(sourcePath),
    uri: pathToFileURL(sourcePath).href,
  }));
  return createServices({
    ...createFakeDependencies(),
    engine: new FfmpegSilenceEngine({
      hostExecutablePath: await buildHostExecutable(),
      temporaryDirectory: path.join(rootDirectory, 'temporary'),
      galleryDirectory: path.join(rootDirectory, 'Movies/Lullcut'),
    }),
    fileSystem: new NodeFileSystem(rootDirectory),
    picker: { pickVideo: async () => videos.shift() ?? null },
  });
}
