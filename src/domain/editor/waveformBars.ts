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
/** From this duration, a bar is coarse enough to be measured in whole blocks. */
const MIN_BLOCK_BAR_MS = 10 * BLOCK_MS;

export interface WaveformBar {
  centerMs: number;
  peakDb: number;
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
  const [valuesDb, valueMs] =
    barMs < MIN_BLOCK_BAR_MS
      ? [loudness.levelsDb, WINDOW_MS]
      : [loudness.blockPeaksDb, BLOCK_MS];

  const bars: WaveformBar[] = [];
  const endIndex = Math.round(viewport.endMs / barMs);
  for (let i = Math.round(viewport.startMs / barMs); i < endIndex; i++) {
    const firstValueIndex = Math.floor((i * barMs) / valueMs);
    const endValueIndex = Math.ceil(((i + 1) * barMs) / valueMs);
    const peakDb = findPeakDb(
      valuesDb,
      firstValueIndex,
      Math.min(endValueIndex, valuesDb.length),
    );
    bars.push({ centerMs: (i + 0.5) * barMs, peakDb });
  }
  return bars;
}
