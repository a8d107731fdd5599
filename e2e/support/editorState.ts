import type { AppDriver } from './AppDriver';

/** Parses the `m:ss` that the app shows. */
function parseSeconds(text: string): number {
  const [minutes, seconds] = text.split(':').map(Number);
  return 60 * minutes + seconds;
}

export async function readKeptSeconds({ page }: AppDriver): Promise<number> {
  return parseSeconds(await page.getByTestId('kept-duration').innerText());
}

/** Returns each shaded range as fractions of the waveform's width. */
export function readShadedRanges({ page }: AppDriver): Promise<number[][]> {
  return page
    .getByTestId('removed-ranges')
    .evaluate((shape: SVGPathElement) => {
      const plot = shape.ownerSVGElement!;
      const { width, height } = plot.getBoundingClientRect();
      const ranges: number[][] = [];
      let wasShaded = false;
      for (let x = 0; x < width; x++) {
        const isShaded = shape.isPointInFill({ x: x + 0.5, y: height / 2 });
        if (isShaded && !wasShaded) {
          ranges.push([x / width]);
        }
        if (isShaded) {
          ranges.at(-1)![1] = (x + 1) / width;
        }
        wasShaded = isShaded;
      }
      return ranges;
    });
}

/** Returns the first and the last time that the waveform shows. */
export async function readViewportSeconds(app: AppDriver): Promise<number[]> {
  const text = await app.getSlider('Waveform').getAttribute('aria-valuetext');
  return text!.split(' to ').map(parseSeconds);
}

export function getVideo({ page }: AppDriver) {
  return page.locator('video').filter({ visible: true });
}

export function readVideoSeconds(app: AppDriver): Promise<number> {
  return getVideo(app).evaluate((video: HTMLVideoElement) => video.currentTime);
}
