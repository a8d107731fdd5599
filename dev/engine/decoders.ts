import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';

import type { ProcessGroup } from './ProcessGroup';
import { getInputArguments, type SourceHeader } from './readSourceHeader';

/** NUT cannot store the negative timestamps of codec priming. */
const TIMESTAMP_OFFSET_US = 60_000_000;

/** Tolerates isolated corrupt packets, but not a corrupt part of the file. */
const MAX_CORRUPT_PACKET_COUNT = 50;
/** The wording differs between versions, and 7.1 ignores `-max_error_rate`. */
const CORRUPT_PACKET_PATTERN =
  /Error while decoding|Error submitting packet to decoder|Decoding error/;

export interface DecodeInterval {
  decodeStartMs: number;
  decodeEndMs: number;
}

/** Returns the timestamp that the decoders give the container's time zero. */
export function getDecodedOriginUs(source: SourceHeader): number {
  return source.originUs + TIMESTAMP_OFFSET_US;
}

/**
 * Decodes track N to `outputPipes[N]`, at its own rate and channel count. The
 * samples are 16-bit, like MediaCodec's, which halves the bytes to pipe.
 */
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
    startDecoder(processes, outputPipes[trackIndex], [
      ...seekArguments, ...getInputArguments(source.path),
      '-map', `0:${track.index}`,
      '-af', `atrim=end=${endUs}us`,
      '-c:a', 'pcm_s16le',
    ]);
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
  startDecoder(processes, outputPipe, [
    ...getInputArguments(source.path),
    '-map', `0:${source.video.index}`,
    '-vf', filters.join(','),
    '-fps_mode', 'passthrough', '-enc_time_base', '1:1000000',
    '-c:v', 'rawvideo',
  ]);
}

function startDecoder(
  processes: ProcessGroup,
  outputPipe: Writable,
  streamArguments: string[],
): void {
  // prettier-ignore
  const { errorOutput } = processes.startProcess('ffmpeg', [
    '-v', 'repeat+error', '-nostdin', '-copyts',
    ...streamArguments,
    '-map_metadata', '-1', '-map_chapters', '-1',
    '-output_ts_offset', `${TIMESTAMP_OFFSET_US}us`,
    '-avoid_negative_ts', 'disabled',
    '-write_index', '0', '-flush_packets', '0', '-f', 'nut', 'pipe:1',
  ], { outputPipe });

  let corruptPacketCount = 0;
  createInterface(errorOutput).on('line', line => {
    corruptPacketCount += CORRUPT_PACKET_PATTERN.test(line) ? 1 : 0;
    if (corruptPacketCount > MAX_CORRUPT_PACKET_COUNT) {
      processes.killProcesses(
        `More than ${MAX_CORRUPT_PACKET_COUNT} packets are corrupt`,
      );
    }
  });
}
