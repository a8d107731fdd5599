import {
  findPeakDb,
  WINDOW_MS,
  WINDOWS_PER_BLOCK,
  type Loudness,
} from '../loudness';
import { getDurationMs, type TimeRange } from '../timeRange';

/** The distance between bar centres, in points. */
const BAR_PITCH = 5;
const BLOCK_MS = WINDOW_MS * WINDOWS_PER_BLOCK;
/** Nearly every longer bar contains a loud moment, so peaks would be uniform. */
const MAX_PEAK_BAR_MS = 1500;

export interface WaveformBar {
  centerMs: number;
  levelDb: number;
}

function measurePeakDb({ levelsDb }: Loudness, range: TimeRange): number {
  const startIndex = Math.floor(range.startMs / WINDOW_MS);
  const endIndex = Math.ceil(range.endMs / WINDOW_MS);
  return findPeakDb(levelsDb, startIndex, Math.min(endIndex, levelsDb.length));
}

function measureMeanDb({ blockPeaksDb }: Loudness, range: TimeRange): number {
  const startIndex = Math.floor(range.startMs / BLOCK_MS);
  const endIndex = Math.min(
    Math.ceil(range.endMs / BLOCK_MS),
    blockPeaksDb.length,
  );
  let sumDb = 0;
  for (let index = startIndex; index < endIndex; index++) {
    sumDb += blockPeaksDb[index];
  }
  return sumDb / (endIndex - startIndex);
}

/**
 * Returns the bars inside `viewport`. They lie on a grid that starts at time
 * zero, so that their heights do not change when the viewport moves.
 */
export function computeBars(
  loudness: Loudness,
  viewport: TimeRange,
  width: number,
): WaveformBar[] {
  const barMs = (getDurationMs(viewport) * BAR_PITCH) / width;
  const measureDb = barMs <= MAX_PEAK_BAR_MS ? measurePeakDb : measureMeanDb;
  const startIndex = Math.round(viewport.startMs / barMs);
  const endIndex = Math.round(viewport.endMs / barMs);

  const bars: WaveformBar[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    const range = { startMs: index * barMs, endMs: (index + 1) * barMs };
    bars.push({
      centerMs: (index + 0.5) * barMs,
      levelDb: measureDb(loudness, range),
    });
  }
  return bars;
}
