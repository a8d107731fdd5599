import {
  cutRecording,
  expectKeptDuration,
  expectNear,
} from './support/cutRecording';
import {
  decodePixel,
  probeFile,
  readFrameTimestampsMs,
} from './support/decodeMedia';
import {
  createAudio,
  editFile,
  generateRecording,
} from './support/generateMedia';

const BLACK = [0, 0, 0];
const GRAY = [128, 128, 128];
const WHITE = [255, 255, 255];
const PIXEL_TOLERANCE = 40;

function generatePicture(video: string, durationSeconds = 0.4) {
  return generateRecording({
    video,
    durationSeconds,
    audioTracks: [createAudio('0.3*sin(2*PI*440*t)')],
    options: '-preset ultrafast -g 1',
  });
}

function getSize(filePath: string) {
  const { width, height } = probeFile(filePath).video;
  return [width, height];
}

/** Sets the track matrix directly: ffmpeg's option differs between versions. */
function rotateFile(sourcePath: string, clockwiseDegrees: number) {
  const radians = (clockwiseDegrees * Math.PI) / 180;
  const cosine = Math.round(Math.cos(radians)) * 0x10000;
  const sine = Math.round(Math.sin(radians)) * 0x10000;
  return editFile(sourcePath, bytes => {
    const matrixOffset = bytes.indexOf('tkhd') + 44;
    [cosine, sine, 0, -sine, cosine].forEach((value, index) =>
      bytes.writeInt32BE(value, matrixOffset + 4 * index),
    );
    return bytes;
  });
}

describe('the vertical export', () => {
  test.each([
    { width: 1920, height: 1080, x: 656, expectedSize: [608, 1080] },
    { width: 2400, height: 1080, x: 896, expectedSize: [608, 1080] },
    { width: 2556, height: 1179, x: 947, expectedSize: [662, 1178] },
    { width: 480, height: 480, x: 105, expectedSize: [270, 480] },
    { width: 360, height: 640, x: 0, expectedSize: [360, 640] },
  ])(
    'of $width x $height is its centre $expectedSize',
    async ({ width, height, x, expectedSize }) => {
      const [cropWidth] = expectedSize;
      // Only the expected crop is gray, and its outer 4 columns are white.
      const sourcePath = generatePicture(
        `color=black:r=5,format=yuv444p,scale=${width}:${height},setsar=1,` +
          `drawbox=${x}:0:${cropWidth}:ih:white:fill,` +
          `drawbox=${x + 4}:0:${cropWidth - 8}:ih:gray:fill`,
      );

      const result = await cutRecording(sourcePath, {
        aspect: 'vertical_9_16',
      });

      expect(getSize(result.outputPath)).toEqual(expectedSize);
      const pixels = [0, 3, 5, cropWidth - 6, cropWidth - 4, cropWidth - 1].map(
        column => decodePixel(result.outputPath, column, 100),
      );
      expectNear(
        pixels,
        [WHITE, WHITE, GRAY, GRAY, WHITE, WHITE],
        PIXEL_TOLERANCE,
      );
      expectKeptDuration(result);
    },
  );

  test("of 1920x1080 has the source's frame rate", async () => {
    const sourcePath = generatePicture('color=s=1920x1080:r=60', 0.5);

    const { outputPath } = await cutRecording(sourcePath, {
      aspect: 'vertical_9_16',
    });

    expectNear(
      readFrameTimestampsMs(outputPath),
      readFrameTimestampsMs(sourcePath),
      0.1,
    );
  });
});

describe('the landscape export', () => {
  test('rounds an odd dimension down', async () => {
    const sourcePath = generatePicture(
      'color=r=5,format=yuv444p,scale=2556:1179,setsar=1',
    );

    const { outputPath } = await cutRecording(sourcePath);

    expect(getSize(outputPath)).toEqual([2556, 1178]);
  });

  test('stretches non-square pixels to the display width', async () => {
    const sourcePath = generatePicture('color=s=240x180,setsar=4/3');

    const { outputPath } = await cutRecording(sourcePath);

    expect(getSize(outputPath)).toEqual([320, 180]);
  });
});

describe('a rotated source', () => {
  test.each([
    { degrees: 90, size: [180, 320], corner: [170, 10] },
    { degrees: 180, size: [320, 180], corner: [310, 170] },
    { degrees: 270, size: [180, 320], corner: [10, 310] },
  ])('is upright after $degrees degrees', async ({ degrees, size, corner }) => {
    const whiteTopLeftCorner = 'color=s=320x180,drawbox=0:0:40:40:white:fill';
    const sourcePath = rotateFile(generatePicture(whiteTopLeftCorner), degrees);

    const { outputPath } = await cutRecording(sourcePath);

    expect(getSize(outputPath)).toEqual(size);
    expect(probeFile(outputPath).video.side_data_list).toBeUndefined();
    expectNear(decodePixel(outputPath, ...corner), WHITE, PIXEL_TOLERANCE);
  });

  test.each([
    { degrees: 90, codedSize: '180x320', whiteHalf: '0:0:iw/2:ih' },
    { degrees: 180, codedSize: '320x180', whiteHalf: '0:ih/2:iw:ih/2' },
    { degrees: 270, codedSize: '180x320', whiteHalf: 'iw/2:0:iw/2:ih' },
  ])(
    'is cropped after its rotation by $degrees degrees',
    async ({ degrees, codedSize, whiteHalf }) => {
      // The upright picture is 320x180, and white in its top half.
      const sourcePath = rotateFile(
        generatePicture(`color=s=${codedSize},drawbox=${whiteHalf}:white:fill`),
        degrees,
      );

      const { outputPath } = await cutRecording(sourcePath, {
        aspect: 'vertical_9_16',
      });

      expect(getSize(outputPath)).toEqual([102, 180]);
      expectNear(
        [decodePixel(outputPath, 10, 80), decodePixel(outputPath, 10, 100)],
        [WHITE, BLACK],
        PIXEL_TOLERANCE,
      );
    },
  );
});
