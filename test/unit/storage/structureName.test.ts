import { isBlankName, isSameName, structureNameSchema } from '@/src/storage/structureName';

it.each([
  ['only spaces', '   ', false],
  ['a zero-width space', '\u200b', false],
  ['invisible characters between spaces', ' \u2060 \u3164\u2800\ufe0f\u0007 ', false],
  ['1 character', 'a', true],
  ['40 characters', 'a'.repeat(40), true],
  ['40 emoji', '🔥'.repeat(40), true],
  ['41 characters', 'a'.repeat(41), false],
])('validates a name of %s', (_description, name, isValid) => {
  expect(structureNameSchema.safeParse(name).success).toBe(isValid);
});

it('treats every control and default-ignorable character as blank', () => {
  const characters = Array.from({ length: 0x110000 }, (_, code) => String.fromCodePoint(code));
  const invisible = characters.filter(character => /[\p{Cc}\p{DI}]/u.test(character));

  expect(invisible.filter(character => !isBlankName(character))).toEqual([]);
});

it('keeps the zero-width joiner within an emoji', () => {
  expect(structureNameSchema.parse('👩\u200d🔬')).toBe('👩\u200d🔬');
});

it.each([
  ['letter case', 'Lesson 1', 'lesson 1', true],
  ['repeated spaces', 'Lesson 1', 'Lesson \u00a01', true],
  ['an invisible character', 'Lesson 1', 'Lesson 1\u200b', true],
  ['Unicode composition', 'Caf\u00e9', 'Cafe\u0301', true],
  ['a digit', 'Lesson 1', 'Lesson 2', false],
])('compares names that differ in %s', (_difference, first, second, isSame) => {
  expect(isSameName(first, second)).toBe(isSame);
});
