/** Keeps the first interval between `boundariesMs`, then every other one. */
export function buildSegments(...boundariesMs: number[]) {
  return boundariesMs.slice(1).map((endMs, index) => ({
    startMs: boundariesMs[index],
    endMs,
    keep: index % 2 === 0,
  }));
}

/** Has cuts from 5 to 8 s and from 13 to 16 s. */
export const SEGMENTS = buildSegments(0, 5000, 8000, 13_000, 16_000, 20_000);
export const UNCUT_SEGMENTS = buildSegments(0, 20_000);
