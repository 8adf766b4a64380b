import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createSavedStructureList,
  SAVED_STRUCTURES_KEY,
  structureNameSchema,
  type SavedStructure,
} from '@/src/storage/savedStructures';
import { MAX_VALUE_BYTES } from '@/src/storage/storedValue';
import { buildSavedStructure, serializeSavedStructures } from '@/test/fixtures/savedStructures';

const first = buildSavedStructure('{"version": "First"}');
const second = buildSavedStructure('Second');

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

it('reads JSON that is not an array as a corrupt, empty list', async () => {
  expect(await readText('42')).toEqual({ status: 'corrupt', value: [] });
});

it('refuses a list whose UTF-8 size Android could not read back', async () => {
  const twoByteComment = 'Å'.repeat(MAX_VALUE_BYTES / 2);
  const oversized = buildSavedStructure('Large', { xyz: `1\n${twoByteComment}\nH 0 0 0` });

  expect(await writeList([oversized])).toBe('tooLarge');
  expect(await AsyncStorage.getItem(SAVED_STRUCTURES_KEY)).toBeNull();
});

it.each([
  ['only spaces', '   ', false],
  ['1 character', 'a', true],
  ['40 characters', 'a'.repeat(40), true],
  ['40 emoji', '🔥'.repeat(40), true],
  ['41 characters', 'a'.repeat(41), false],
])('validates a name of %s', (_description, name, isValid) => {
  expect(structureNameSchema.safeParse(name).success).toBe(isValid);
});
