import { clamp } from '../utils/clamp';
import { computeCrop, type Aspect, type Crop, type Size } from './crop';
import type { SourceProperties } from './project';

export const AUDIO_BITRATE = 128_000;
/** The MP4 headers, which matter only in an export of under a second. */
const CONTAINER_BYTES = 4096;
const EFFICIENT_CODECS = ['hevc', 'vp9', 'av1'];
/** H.264 needs this much more bitrate to match an efficient codec. */
const EFFICIENT_CODEC_FACTOR = 1.5;
const MIN_BITS_PER_PIXEL = 0.06;
const MAX_BITS_PER_PIXEL = 0.2;
/** Bitrate far above the source's adds size and restores no detail. */
const MAX_BITRATE_INCREASE = 2;
const FREE_SPACE_FACTOR = 1.2;

export interface RenderPlan {
  crop: Crop;
  videoBitrate: number;
  estimatedBytes: number;
  requiredFreeBytes: number;
}

export function computeVideoBitrate(
  source: SourceProperties,
  output: Size,
): number {
  const outputPixels = output.width * output.height;
  const pixelRatio = outputPixels / (source.width * source.height);
  const codecFactor = EFFICIENT_CODECS.includes(source.videoCodec)
    ? EFFICIENT_CODEC_FACTOR
    : 1;
  const scaledBitrate = source.videoBitrate * pixelRatio * codecFactor;

  const pixelsPerSecond = outputPixels * source.fps;
  const minBitrate = Math.min(
    MIN_BITS_PER_PIXEL * pixelsPerSecond,
    MAX_BITRATE_INCREASE * scaledBitrate,
  );
  const maxBitrate = MAX_BITS_PER_PIXEL * pixelsPerSecond;
  return Math.max(1, Math.round(clamp(scaledBitrate, minBitrate, maxBitrate)));
}

export function createRenderPlan(
  source: SourceProperties,
  aspect: Aspect,
  keptMs: number,
): RenderPlan {
  const crop = computeCrop(source, aspect);
  const videoBitrate = computeVideoBitrate(source, crop);
  const totalBitrate = videoBitrate + (source.hasAudio ? AUDIO_BITRATE : 0);
  const estimatedBytes =
    CONTAINER_BYTES + Math.ceil((totalBitrate / 8) * (keptMs / 1000));
  const requiredFreeBytes = Math.ceil(FREE_SPACE_FACTOR * estimatedBytes);
  return { crop, videoBitrate, estimatedBytes, requiredFreeBytes };
}
