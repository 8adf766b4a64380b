import { z } from 'zod';

export type RecordFields = Record<string, unknown>;

/** Converts a record to the next version. It rejects only when it cannot read the storage. */
type Migration = (record: RecordFields) => RecordFields | Promise<RecordFields>;

export interface RecordFormat<T extends object> {
  /** The first converts version 1 to 2, and so on. The last gives the version that is written. */
  migrations: readonly Migration[];
  /** Describes the current version. */
  schema: z.ZodType<T>;
}

const versionedRecordSchema = z.looseObject({ version: z.int().min(1) });

/** The start of every encoded record's JSON. No JSON string can contain it: its quotes are escaped. */
export const RECORD_JSON_PREFIX = '{"version":';

/** Returns the record with its version first, or `null` when it does not match the schema. */
export function encodeRecord<T extends object>(record: T, format: RecordFormat<T>): object | null {
  const result = format.schema.safeParse(record);
  return result.success ? { version: getCurrentVersion(format), ...result.data } : null;
}

/** Returns `null` when `json` has an unknown version or, once migrated, does not match the schema. */
export async function decodeRecord<T extends object>(
  json: unknown,
  format: RecordFormat<T>
): Promise<T | null> {
  const stored = versionedRecordSchema.safeParse(json).data;
  if (stored === undefined || stored.version > getCurrentVersion(format)) {
    return null;
  }
  let record: RecordFields = stored;
  for (const migrateRecord of format.migrations.slice(stored.version - 1)) {
    record = await migrateRecord(record);
  }
  return format.schema.safeParse(record).data ?? null;
}

function getCurrentVersion(format: RecordFormat<object>): number {
  return format.migrations.length + 1;
}
