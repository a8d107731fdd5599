import type { RenderRequest } from '../../src/modules/SilenceEngine';

const MAX_RATE_BUFFER_MS = 2000;

/** A stream can exceed its bitrate by one buffer, so this bounds the size. */
const MAX_RATE_BUFFER_FRACTION = 0.15;

const KEYFRAME_INTERVAL_SECONDS = 2;

/** The encoder reads IVF on descriptor 3, and Float32 PCM on descriptor 4. */
export function getEncoderArguments(
  { fps, videoBitrate, outputPath }: RenderRequest,
  keptMs: number,
  hasAudio: boolean,
): string[] {
  const bufferMs = Math.min(
    MAX_RATE_BUFFER_MS,
    keptMs * MAX_RATE_BUFFER_FRACTION,
  );
  // Only the last frame's duration reaches the MP4 file. Without B-frames, it
  // is also the last packet.
  const extendLastFrame = `setts=duration=${keptMs / 1000}/TB-PTS`;

  // prettier-ignore
  const audioArguments = [
    '-f', 'f32le', '-ar', '48000', '-ac', '2', '-i', 'pipe:4',
    '-c:a', 'aac', '-b:a', '128k',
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
    '-b:v', `${videoBitrate}`, '-maxrate', `${videoBitrate}`,
    '-bufsize', `${Math.ceil((videoBitrate * bufferMs) / 1000)}`,
    '-bsf:v', extendLastFrame,
    '-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`,
  ];
}
