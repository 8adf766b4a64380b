import type { ElementSymbol } from '@/src/chemistry/elements';
import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { createLatticeRows } from '@/test/support/chemistry';
import { computeEnergy, expectBetween, relaxStructure } from '@/test/support/potential';

const ATOM_COUNT = 64;
const COMPRESSED_SPACING = 1.5;

function createRockSaltCube(elements: readonly ElementSymbol[]) {
  return createStructure(
    createLatticeRows(ATOM_COUNT, COMPRESSED_SPACING).map(([, x, y, z]): AtomRow => {
      const parity = ((x + y + z) / COMPRESSED_SPACING) % 2;
      return [elements[parity], x, y, z];
    })
  );
}

describe('a compressed ionic crystal', () => {
  // The measured cohesive energies per atom of the bulk crystals.
  it.each([
    { elements: ['Na', 'Cl'], expectedEv: 3.3 },
    { elements: ['Li', 'F'], expectedEv: 4.4 },
  ] as const)(
    'of $elements relaxes to within 25% of $expectedEv eV',
    ({ elements, expectedEv }) => {
      const crystal = relaxStructure(createRockSaltCube(elements));

      expectBetween(-computeEnergy(crystal) / ATOM_COUNT, 0.75 * expectedEv, 1.25 * expectedEv);
    }
  );
});
