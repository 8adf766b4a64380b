import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import {
  concatenateStructures,
  createStructure,
  getPosition,
  type Structure,
} from '@/src/chemistry/structure';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
} from '@/src/chemistry/vector';
import { createPyramid, expectBetween, relaxStructure } from '@/test/support/potential';
import { METHANE } from '@/test/support/simulation';

const DISTORTED_WATER = createStructure([
  ['O', 0, 0, 0],
  ['H', 1.1, 0, 0],
  ['H', 0, 1.1, 0],
]);

/** The three angles at atom 0 sum to 360° when it lies in the plane of its ligands. */
function sumBondAngles({ positions }: Structure) {
  return (
    computeAngleDegrees(positions, 1, 0, 2) +
    computeAngleDegrees(positions, 2, 0, 3) +
    computeAngleDegrees(positions, 3, 0, 1)
  );
}

describe('relaxation with the trained model', () => {
  it('gives water bonds of 0.96 ± 0.02 Å', () => {
    expectBetween(computeDistance(relaxStructure(DISTORTED_WATER).positions, 0, 1), 0.94, 0.98);
  });

  it('gives water an angle of 104.5 ± 3°', () => {
    expectBetween(
      computeAngleDegrees(relaxStructure(DISTORTED_WATER).positions, 1, 0, 2),
      101.5,
      107.5
    );
  });

  it('gives methane bonds of 1.09 ± 0.02 Å', () => {
    const stretched = { ...METHANE, positions: METHANE.positions.map(value => 1.15 * value) };

    expectBetween(computeDistance(relaxStructure(stretched).positions, 0, 1), 1.07, 1.11);
  });

  it('makes CO₂ linear', () => {
    const bent = createStructure([
      ['C', 0, 0, 0],
      ['O', 1.15, 0.3, 0],
      ['O', -1.15, 0.3, 0],
    ]);

    expect(computeAngleDegrees(relaxStructure(bent).positions, 1, 0, 2)).toBeGreaterThan(178);
  });

  it('makes benzene planar', () => {
    const { elements, positions } = getLibraryMolecule('benzene').structure;
    const puckered = positions.map((value, index) => value + 0.15 * Math.sin(index * index));

    const relaxed = relaxStructure({ elements, positions: puckered }).positions;

    const offsets = elements.map((_, index) =>
      subtractVectors(getPosition(relaxed, index), getPosition(relaxed, 0))
    );
    const normal = normalizeVector(computeCrossProduct(offsets[2], offsets[4]));
    const heights = offsets.map(offset => Math.abs(computeDotProduct(offset, normal)));
    expect(Math.max(...heights)).toBeLessThan(0.05);
  });

  it('makes BF₃ planar', () => {
    expect(sumBondAngles(relaxStructure(createPyramid('B', 'F', 1.35)))).toBeGreaterThan(359);
  });

  it('keeps NH₃ pyramidal', () => {
    expectBetween(sumBondAngles(relaxStructure(createPyramid('N', 'H', 1))), 310, 330);
  });

  it.each([
    ['NH₄⁺', 'N', 'H', 1, 1],
    ['ClO₄⁻', 'Cl', 'O', 1.45, -1],
  ] as const)('makes %s tetrahedral', (_name, center, ligand, bondLength, charge) => {
    const ion = concatenateStructures(
      createPyramid(center, ligand, bondLength),
      createStructure([[ligand, 0.4, 0, bondLength]])
    );

    const { positions } = relaxStructure(ion, charge);

    for (let first = 1; first <= 3; first++) {
      for (let second = first + 1; second <= 4; second++) {
        expectBetween(computeAngleDegrees(positions, first, 0, second), 108, 111);
      }
    }
  });

  it('makes ClF₃ T-shaped', () => {
    const distorted = createStructure([
      ['Cl', 0, 0, 0],
      ['F', 1.6, -0.3, 0],
      ['F', -1.6, -0.3, 0],
      ['F', 0, 1.6, 0.3],
    ]);

    expect(computeAngleDegrees(relaxStructure(distorted).positions, 1, 0, 2)).toBeGreaterThan(165);
  });

  it('makes CH₃⁺ planar', () => {
    expect(sumBondAngles(relaxStructure(createPyramid('C', 'H', 1.1), 1))).toBeGreaterThan(359);
  });

  it('keeps CH₃⁻ pyramidal', () => {
    expect(sumBondAngles(relaxStructure(createPyramid('C', 'H', 1.1), -1))).toBeLessThan(345);
  });
});
