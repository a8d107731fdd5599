import type { Writable } from 'node:stream';

import type { ProcessGroup } from './ProcessGroup';
import { getInputArguments, type SourceHeader } from './readSourceHeader';

/** NUT cannot store the negative timestamps of codec priming. */
const TIMESTAMP_OFFSET_US = 60_000_000;

/** Tolerates isolated corrupt packets, but not a corrupt part of the file. */
const MAX_DECODE_ERROR_RATE = 0.05;

// prettier-ignore
const DECODER_ARGUMENTS = [
  '-v', 'error', '-nostdin', '-copyts',
  '-max_error_rate', `${MAX_DECODE_ERROR_RATE}`,
];

// prettier-ignore
const NUT_OUTPUT_ARGUMENTS = [
  '-map_metadata', '-1', '-map_chapters', '-1',
  '-output_ts_offset', `${TIMESTAMP_OFFSET_US}us`,
  '-avoid_negative_ts', 'disabled',
  '-write_index', '0', '-flush_packets', '0',
  '-f', 'nut', 'pipe:1',
];

export interface DecodeInterval {
  decodeStartMs: number;
  decodeEndMs: number;
}

/** Returns the timestamp that the decoders give the container's time zero. */
export function getDecodedOriginUs(source: SourceHeader): number {
  return source.originUs + TIMESTAMP_OFFSET_US;
}

/** Decodes track N to `outputPipes[N]`, at its own rate and channel count. */
export function startAudioDecoders(
  processes: ProcessGroup,
  source: SourceHeader,
  { decodeStartMs, decodeEndMs }: DecodeInterval,
  outputPipes: Writable[],
): void {
  const startUs = source.originUs + decodeStartMs * 1000;
  const endUs = source.originUs + decodeEndMs * 1000;
  // ffmpeg seeks to a video keyframe, so it cannot reach audio before the first.
  const isSeekable =
    decodeStartMs > 0 && startUs >= Number(source.video.start_time) * 1e6;
  const seekArguments = isSeekable
    ? ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', `${startUs}us`]
    : [];

  source.audioTracks.forEach((track, trackIndex) => {
    // prettier-ignore
    processes.startProcess('ffmpeg', [
      ...DECODER_ARGUMENTS, ...seekArguments, ...getInputArguments(source.path),
      '-map', `0:${track.index}`,
      '-af', `atrim=end=${endUs}us`,
      '-c:a', 'pcm_f32le',
      ...NUT_OUTPUT_ARGUMENTS,
    ], { outputPipe: outputPipes[trackIndex] });
  });
}

/** Decodes every frame, upright, through `filters`. */
export function startVideoDecoder(
  processes: ProcessGroup,
  source: SourceHeader,
  filters: string[],
  outputPipe: Writable,
): void {
  // prettier-ignore
  processes.startProcess('ffmpeg', [
    ...DECODER_ARGUMENTS, ...getInputArguments(source.path),
    '-map', `0:${source.video.index}`,
    '-vf', filters.join(','),
    '-fps_mode', 'passthrough', '-enc_time_base', '1:1000000',
    '-c:v', 'rawvideo',
    ...NUT_OUTPUT_ARGUMENTS,
  ], { outputPipe });
}
