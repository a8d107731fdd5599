import type { Size } from '../../src/domain/crop';
import type { RenderRequest } from '../../src/modules/SilenceEngine';
import { getColorFilters } from './getColorFilters';
import type { Track } from './readSourceHeader';

/** Applies the pixel aspect ratio, then the rotation. */
export function getDisplaySize(video: Track): Size {
  const [numerator, denominator] = (video.sample_aspect_ratio ?? '1:1')
    .split(':')
    .map(Number);
  const width = Math.round((video.width ?? 0) * (numerator / denominator || 1));
  const height = video.height ?? 0;
  const isSideways = video.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(Math.round(rotation)) % 180 === 90,
  );
  return isSideways ? { width: height, height: width } : { width, height };
}

/** Returns filters from upright frames to cropped 8-bit SDR Rec. 709. */
export function getVideoFilters(
  video: Track,
  { x, y, width, height }: RenderRequest['crop'],
): string[] {
  const displaySize = getDisplaySize(video);
  return [
    `scale=${displaySize.width}:${displaySize.height}`,
    `crop=${width}:${height}:${x}:${y}:exact=1`,
    ...getColorFilters(video),
    'format=yuv420p',
  ];
}
