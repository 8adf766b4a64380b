import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import {
  createSavedStructureList,
  SAVED_STRUCTURES_KEY,
  type SavedStructure,
} from '@/src/storage/savedStructures';
import { MAX_VALUE_BYTES } from '@/src/storage/storedValue';
import { buildSavedStructure, serializeSavedStructures } from '@/test/fixtures/savedStructures';
import { SEEDED } from '@/test/support/chemistry';

const first = buildSavedStructure('{"version": "First"}');
const second = buildSavedStructure('Second', { note: 'Braces } and "quotes" {' });
const third = buildSavedStructure('Third');

async function readText(text: string) {
  await AsyncStorage.setItem(SAVED_STRUCTURES_KEY, text);
  return createSavedStructureList().read();
}

async function writeList(structures: SavedStructure[]) {
  const list = createSavedStructureList();
  await list.read();
  return list.write(structures);
}

beforeEach(() => AsyncStorage.clear());

it('stores a JSON array of versioned records under one key', async () => {
  await writeList([second]);

  const text = await AsyncStorage.getItem(SAVED_STRUCTURES_KEY);
  expect(JSON.parse(text ?? '')).toEqual([{ version: 2, ...second }]);
});

it('recovers the records around an invalid one', async () => {
  const invalid = buildSavedStructure('Invalid', { createdAt: 'yesterday' });

  const result = await readText(serializeSavedStructures([first, invalid, second]));

  expect(result).toEqual({ status: 'corrupt', value: [first, second] });
});

it('recovers the complete records of a truncated array', async () => {
  const result = await readText(serializeSavedStructures([first, second]).slice(0, -20));

  expect(result).toEqual({ status: 'corrupt', value: [first] });
});

it('recovers the last record when the end of the text is repeated', async () => {
  const text = serializeSavedStructures([first, second]);

  expect(await readText(text + text.slice(-40))).toEqual({
    status: 'corrupt',
    value: [first, second],
  });
});

it('lists a repeated record once', async () => {
  const text = serializeSavedStructures([first, second]);

  expect((await readText(text + text)).value).toEqual([first, second]);
});

it('recovers the records around one whose opening brace is damaged', async () => {
  const text = serializeSavedStructures([first, second, third]).replace('},{"', '},??');

  expect(await readText(text)).toEqual({ status: 'corrupt', value: [first, third] });
});

it('recovers the records around any damage to another', async () => {
  const [before, target, after] = [first, second, third].map(saved =>
    serializeSavedStructures([saved]).slice(1, -1)
  );
  const garbage = fc.string({ unit: fc.constantFrom(...'{}[]",:\\x') });
  const property = fc.asyncProperty(
    fc.nat(target.length),
    fc.nat(target.length),
    garbage,
    async (headLength, tailIndex, insertedText) => {
      const damaged = target.slice(0, headLength) + insertedText + target.slice(tailIndex);

      const { value } = await readText(`[${before},${damaged},${after}]`);

      expect(value).toEqual(expect.arrayContaining([first, third]));
    }
  );

  await fc.assert(property, SEEDED);
});

it('names a version 1 record with an invisible name "Untitled"', async () => {
  const result = await readText(JSON.stringify([{ version: 1, ...third, name: '\u200b' }]));

  expect(result).toEqual({ status: 'ok', value: [{ ...third, name: 'Untitled' }] });
});

it('reads JSON that is not an array as a corrupt, empty list', async () => {
  expect(await readText('42')).toEqual({ status: 'corrupt', value: [] });
});

it('refuses a list whose UTF-8 size Android could not read back', async () => {
  const twoByteComment = 'Å'.repeat(MAX_VALUE_BYTES / 2);
  const oversized = buildSavedStructure('Large', { xyz: `1\n${twoByteComment}\nH 0 0 0` });

  expect(await writeList([oversized])).toBe('tooLarge');
  expect(await AsyncStorage.getItem(SAVED_STRUCTURES_KEY)).toBeNull();
});
