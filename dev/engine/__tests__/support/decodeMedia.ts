import { execFileSync } from 'node:child_process';

import { TIMECODE_BIT_COUNT } from './generateMedia';

export const SAMPLES_PER_MS = 48;
const ONSET_AMPLITUDE = 0.05;
const MIN_PAUSE_MS = 100;

function runProgram(program: string, filePath: string, options: string) {
  return execFileSync(
    program,
    ['-v', 'error', '-i', filePath, ...options.split(' ')],
    { maxBuffer: Infinity },
  );
}

export function probeFile(filePath: string) {
  const options = '-of json -show_format -show_streams';
  const { format, streams } = JSON.parse(
    runProgram('ffprobe', filePath, options).toString(),
  );
  return {
    format,
    streams,
    video: streams.find(stream => stream.codec_type === 'video'),
    audio: streams.find(stream => stream.codec_type === 'audio'),
  };
}

export function readFrameTimestampsMs(filePath: string) {
  const options = '-of json -select_streams v -show_entries packet=pts_time';
  const { packets } = JSON.parse(
    runProgram('ffprobe', filePath, options).toString(),
  );
  return packets.map(packet => packet.pts_time * 1000);
}

/** Returns each frame's output time, and the source time that it shows. */
export function decodeTimecodes(filePath: string) {
  const pixels = runProgram(
    'ffmpeg',
    filePath,
    `-vf scale=${TIMECODE_BIT_COUNT}:1:flags=area -fps_mode passthrough -enc_time_base 1:90000 -pix_fmt gray -f rawvideo -`,
  );
  return readFrameTimestampsMs(filePath).map((outputMs, frameIndex) => {
    const offset = frameIndex * TIMECODE_BIT_COUNT;
    const sourceMs = pixels
      .subarray(offset, offset + TIMECODE_BIT_COUNT)
      .reduce((sum, luma, bit) => sum + (luma > 127 ? 2 ** bit : 0), 0);
    return { outputMs, sourceMs };
  });
}

/** Returns the first frame's `[red, green, blue]` at a pixel, using its tags. */
export function decodePixel(filePath: string, x: number, y: number) {
  const filters = `scale=flags=accurate_rnd+full_chroma_int,format=rgb24,crop=1:1:${x}:${y}`;
  const options = `-vf ${filters} -frames:v 1 -f rawvideo -`;
  return [...runProgram('ffmpeg', filePath, options)];
}

export function decodeLeftChannel(filePath: string) {
  const bytes = runProgram('ffmpeg', filePath, '-af pan=1c|c0=c0 -f f32le -');
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Returns the times at which sound follows a pause. */
export function findOnsetsMs(samples: Float32Array) {
  const onsetsMs: number[] = [];
  let previousSoundMs = -Infinity;
  samples.forEach((sample, index) => {
    if (sample > ONSET_AMPLITUDE || sample < -ONSET_AMPLITUDE) {
      const timeMs = index / SAMPLES_PER_MS;
      if (timeMs - previousSoundMs > MIN_PAUSE_MS) {
        onsetsMs.push(timeMs);
      }
      previousSoundMs = timeMs;
    }
  });
  return onsetsMs;
}

/** Returns the amplitude of a sine with the same RMS as the interval. */
export function measureAmplitude(
  samples: Float32Array,
  startMs: number,
  endMs: number,
) {
  const interval = samples.subarray(
    startMs * SAMPLES_PER_MS,
    endMs * SAMPLES_PER_MS,
  );
  const energy = interval.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt((2 * energy) / interval.length);
}
