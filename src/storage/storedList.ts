import { parseJson } from './json';
import { createStoredValue, type StoredValue } from './storedValue';
import { decodeRecord, encodeRecord, RECORD_JSON_PREFIX, type RecordFormat } from './versioning';

/** Stores versioned records under `key`, as a JSON array. A corrupt record costs only itself. */
export function createStoredList<T extends { id: string }>(
  format: RecordFormat<T> & { key: string }
): StoredValue<readonly T[]> {
  return createStoredValue<readonly T[]>({
    key: format.key,
    fallback: [],
    serialize(records) {
      const entries = records.map(record => encodeRecord(record, format));
      return entries.includes(null) ? null : JSON.stringify(entries);
    },
    async deserialize(text) {
      const json = parseJson(text);
      const entries: unknown[] = Array.isArray(json) ? json : recoverEntries(text);
      const decoded = await Promise.all(entries.map(entry => decodeRecord(entry, format)));
      const records = removeDuplicates(decoded.filter(record => record !== null));
      return { value: records, isCorrupt: !Array.isArray(json) || records.length < entries.length };
    },
  });
}

/** Parses each record of a truncated or otherwise malformed array separately. */
function recoverEntries(text: string): unknown[] {
  return text
    .split(RECORD_JSON_PREFIX)
    .slice(1)
    .map(chunk => parseLeadingObject(RECORD_JSON_PREFIX + chunk));
}

/** Parses the JSON object at the start of `text`, whatever follows it. */
function parseLeadingObject(text: string): unknown {
  for (const { index } of text.matchAll(/\}/g)) {
    const json = parseJson(text.slice(0, index + 1));
    if (json !== undefined) {
      return json;
    }
  }
  return undefined;
}

function removeDuplicates<T extends { id: string }>(records: readonly T[]): T[] {
  return [...new Map(records.map(record => [record.id, record])).values()];
}
