import { parseJson } from './json';
import { createStoredValue, type StoredValue } from './storedValue';
import { decodeRecord, encodeRecord, type RecordFormat } from './versioning';

/** Stores one versioned record under `key`, as a JSON object. */
export function createStoredRecord<T extends object>(
  format: RecordFormat<T> & { key: string; fallback: T }
): StoredValue<T> {
  return createStoredValue({
    key: format.key,
    fallback: format.fallback,
    serialize(record) {
      const json = encodeRecord(record, format);
      return json === null ? null : JSON.stringify(json);
    },
    async deserialize(text) {
      const record = await decodeRecord(parseJson(text), format);
      return { value: record ?? format.fallback, isCorrupt: record === null };
    },
  });
}
