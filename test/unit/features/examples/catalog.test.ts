import { findOverlaps } from '@/src/chemistry/contacts';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { findSpecies } from '@/src/chemistry/species';
import { parseTrustedXyz, parseXyz } from '@/src/chemistry/xyz';
import { arrangeSpecies } from '@/src/features/examples/arrangeSpecies';
import { EXAMPLES, getExample } from '@/src/features/examples/catalog';
import { createExampleSystem, EXAMPLE_GROUPS } from '@/src/features/examples/example';
import { systemSchema } from '@/src/storage/systemSchema';

it('has at least 20 examples', () => {
  expect(EXAMPLES.length).toBeGreaterThanOrEqual(20);
});

it('gives each example its own id', () => {
  expect(new Set(EXAMPLES.map(example => example.id)).size).toBe(EXAMPLES.length);
});

it('uses every element', () => {
  const elements = EXAMPLES.flatMap(example => parseTrustedXyz(example.xyz).elements);

  expect(new Set(elements)).toEqual(new Set(ELEMENT_SYMBOLS));
});

it('lists the groups in their order', () => {
  expect([...new Set(EXAMPLES.map(example => example.group))]).toEqual(EXAMPLE_GROUPS);
});

it('starts water formation from H₂, O₂ and three radicals', () => {
  const structure = parseTrustedXyz(getExample('water-formation').xyz);

  expect(findSpecies(structure)).toEqual({ H2: 11, O2: 5, O: 2, HO: 1 });
});

it('lists the valid ids in the error for an unknown one', () => {
  expect(() => getExample('unobtainium')).toThrow(/water-formation.*got unobtainium/);
});

describe.each(EXAMPLES)('$id', example => {
  it('is a valid system', () => {
    expect(systemSchema.safeParse(createExampleSystem(example)).error).toBeUndefined();
  });

  it('has a note that fits a short phone', () => {
    expect(example.note.length).toBeLessThanOrEqual(100);
  });

  it('has no overlapping atoms', () => {
    expect(findOverlaps(parseTrustedXyz(example.xyz).positions)).toEqual([]);
  });

  it('has the charge that its XYZ file states', () => {
    expect(parseXyz(example.xyz)).toMatchObject({ charge: example.charge || null });
  });
});

it.each(EXAMPLES.filter(example => example.boxEnabled))('keeps $id inside its box', example => {
  const { positions } = parseTrustedXyz(example.xyz);

  expect(Math.max(...positions.map(Math.abs))).toBeLessThan(example.boxLength / 2);
});

it('arranges one molecule of the two largest species for the thumbnail of a gas', () => {
  const structure = parseTrustedXyz(getExample('water-formation').xyz);

  expect(findSpecies(arrangeSpecies(structure))).toEqual({ H2: 1, O2: 1 });
});
