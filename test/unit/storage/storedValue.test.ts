import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { createLastSystemRecord, LAST_SYSTEM_KEY } from '@/src/storage/lastSystem';
import { getBackupKey } from '@/src/storage/storedValue';
import { buildSystem } from '@/test/support/chemistry';

const system = buildSystem([['C', 0.1, 0.2, 1 / 3]], { charge: 1, boxEnabled: true });
const STORED_TEXT = JSON.stringify({ version: 2, ...system });
const storageError = new Error('database is locked');

async function openRecord() {
  const record = createLastSystemRecord();
  await record.read();
  return record;
}

beforeEach(() => AsyncStorage.clear());

it('reads the fallback when nothing is stored', async () => {
  expect(await createLastSystemRecord().read()).toEqual({ status: 'ok', value: EMPTY_SYSTEM });
});

it('reads back exactly what an earlier launch wrote', async () => {
  await (await openRecord()).write(system);

  expect(await createLastSystemRecord().read()).toEqual({ status: 'ok', value: system });
});

describe('a rejected read', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem(LAST_SYSTEM_KEY, STORED_TEXT);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(storageError);
  });

  it('returns the fallback', async () => {
    expect(await createLastSystemRecord().read()).toEqual({
      status: 'failed',
      value: EMPTY_SYSTEM,
    });
  });

  it('blocks writes to the key', async () => {
    const record = await openRecord();

    expect(await record.write(EMPTY_SYSTEM)).toBe('blocked');
    expect(await AsyncStorage.getItem(LAST_SYSTEM_KEY)).toBe(STORED_TEXT);
  });

  it('stops blocking once a read succeeds', async () => {
    const record = await openRecord();

    await record.read();

    expect(await record.write(EMPTY_SYSTEM)).toBe('ok');
  });
});

describe('a corrupt value', () => {
  it.each([
    ['truncated JSON', STORED_TEXT.slice(0, -5)],
    ['JSON of another type', 'null'],
    ['no version', JSON.stringify(system)],
    ['an unknown version', JSON.stringify({ version: 3, ...system })],
    ['an unknown element', STORED_TEXT.replace('"C"', '"Xe"')],
    ['a setting out of range', JSON.stringify({ version: 2, ...system, boxLength: 1 })],
  ])('returns the fallback for %s', async (_fault, text) => {
    await AsyncStorage.setItem(LAST_SYSTEM_KEY, text);

    expect(await createLastSystemRecord().read()).toEqual({
      status: 'corrupt',
      value: EMPTY_SYSTEM,
    });
  });

  it('survives the next write under the backup key', async () => {
    await AsyncStorage.setItem(LAST_SYSTEM_KEY, '{corrupt');

    expect(await (await openRecord()).write(system)).toBe('ok');
    expect(await AsyncStorage.getItem(getBackupKey(LAST_SYSTEM_KEY))).toBe('{corrupt');
  });

  it('is not overwritten when its backup fails', async () => {
    await AsyncStorage.setItem(LAST_SYSTEM_KEY, '{corrupt');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(storageError);

    expect(await (await openRecord()).write(system)).toBe('blocked');
    expect(await AsyncStorage.getItem(LAST_SYSTEM_KEY)).toBe('{corrupt');
  });
});

describe('a write', () => {
  it('is blocked while the first read is pending', async () => {
    await AsyncStorage.setItem(LAST_SYSTEM_KEY, STORED_TEXT);
    const record = createLastSystemRecord();

    const [, writeStatus] = await Promise.all([record.read(), record.write(EMPTY_SYSTEM)]);

    expect(writeStatus).toBe('blocked');
    expect(await AsyncStorage.getItem(LAST_SYSTEM_KEY)).toBe(STORED_TEXT);
  });

  it.each([NaN, Infinity])('is refused for a coordinate of %d', async x => {
    const record = await openRecord();

    expect(await record.write(buildSystem([['C', x, 0, 0]]))).toBe('invalid');
    expect(await AsyncStorage.getItem(LAST_SYSTEM_KEY)).toBeNull();
  });

  it('reports a rejection without blocking the next write', async () => {
    const record = await openRecord();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(storageError);

    expect(await Promise.all([record.write(system), record.write(system)])).toEqual([
      'failed',
      'ok',
    ]);
  });

  it('completes before a later, faster write', async () => {
    const record = await openRecord();
    jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async (key, text) => {
      await new Promise(resolve => setTimeout(resolve, 0));
      await AsyncStorage.multiSet([[key, text]]);
    });

    await Promise.all([record.write(EMPTY_SYSTEM), record.write(system)]);

    expect((await record.read()).value).toEqual(system);
  });
});
