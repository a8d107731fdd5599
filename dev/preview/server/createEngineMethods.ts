import path from 'node:path';
import { z } from 'zod';
import type { SilenceEngine } from '../../../src/modules/SilenceEngine';
import { defineMethod, type RemoteMethod } from './createMethodRouter';
import type { PathMapper } from './PathMapper';

const fileNameSchema = z
  .string()
  .refine(
    fileName => fileName === path.basename(fileName),
    'fileName must not contain a path separator',
  );

const renderSettingsShape = {
  segments: z.array(
    z.object({ startMs: z.number(), endMs: z.number(), keep: z.boolean() }),
  ),
  fadeMs: z.number(),
  crop: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
  }),
  fps: z.number(),
  videoBitrate: z.number(),
};

export function createEngineMethods(
  engine: SilenceEngine,
  mapper: PathMapper,
): Record<Exclude<keyof SilenceEngine, 'onProgress'>, RemoteMethod> {
  const uriSchema = z.string().transform(uri => mapper.toEngineUri(uri));
  const jobSchema = z.object({
    jobId: z.string(),
    uri: uriSchema,
    outputPath: mapper.pathSchema,
  });

  /** Closing the page stands for killing the app, which ends its jobs. */
  function cancelOnAbort(jobId: string, signal: AbortSignal): void {
    signal.addEventListener('abort', () => engine.cancelJob(jobId));
  }

  return {
    probeVideo: defineMethod(z.tuple([uriSchema]), ([uri]) =>
      engine.probeVideo(uri),
    ),
    extractThumbnail: defineMethod(z.tuple([uriSchema]), async ([uri]) =>
      mapper.toVirtualPath(await engine.extractThumbnail(uri)),
    ),
    measureLoudness: defineMethod(
      z.tuple([jobSchema.extend({ durationMs: z.number() })]),
      ([request], disconnectSignal) => {
        cancelOnAbort(request.jobId, disconnectSignal);
        return engine.measureLoudness(request);
      },
    ),
    renderVideo: defineMethod(
      z.tuple([jobSchema.extend(renderSettingsShape)]),
      ([request], disconnectSignal) => {
        cancelOnAbort(request.jobId, disconnectSignal);
        return engine.renderVideo(request);
      },
    ),
    cancelJob: defineMethod(z.tuple([z.string()]), ([jobId]) =>
      engine.cancelJob(jobId),
    ),
    saveToGallery: defineMethod(
      z.tuple([mapper.pathSchema, fileNameSchema]),
      async ([realPath, fileName]) => {
        const item = await engine.saveToGallery(realPath, fileName);
        return { ...item, uri: mapper.toBrowserUri(item.uri) };
      },
    ),
    isUriReadable: defineMethod(z.tuple([uriSchema]), ([uri]) =>
      engine.isUriReadable(uri),
    ),
    prepareShareUri: defineMethod(z.tuple([uriSchema]), async ([uri]) =>
      mapper.toBrowserUri(await engine.prepareShareUri(uri)),
    ),
    releaseUriAccess: defineMethod(z.tuple([uriSchema]), ([uri]) =>
      engine.releaseUriAccess(uri),
    ),
  };
}
