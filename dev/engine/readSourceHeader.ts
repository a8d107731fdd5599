import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import { AppError } from '../../src/domain/errors';
import type { ProcessGroup } from './ProcessGroup';

/**
 * Self-contained formats only: a playlist or a concat script would make ffmpeg
 * open other files. The audio formats are listed so that they get `NO_VIDEO`.
 */
const ALLOWED_FORMATS =
  'mov,matroska,mpegts,mpeg,avi,flv,asf,ogg,mp3,wav,flac,aac';

const MP4_SIGNATURE = /^.{4}ftyp/s;
const MATROSKA_SIGNATURE = '\x1a\x45\xdf\xa3';

/** A stream as ffprobe prints it. Times are in seconds. */
export interface Track {
  index: number;
  codec_type?: string;
  codec_name?: string;
  start_time?: string;
  duration?: string;
  /** Present if the container has a sample index. */
  nb_frames?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface FfprobeOutput {
  streams: Track[];
  format: { start_time?: string; duration?: string };
}

export interface SourceHeader {
  path: string;
  /** The media timestamp that a player shows as 0:00. */
  originUs: number;
  declaredDurationMs: number;
  video: Track;
  /** The audio tracks that ffmpeg has a codec for. */
  audioTracks: Track[];
}

export function getInputArguments(sourcePath: string): string[] {
  // prettier-ignore
  return [
    '-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS,
    '-i', `file:${sourcePath}`,
  ];
}

export async function readSourceHeader(
  processes: ProcessGroup,
  sourcePath: string,
): Promise<SourceHeader> {
  const { streams, format } = await runFfprobe(processes, sourcePath);
  const video = streams.find(
    track => track.codec_type === 'video' && !track.disposition.attached_pic,
  );
  const allAudioTracks = streams.filter(track => track.codec_type === 'audio');
  const audioTracks = allAudioTracks.filter(track => track.codec_name);

  if (!video && allAudioTracks.length > 0) {
    throw new AppError('NO_VIDEO', `${sourcePath} has no video track`);
  }
  if (!video?.codec_name || (allAudioTracks[0] && !audioTracks[0])) {
    throw new AppError('UNSUPPORTED_SOURCE', `No decoder for ${sourcePath}`);
  }
  return {
    path: sourcePath,
    // A negative start is codec priming, which players skip.
    originUs: Math.round(Math.max(0, Number(format.start_time ?? 0)) * 1e6),
    declaredDurationMs: Math.round(Number(format.duration ?? 0) * 1000),
    video,
    audioTracks,
  };
}

async function runFfprobe(
  processes: ProcessGroup,
  sourcePath: string,
): Promise<FfprobeOutput> {
  const signature = await text(
    createReadStream(sourcePath, { end: 7, encoding: 'latin1' }),
  );
  if (signature === '') {
    throw new AppError('SOURCE_EMPTY', `${sourcePath} has 0 bytes`);
  }
  // prettier-ignore
  const { output } = processes.startProcess('ffprobe', [
    '-v', 'error', '-of', 'json', '-show_streams', '-show_format',
    ...getInputArguments(sourcePath),
  ]);
  const json = await text(output);
  await processes.waitForExit().catch(error => {
    const isVideoContainer =
      MP4_SIGNATURE.test(signature) || signature.startsWith(MATROSKA_SIGNATURE);
    throw new AppError(
      isVideoContainer ? 'SOURCE_DAMAGED' : 'UNSUPPORTED_SOURCE',
      error.message,
    );
  });
  return JSON.parse(json);
}
