import { z } from 'zod';

export interface RecordFormat<T extends object> {
  /** Stored in each record. A record with another version is not read. */
  version: number;
  schema: z.ZodType<T>;
}

const versionSchema = z.object({ version: z.number() });

/** The start of every encoded record's JSON. No JSON string can contain it: its quotes are escaped. */
export const RECORD_JSON_PREFIX = '{"version":';

/** Returns the record with its version first, or `null` when it does not match the schema. */
export function encodeRecord<T extends object>(record: T, format: RecordFormat<T>): object | null {
  const result = format.schema.safeParse(record);
  return result.success ? { version: format.version, ...result.data } : null;
}

/** Returns `null` when `json` has another version or does not match the schema. */
export function decodeRecord<T extends object>(json: unknown, format: RecordFormat<T>): T | null {
  if (versionSchema.safeParse(json).data?.version !== format.version) {
    return null;
  }
  return format.schema.safeParse(json).data ?? null;
}
