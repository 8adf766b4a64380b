import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTaskQueue } from './taskQueue';

/** Android reads a value through a 2 MiB cursor window, which also holds the key and a header. */
export const MAX_VALUE_BYTES = 2 * 1024 * 1024 - 16 * 1024;

/**
 * - `ok`: the stored value, or the fallback when nothing is stored.
 * - `corrupt`: whatever could be recovered, or the fallback.
 * - `backupFailed`: as `corrupt`, but the storage rejected the backup, so writes stay blocked.
 * - `failed`: the fallback. The storage rejected the read.
 */
export type ReadStatus = 'ok' | 'corrupt' | 'backupFailed' | 'failed';

export interface ReadResult<T> {
  status: ReadStatus;
  value: T;
}

/**
 * - `blocked`: the key may hold data that has been neither read nor backed up.
 * - `invalid`, `tooLarge`: the value could not be read back, so it was not written.
 * - `failed`: the storage rejected the write.
 */
export type WriteStatus = 'ok' | 'blocked' | 'invalid' | 'tooLarge' | 'failed';

/** The value of one AsyncStorage key. Operations run in call order and never reject. */
export interface StoredValue<T> {
  read(): Promise<ReadResult<T>>;
  write(value: T): Promise<WriteStatus>;
}

export interface StorageFormat<T> {
  key: string;
  fallback: T;
  /** Returns `null` when `value` is invalid. */
  serialize(value: T): string | null;
  /** A rejection counts as a failed read. */
  deserialize(text: string): Promise<{ value: T; isCorrupt: boolean }>;
}

export function getBackupKey(key: string): string {
  return `${key}.backup`;
}

export function createStoredValue<T>(format: StorageFormat<T>): StoredValue<T> {
  const { key, fallback } = format;
  const enqueueTask = createTaskQueue();
  let isWritable = false;

  async function readValue(): Promise<ReadResult<T>> {
    const result = await readAndBackUp(format).catch((): ReadResult<T> => ({
      status: 'failed',
      value: fallback,
    }));
    isWritable = result.status === 'ok' || result.status === 'corrupt';
    return result;
  }

  async function writeValue(value: T): Promise<WriteStatus> {
    if (!isWritable) {
      return 'blocked';
    }
    const text = format.serialize(value);
    if (text === null) {
      return 'invalid';
    }
    if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
      return 'tooLarge';
    }
    return (await writeText(key, text)) ? 'ok' : 'failed';
  }

  return {
    read: () => enqueueTask(readValue),
    // A value computed before the first read has finished must not wait for it and then replace it.
    write: async value => (isWritable ? enqueueTask(() => writeValue(value)) : 'blocked'),
  };
}

async function readAndBackUp<T>(format: StorageFormat<T>): Promise<ReadResult<T>> {
  const text = await AsyncStorage.getItem(format.key);
  if (text === null) {
    return { status: 'ok', value: format.fallback };
  }
  const { value, isCorrupt } = await format.deserialize(text);
  if (!isCorrupt) {
    return { status: 'ok', value };
  }
  const isBackedUp = await writeText(getBackupKey(format.key), text);
  return { status: isBackedUp ? 'corrupt' : 'backupFailed', value };
}

/** Returns whether the write succeeded. */
async function writeText(key: string, text: string): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, text);
    return true;
  } catch {
    return false;
  }
}
