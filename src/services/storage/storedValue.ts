import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

export interface ParsedValue<Item> {
  items: Item[];
  /** True if the text held anything that `items` lacks. */
  isDamaged: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the valid records of a stored value. Null text is an absent key. */
export function parseStoredValue<Item>(
  text: string | null,
  itemSchema: z.ZodType<Item>,
): ParsedValue<Item> {
  if (text === null) {
    return { items: [], isDamaged: false };
  }
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) {
    return { items: [], isDamaged: true };
  }
  const { records } = envelope.data;
  const items = records.flatMap(record => {
    const result = itemSchema.safeParse(record);
    return result.success ? [result.data] : [];
  });
  return { items, isDamaged: items.length < records.length };
}

export function serializeStoredValue(records: unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}
