import { z } from 'zod';
import { errorCodeSchema } from '../../../src/domain/errors';
import type { VideoProbe } from '../../../src/modules/SilenceEngine';
import { FAKE_METHODS } from '../../fakes/FakeSilenceEngine';
import {
  LOUDNESS_PROFILES,
  type LoudnessProfile,
} from '../../fakes/syntheticLoudness';

/** How each `source` differs from the fake engine's probe. */
export const SOURCE_VARIANTS = {
  noAudio: { hasAudio: false },
  portrait: { width: 1080, height: 1920 },
  ultrawide: { width: 2400, height: 1080 },
  oneHour: { durationMs: 60 * 60_000 },
  tooLong: { durationMs: 61 * 60_000 },
} satisfies Record<string, Partial<VideoProbe>>;

type SourceVariant = keyof typeof SOURCE_VARIANTS;

/** Strict, so that a misspelt parameter does not open the wrong state. */
export const realOptionsSchema = z.strictObject({
  permission: z.literal('denied').optional(),
  language: z.string().optional(),
});

const faultsSchema = z.partialRecord(
  z.enum(FAKE_METHODS),
  z.enum([...errorCodeSchema.options, 'generic', 'hang']),
);

export const fakeOptionsSchema = realOptionsSchema.extend({
  engine: z.literal('fake').optional(),
  source: z.enum(Object.keys(SOURCE_VARIANTS) as SourceVariant[]).optional(),
  loudness: z
    .enum(Object.keys(LOUDNESS_PROFILES) as LoudnessProfile[])
    .default('pauses'),
  /** For example `renderVideo:NO_SPACE,extractThumbnail:hang`. */
  fault: z
    .string()
    .transform(list =>
      Object.fromEntries(list.split(',').map(pair => pair.split(':'))),
    )
    .pipe(faultsSchema)
    .default(() => ({})),
  pickerFault: errorCodeSchema.optional(),
  stepDelayMs: z.coerce.number().nonnegative().default(200),
  freeBytes: z.coerce.number().nonnegative().optional(),
  storage: z.literal('failing').optional(),
  sourceFile: z.literal('missing').optional(),
  photos: z.literal('limited').optional(),
});

export type RealOptions = z.infer<typeof realOptionsSchema>;
export type FakeOptions = z.infer<typeof fakeOptionsSchema>;

export function parseQuery<Options>(
  schema: z.ZodType<Options>,
  query: URLSearchParams,
): Options {
  const result = schema.safeParse(Object.fromEntries(query));
  if (!result.success) {
    throw new Error(`Invalid URL query.\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
