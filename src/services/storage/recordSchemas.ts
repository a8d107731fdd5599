import { z } from 'zod';
import { calibrationSchema } from '../../domain/calibration';
import { AppError } from '../../domain/errors';
import { exportJobSchema, recoverJob } from '../../domain/exportJob';
import { loudnessCacheSchema } from '../../domain/loudness';
import { preferencesSchema } from '../../domain/preferences';
import { projectSchema } from '../../domain/project';
import { recoverProject } from '../../domain/projectTransitions';
import type { Records } from '../../domain/records';
import { projectSettingsSchema } from '../../domain/settings';

export type RecordKey = keyof Records;

/**
 * The schema of each storage key. A key is read once per process, before any
 * write, so work that it shows as running belongs to a killed process.
 */
export const RECORD_SCHEMAS: {
  [Key in RecordKey]: z.ZodType<Records[Key][number]>;
} = {
  projects: projectSchema.transform(recoverProject),
  settings: projectSettingsSchema,
  calibrations: calibrationSchema,
  loudnessCaches: loudnessCacheSchema,
  exportJobs: exportJobSchema.transform(recoverJob),
  preferences: preferencesSchema,
};

export const RECORD_KEYS = Object.keys(RECORD_SCHEMAS) as RecordKey[];

export const EMPTY_RECORDS: Records = {
  projects: [],
  settings: [],
  calibrations: [],
  loudnessCaches: [],
  exportJobs: [],
  preferences: [],
};

/** Throws if a record that `previous` lacks would be dropped when read. */
export function validateNewRecords(records: Records, previous: Records): void {
  for (const key of RECORD_KEYS) {
    const validRecords = new Set<unknown>(previous[key]);
    for (const record of records[key].filter(item => !validRecords.has(item))) {
      const { error } = RECORD_SCHEMAS[key].safeParse(record);
      if (error) {
        throw new AppError(
          'INVALID_ARGUMENT',
          `Invalid record for key ${key}: ${z.prettifyError(error)}`,
        );
      }
    }
  }
}
