import type { RenderRequest } from '../../src/modules/SilenceEngine';
import type { Track } from './readSourceHeader';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const WIDE_GAMUT_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
const HDR_REFERENCE_WHITE_NITS = 203;
const MIN_HIGH_DEFINITION_HEIGHT = 720;

interface Size {
  width: number;
  height: number;
}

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

function getColorFilters(video: Track): string[] {
  const { color_primaries: primaries, color_transfer: transfer = '' } = video;
  const convertToRec709 = 'zscale=p=bt709:t=bt709:m=bt709:r=limited';
  // zscale fails on a frame that lacks one of its three colour tags.
  if (HDR_TRANSFERS.includes(transfer)) {
    return [
      `setparams=color_trc=${transfer}:color_primaries=${primaries ?? 'bt2020'}:colorspace=${video.color_space ?? 'bt2020nc'}`,
      `zscale=t=linear:npl=${HDR_REFERENCE_WHITE_NITS}`,
      'format=gbrpf32le',
      'zscale=p=bt709',
      'tonemap=mobius:desat=0',
      convertToRec709,
    ];
  }
  if (WIDE_GAMUT_PRIMARIES.includes(primaries ?? '')) {
    return [
      `setparams=color_trc=bt709:color_primaries=${primaries}:colorspace=${video.color_space ?? 'bt709'}`,
      convertToRec709,
    ];
  }
  // Players read untagged HD as Rec. 709. ffmpeg would assume BT.601.
  const isUntaggedHd =
    !video.color_space && (video.height ?? 0) >= MIN_HIGH_DEFINITION_HEIGHT;
  const inputMatrix = isUntaggedHd ? 'bt709' : 'auto';
  return [
    `scale=in_color_matrix=${inputMatrix}:out_color_matrix=bt709:out_range=tv`,
  ];
}
