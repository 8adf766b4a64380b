import fc from 'fast-check';

import { findOverlaps } from '@/src/chemistry/contacts';
import { describeXyzError, formatXyz, parseXyz } from '@/src/chemistry/xyz';
import { WATER_XYZ } from '@/test/fixtures/xyz';
import { generateStructures, SEEDED } from '@/test/support/chemistry';
import { generateMutations } from '@/test/support/textMutations';

// prettier-ignore
const fragment = fc.constantFrom(
  '\n', '\r', ' ', '\t', '0', '1', '3', '-', '.', ',', 'e', '1e999', 'H', 'Xe', 'NaN', '\uFEFF',
  ' charge=', ' Properties=a:R:99999999999:pos:R:3'
);

it('parses formatted text back to the same structure and charge', () => {
  const charges = fc.integer({ min: -5, max: 1 });
  const property = fc.property(generateStructures(300, 10_000), charges, (structure, charge) => {
    fc.pre(findOverlaps(structure.positions).length === 0);

    expect(parseXyz(formatXyz(structure, { charge }))).toEqual(
      expect.objectContaining({ structure, charge })
    );
  });

  fc.assert(property, { ...SEEDED, numRuns: 30 });
});

it.each([
  ['arbitrary Unicode', fc.string({ unit: 'binary' })],
  ['shuffled XYZ fragments', fc.string({ unit: fragment, size: 'medium' })],
  ['a mutated file', generateMutations(WATER_XYZ, fragment)],
])('returns finite positions or described errors for %s', (_kind, texts) => {
  const property = fc.property(texts, text => {
    const result = parseXyz(text);

    if (result.ok) {
      expect(result.structure.positions.every(Number.isFinite)).toBe(true);
    } else {
      expect(describeXyzError(result.errors[0]).message).toMatch(/^Line [1-9]\d*: /);
    }
  });

  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
