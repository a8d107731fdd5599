import fs from 'node:fs/promises';

import { AppError } from '../../src/domain/errors';
import type { LoudnessRequest } from '../../src/modules/SilenceEngine';
import {
  type DecodeInterval,
  getDecodedOriginUs,
  startAudioDecoders,
} from './decoders';
import type { ProcessGroup } from './ProcessGroup';
import type { SourceHeader } from './readSourceHeader';

interface LoudnessRange extends DecodeInterval {
  startMs: number;
  endMs: number;
  windowCount: number;
}

/** Runs `decoders | core` for each of at most `workerCount` ranges at once. */
export async function writeLoudness(
  processes: ProcessGroup,
  source: SourceHeader,
  { durationMs, outputPath }: LoudnessRequest,
  workerCount: number,
  reportProgress: (progress: number) => void,
): Promise<void> {
  const trackCount = source.audioTracks.length;
  if (trackCount === 0) {
    throw new AppError('NO_AUDIO', `${source.path} has no audio track`);
  }
  const ranges = await processes.queryHost<LoudnessRange[]>(
    'partition-ranges',
    [durationMs, workerCount],
  );
  const totalBytes =
    ranges.reduce((sum, range) => sum + range.windowCount, 0) *
    Float32Array.BYTES_PER_ELEMENT;

  let receivedBytes = 0;
  const chunksByRange = ranges.map(range => {
    const meter = processes.startHost(
      'measure-loudness',
      [trackCount, getDecodedOriginUs(source), range.startMs, range.endMs],
      { inputPipeCount: trackCount },
    );
    startAudioDecoders(processes, source, range, meter.inputPipes);
    const chunks: Buffer[] = [];
    meter.output.on('data', chunk => {
      chunks.push(chunk);
      receivedBytes += chunk.length;
      reportProgress(receivedBytes / totalBytes);
    });
    return chunks;
  });
  await processes.waitForExit();
  await fs.writeFile(outputPath, Buffer.concat(chunksByRange.flat()));
}
