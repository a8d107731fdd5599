import { clamp } from '../../utils/clamp';
import type { Size } from '../crop';
import { summarizeAllCuts, summarizeCuts } from '../cutSummary';
import type { Segment } from '../segments';
import {
  findRangeIndex,
  getDurationMs,
  hasOverlap,
  type TimeRange,
} from '../timeRange';
import { getFractionAtTime } from './viewport';
import type { WaveformBar } from './waveformBars';

export const BAR_WIDTH = 3;
export const RANGE_RADIUS = 5;
/** The strip's coordinate system is this wide and 1 high. */
export const STRIP_WIDTH = 300;

/** The vertical axis, which has a margin around the slider's range. */
const MIN_AXIS_DB = -70;
const MAX_AXIS_DB = -3;
/** Cuts closer than this many points are drawn as one. */
const RANGE_RESOLUTION = 6;
const OVERVIEW_CUT_COUNT = 40;

/** A visible time range and the rectangle that it is drawn in. */
export interface Plot extends Size {
  viewport: TimeRange;
}

export interface WaveformPaths {
  keptBars: string;
  removedBars: string;
  cuts: string;
}

/** One decimal is finer than a pixel, and keeps the path strings short. */
function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function getX({ viewport, width }: Plot, timeMs: number): number {
  const fraction = clamp(getFractionAtTime(viewport, timeMs), 0, 1);
  return roundCoordinate(fraction * width);
}

export function getLevelY(levelDb: number, height: number): number {
  const fraction = (levelDb - MIN_AXIS_DB) / (MAX_AXIS_DB - MIN_AXIS_DB);
  return roundCoordinate(height * (1 - clamp(fraction, 0, 1)));
}

/** Returns a full-height rectangle, at least 1 wide, for each visible range. */
export function buildRangesPath(
  ranges: TimeRange[],
  plot: Plot,
  maxRadius: number,
): string {
  let path = '';
  for (const range of ranges) {
    if (!hasOverlap(range, plot.viewport)) {
      continue;
    }
    const left = getX(plot, range.startMs);
    const right = Math.max(getX(plot, range.endMs), left + 1);
    const bottom = plot.height;
    const radius = Math.min(maxRadius, Math.floor((right - left) / 2));
    path +=
      radius === 0
        ? `M${left} 0H${right}V${bottom}H${left}Z`
        : `M${left} ${radius}q0 -${radius} ${radius} -${radius}` +
          `H${right - radius}q${radius} 0 ${radius} ${radius}` +
          `V${bottom - radius}q0 ${radius} -${radius} ${radius}` +
          `H${left + radius}q-${radius} 0 -${radius} -${radius}Z`;
  }
  return path;
}

export function buildWaveformPaths(
  bars: WaveformBar[],
  segments: Segment[],
  thresholdDb: number,
  plot: Plot,
): WaveformPaths {
  // Bars are strokes, whose round caps extend half a width beyond each end.
  const capHeight = BAR_WIDTH / 2;
  const bottomY = plot.height - capHeight;
  let keptBars = '';
  let removedBars = '';
  for (const { centerMs, levelDb } of bars) {
    const topY = Math.min(
      getLevelY(levelDb, plot.height) + capHeight,
      bottomY - 1,
    );
    const line = `M${getX(plot, centerMs)} ${bottomY}V${topY}`;
    const segment = segments[findRangeIndex(segments, centerMs)];
    if (segment?.keep === false && levelDb < thresholdDb) {
      removedBars += line;
    } else {
      keptBars += line;
    }
  }

  const { viewport, width } = plot;
  const resolutionMs = (getDurationMs(viewport) * RANGE_RESOLUTION) / width;
  const cuts = summarizeCuts(segments, viewport, resolutionMs);
  return {
    keptBars,
    removedBars,
    cuts: buildRangesPath(cuts, plot, RANGE_RADIUS),
  };
}

export function buildStripPath(cuts: TimeRange[], durationMs: number): string {
  const viewport = { startMs: 0, endMs: durationMs };
  return buildRangesPath(cuts, { viewport, width: STRIP_WIDTH, height: 1 }, 0);
}

export function buildOverviewPath(
  segments: Segment[],
  durationMs: number,
): string {
  const cuts = summarizeAllCuts(segments, durationMs, OVERVIEW_CUT_COUNT);
  return buildStripPath(cuts, durationMs);
}
