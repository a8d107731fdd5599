import { z } from 'zod';

export const ASPECTS = ['landscape_16_9', 'vertical_9_16'] as const;
export const aspectSchema = z.enum(ASPECTS);
export type Aspect = z.infer<typeof aspectSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Crop extends Size {
  x: number;
  y: number;
}

/** H.264 with 4:2:0 chroma subsampling needs even dimensions. */
function roundDownToEven(value: number): number {
  return value - (value % 2);
}

export function computeCrop(source: Size, aspect: Aspect): Crop {
  const fullWidth = roundDownToEven(source.width);
  const height = roundDownToEven(source.height);
  const verticalWidth = 2 * Math.round((height * 9) / 32);
  const width =
    aspect === 'vertical_9_16' ? Math.min(verticalWidth, fullWidth) : fullWidth;
  return { x: (fullWidth - width) / 2, y: 0, width, height };
}

/** True if the source is 9:16 or narrower, so that no aspect crops it. */
export function isAlreadyVertical(source: Size): boolean {
  return computeCrop(source, 'vertical_9_16').x === 0;
}
