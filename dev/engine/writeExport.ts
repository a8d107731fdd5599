import fs from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { computeStats } from '../../src/domain/segments';
import type {
  RenderRequest,
  RenderResult,
} from '../../src/modules/SilenceEngine';
import {
  getDecodedOriginUs,
  startAudioDecoders,
  startVideoDecoder,
} from './decoders';
import { getEncoderArguments } from './getEncoderArguments';
import type { ProcessGroup } from './ProcessGroup';
import type { SourceHeader } from './readSourceHeader';
import { getVideoFilters } from './videoFilters';

/** Covers the look-ahead of the core's resampler. */
const DECODE_MARGIN_MS = 200;

/**
 * Runs two pipelines into one encoder:
 *
 *     video decoder  | core: select and retime frames | encoder
 *     audio decoders | core: mix, splice and fade     |
 */
export async function writeExport(
  processes: ProcessGroup,
  source: SourceHeader,
  request: RenderRequest,
  reportProgress: (progress: number) => void,
): Promise<RenderResult> {
  const { segments, crop, fps, fadeMs, outputPath } = request;
  const { keptMs } = computeStats(segments);
  const segmentParameters = [
    segments.length,
    ...segments.flatMap(({ startMs, endMs, keep }) => [startMs, endMs, +keep]),
  ];
  const originUs = getDecodedOriginUs(source);
  const trackCount = source.audioTracks.length;

  const encoder = processes.startProcess(
    'ffmpeg',
    getEncoderArguments(request, keptMs, trackCount > 0),
    { inputPipeCount: trackCount > 0 ? 2 : 1 },
  );
  const [videoPipe, audioPipe] = encoder.inputPipes;

  const selector = processes.startHost(
    'retime-video',
    [originUs, fps, crop.width, crop.height, ...segmentParameters],
    { inputPipeCount: 1, outputPipe: videoPipe },
  );
  const filters = getVideoFilters(source.video, crop);
  startVideoDecoder(processes, source, filters, selector.inputPipes[0]);

  if (trackCount > 0) {
    const splicer = processes.startHost(
      'splice-audio',
      [trackCount, originUs, fadeMs, ...segmentParameters],
      { inputPipeCount: trackCount, outputPipe: audioPipe },
    );
    const lastKeptSegment = segments.findLast(segment => segment.keep);
    const decodeEndMs = (lastKeptSegment?.endMs ?? 0) + DECODE_MARGIN_MS;
    const interval = { decodeStartMs: 0, decodeEndMs };
    startAudioDecoders(processes, source, interval, splicer.inputPipes);
  }

  createInterface(encoder.output).on('line', line => {
    const encodedUs = /^out_time_us=(\d+)$/.exec(line)?.[1];
    if (encodedUs) {
      reportProgress(Math.min(1, Number(encodedUs) / 1000 / keptMs));
    }
  });
  await processes.waitForExit();

  const { size } = await fs.stat(outputPath);
  return { width: crop.width, height: crop.height, sizeBytes: size };
}
