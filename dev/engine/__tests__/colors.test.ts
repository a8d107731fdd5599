import { renderSource } from './support/createEngine';
import { expectNear } from './support/cutRecording';
import { decodePixel } from './support/decodeMedia';
import { generateRecording } from './support/generateMedia';

/** Each Y:U:V triple below is this Rec. 709 colour, as converted by zimg. */
const ORANGE = [176, 96, 48];

const BT709 = 'colorspace=bt709';
const BT601 = 'colorspace=smpte170m';
const DISPLAY_P3 = 'colorspace=bt709:color_primaries=smpte432';
const BT2020 = 'colorspace=bt2020nc:color_primaries=bt2020';

async function renderColor(yuv: string, tags: string, size = '192x108') {
  const [y, u, v] = yuv.split(':');
  const sourcePath = generateRecording({
    durationSeconds: 0.5,
    video: `color=s=${size}:r=10,format=yuv420p,lutyuv=y=${y}:u=${u}:v=${v}`,
    audioTracks: [],
    options: `-vf setparams=${tags}`,
  });
  // A flat picture's own bitrate would leave visible quantisation errors.
  const outputPath = await renderSource(sourcePath, { videoBitrate: 1e6 });
  return decodePixel(outputPath, 8, 8);
}

test.each([
  ['Rec. 709', '110:99:165', BT709],
  ['BT.601', '114:95:167', BT601],
  ['full-range Rec. 709', '110:95:170', `${BT709}:range=pc`],
  ['full-range BT.601', '114:91:172', `${BT601}:range=pc`],
  ['Display P3', '111:104:158', DISPLAY_P3],
  ['full-range Display P3', '111:100:163', `${DISPLAY_P3}:range=pc`],
])('preserves a colour of a %s source', async (_, yuv, tags) => {
  expectNear(await renderColor(yuv, tags), ORANGE, 5);
});

test.each([
  ['1280x720', 'Rec. 709', '110:99:165'],
  ['640x480', 'BT.601', '114:95:167'],
])('reads an untagged %s source as %s', async (size, _, yuv) => {
  expectNear(await renderColor(yuv, 'colorspace=unknown', size), ORANGE, 5);
});

test.each([
  ['HDR10', '101:113:138', `${BT2020}:color_trc=smpte2084`],
  ['HLG', '103:106:148', `${BT2020}:color_trc=arib-std-b67`],
])('preserves a midtone of an %s source', async (_, yuv, tags) => {
  expectNear(await renderColor(yuv, tags), ORANGE, 8);
});

test('keeps HDR highlights distinct instead of clipping them', async () => {
  const tags = `${BT2020}:color_trc=smpte2084`;

  const [redAt400Nits] = await renderColor('159:128:128', tags);
  const [redAt1000Nits] = await renderColor('181:128:128', tags);

  expect(redAt400Nits).toBeLessThan(redAt1000Nits - 4);
});

test('keeps a full-range gray at its level', async () => {
  const pixel = await renderColor('230:128:128', `${BT709}:range=pc`);

  expectNear(pixel, [230, 230, 230], 3);
});
