import fc from 'fast-check';

import { describeFormatError, parseText } from '@/src/chemistry/formats';
import { createStereoGraph } from '@/src/chemistry/notation/createStereoGraph';
import { MAX_XYZ_TEXT_LENGTH } from '@/src/chemistry/xyz';
import * as samples from '@/test/fixtures/formats';
import { WATER_XYZ } from '@/test/fixtures/xyz';
import { SEEDED } from '@/test/support/chemistry';
import { generateMutations } from '@/test/support/textMutations';

// prettier-ignore
const fragment = fc.constantFrom(
  '\n', '\r', ' ', '0', '1', '4', '9', '-', '+', '.', ',', ';', '"', '(', ')', '[', ']', '=', '#', '@',
  '/', '%', '*', 'C', 'c', 'n', 'H', 'Xe', '1e999', '```\n', 'M  END\n', 'ENDMDL\n', ' V3000', ' VAL=9'
);

/** Returns the elements that `text` describes, or the message of its first error. */
function readElements(text: string): readonly string[] | string {
  const parsed = parseText(text);
  const result = 'notation' in parsed ? createStereoGraph(parsed.notation) : parsed;
  if (!result.ok) {
    return describeFormatError(result.errors[0]).message;
  }
  return 'graph' in result ? result.graph.elements : result.structure.elements;
}

it.each<readonly [string, fc.Arbitrary<string>]>([
  ['arbitrary Unicode', fc.string({ unit: 'binary' })],
  ['shuffled fragments', fc.string({ unit: fragment, size: 'medium' })],
  ...Object.entries({ ...samples, WATER_XYZ, SMILES: 'C/C=C/[C@H](c1ccncc1)C(=O)[O-].[Na+]' }).map(
    ([name, text]) => [`a mutated ${name}`, generateMutations(text, fragment)] as const
  ),
])('returns atoms or a message for %s', (_kind, texts) => {
  const property = fc.property(texts, text => {
    expect(readElements(text)).not.toHaveLength(0);
  });

  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

// A pattern that backtracks would take hours on these.
it.each([' ', '\n', ',', '1', '1 ', 'C', 'Cl', '[', '"', 'a=', '>', 'M '])(
  'finishes on 5 MB of %j',
  unit => {
    const filler = unit.repeat((MAX_XYZ_TEXT_LENGTH - 100) / unit.length);

    for (const prefix of ['C', '1\n', '1\n\nH', 'ATOM 1', '1 1 V2000\n']) {
      expect(parseText(`${prefix}${filler}?`).ok).toBe(false);
    }
  }
);
