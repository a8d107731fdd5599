import type { Track } from './readSourceHeader';

const MIN_HIGH_DEFINITION_HEIGHT = 720;

// The conversions are look-up tables, because common ffmpeg builds lack zscale.
// In each expression, ld(0) is the input value, and 1 is SDR white (203 nits).

/** The display light of an HDR signal, from ITU-R BT.2100. */
const HDR_LIGHT_BY_TRANSFER: Record<string, string | undefined> = {
  smpte2084:
    'st(0,pow(ld(0),1/78.84375));10000/203*pow(max(ld(0)-0.8359375,0)/(18.8515625-18.6875*ld(0)),1/0.1593017578)',
  'arib-std-b67':
    '1000/203*pow(if(lt(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12),1.2)',
};

/** Linear up to half of SDR white, then approaching 1 with a continuous slope. */
const TONE_CURVE = 'if(lt(ld(0),0.5),ld(0),1-0.25/ld(0))';

const SDR_GAMMA = 2.4;

/** Matrices from linear RGB in these primaries to linear Rec. 709. */
const MIXERS_BY_PRIMARIES: Record<string, string | undefined> = {
  bt2020:
    'rr=1.6605:rg=-0.5876:rb=-0.0728:gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1187',
  smpte432:
    'rr=1.2249:rg=-0.2249:gr=-0.0421:gg=1.0421:br=-0.0196:bg=-0.0786:bb=1.0983',
};

function createLookupFilter(expression: string): string {
  const table = `'st(0,val/maxval);maxval*(${expression})'`;
  return `lutrgb=r=${table}:g=${table}:b=${table}`;
}

function getInputMatrix(video: Track, isHdr: boolean): string {
  if (video.color_space) {
    return 'auto';
  }
  if (isHdr) {
    return 'bt2020';
  }
  // Players read untagged HD as Rec. 709. ffmpeg would assume BT.601.
  return (video.height ?? 0) >= MIN_HIGH_DEFINITION_HEIGHT ? 'bt709' : 'bt601';
}

/** Returns filters from the source's colours to limited-range SDR Rec. 709. */
export function getColorFilters(video: Track): string[] {
  const hdrLight = HDR_LIGHT_BY_TRANSFER[video.color_transfer ?? ''];
  const primaries = video.color_primaries ?? (hdrLight ? 'bt2020' : 'bt709');
  const mixer = MIXERS_BY_PRIMARIES[primaries];
  const input = `flags=bicubic+accurate_rnd:in_color_matrix=${getInputMatrix(video, Boolean(hdrLight))}`;
  const output = 'out_color_matrix=bt709:out_range=tv';
  if (!hdrLight && !mixer) {
    return [`scale=${input}:${output}`];
  }

  return [
    `scale=${input}`,
    'format=rgb48le',
    createLookupFilter(
      hdrLight
        ? `st(0,(${hdrLight}));${TONE_CURVE}`
        : `pow(ld(0),${SDR_GAMMA})`,
    ),
    ...(mixer ? [`colorchannelmixer=${mixer}`] : []),
    createLookupFilter(`pow(ld(0),1/${SDR_GAMMA})`),
    `scale=${output}`,
  ];
}
