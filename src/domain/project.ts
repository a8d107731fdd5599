import { z } from 'zod';
import { summarizeAllCuts } from './cutSummary';
import { AppError } from './errors';
import { computeStats, type Segment } from './segments';
import { timeRangeSchema } from './timeRange';

const MAX_SOURCE_MS = 60 * 60_000;
/** Audio codec padding makes a 60-minute recording slightly longer. */
const DURATION_TOLERANCE_MS = 300;
const CUT_SUMMARY_LENGTH = 10;

const sourcePropertiesSchema = z.object({
  durationMs: z.int().positive(),
  width: z.int().min(2),
  height: z.int().min(2),
  fps: z.number().positive(),
  hasAudio: z.boolean(),
  videoBitrate: z.number().positive(),
  videoCodec: z.string(),
});
export type SourceProperties = z.infer<typeof sourcePropertiesSchema>;

const editSummarySchema = z.object({
  keptMs: z.int().nonnegative(),
  cutCount: z.int().nonnegative(),
  cuts: z.array(timeRangeSchema).max(CUT_SUMMARY_LENGTH),
});
export type EditSummary = z.infer<typeof editSummarySchema>;

export const projectSchema = sourcePropertiesSchema.extend({
  id: z.uuid(),
  name: z.string(),
  /** The original's URI, or an app-owned copy's path in the data directory. */
  sourceUri: z.string().min(1),
  /** Relative to the data directory. Null if no frame could be extracted. */
  thumbnailUri: z.string().nullable(),
  status: z.enum([
    'imported',
    'analyzing',
    'ready',
    'exporting',
    'exported',
    'failed',
  ]),
  /** What the list shows without the segments. Null until analysed. */
  editSummary: editSummarySchema.nullable(),
  /** Increases with each change that alters the exported file. */
  editRevision: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];

/** Returns the probe's properties, or throws the reason to refuse the source. */
export function validateSource(probe: SourceProperties): SourceProperties {
  const result = sourcePropertiesSchema.safeParse(probe);
  if (!result.success) {
    throw new AppError('UNSUPPORTED_SOURCE', z.prettifyError(result.error));
  }
  if (probe.durationMs > MAX_SOURCE_MS + DURATION_TOLERANCE_MS) {
    throw new AppError(
      'SOURCE_TOO_LONG',
      `durationMs ${probe.durationMs} exceeds ${MAX_SOURCE_MS}`,
    );
  }
  return result.data;
}

export function createEditSummary(
  segments: Segment[],
  durationMs: number,
): EditSummary {
  const cuts = summarizeAllCuts(segments, durationMs, CUT_SUMMARY_LENGTH);
  return { ...computeStats(segments), cuts };
}

export function getKeptMs(project: Project): number {
  return project.editSummary?.keptMs ?? project.durationMs;
}

/** A source without audio cannot be analysed, and is exported whole. */
export function isExportable(project: Project): boolean {
  return !project.hasAudio || (project.editSummary?.keptMs ?? 0) > 0;
}
