import { AUDIO_BITRATE } from '../../src/domain/renderPlan';
import type { RenderRequest } from '../../src/modules/SilenceEngine';

const KEYFRAME_INTERVAL_SECONDS = 2;
/** Visually lossless, so that the bitrate limits all but trivial pictures. */
const CONSTANT_RATE_FACTOR = 14;
/** x264 counts in whole kilobits. */
const MIN_BITRATE = 1000;
const MAX_RATE_BUFFER_SECONDS = 4;
/** The video can exceed its bitrate by one buffer, so this bounds the size. */
const MAX_RATE_BUFFER_FRACTION = 0.12;

/** The encoder reads IVF on descriptor 3, and Float32 PCM on descriptor 4. */
export function getEncoderArguments(
  { fps, videoBitrate, outputPath }: RenderRequest,
  keptMs: number,
  hasAudio: boolean,
): string[] {
  const keptSeconds = keptMs / 1000;
  // A mostly static recording has a low mean bitrate, and draws on the buffer
  // for each burst of frames. An average-bitrate target gives them too few bits.
  const bufferBits =
    (videoBitrate + (hasAudio ? AUDIO_BITRATE : 0)) *
    Math.min(MAX_RATE_BUFFER_SECONDS, keptSeconds * MAX_RATE_BUFFER_FRACTION);
  // Only the last frame's duration reaches the MP4 file. Without B-frames, it
  // is also the last packet.
  const extendLastFrame = `setts=duration=${keptSeconds}/TB-PTS`;

  // prettier-ignore
  const audioArguments = [
    '-f', 'f32le', '-ar', '48000', '-ac', '2', '-i', 'pipe:4',
    '-c:a', 'aac', '-b:a', `${AUDIO_BITRATE}`,
  ];
  // prettier-ignore
  return [
    '-v', 'error', '-nostdin', '-xerror', '-y',
    '-progress', 'pipe:1', '-stats_period', '0.1',
    '-f', 'ivf', '-i', 'pipe:3',
    ...(hasAudio ? audioArguments : []),
    '-vf', 'setsar=1,setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709',
    '-fps_mode', 'passthrough', '-enc_time_base:v', '1:90000',
    '-c:v', 'libx264', '-preset', 'veryfast', '-bf', '0',
    '-x264-params', `fps=${fps}`,
    '-g', `${Math.ceil(fps * KEYFRAME_INTERVAL_SECONDS)}`,
    '-crf', `${CONSTANT_RATE_FACTOR}`,
    '-maxrate', `${Math.max(videoBitrate, MIN_BITRATE)}`,
    '-bufsize', `${Math.ceil(Math.max(bufferBits, MIN_BITRATE))}`,
    '-bsf:v', extendLastFrame,
    '-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`,
  ];
}
