import {
  concatenateStructures,
  createStructure,
  getPosition,
  translateStructure,
  type AtomRow,
  type Structure,
} from '@/src/chemistry/structure';
import type { ElementSymbol } from '@/src/chemistry/elements';
import references from '@/test/fixtures/potential/reference.json';
import { createLatticeRows } from '@/test/support/chemistry';
import { computeEnergy, ETHANOL, NEURAL_POTENTIAL } from '@/test/support/potential';
import { WATER } from '@/test/support/simulation';

function findLargestDifference(actual: ArrayLike<number>, expected: number[]) {
  return Math.max(...expected.map((value, index) => Math.abs(value - actual[index])));
}

function listRows({ elements, positions }: Structure) {
  return elements.map((element, index): AtomRow => [element, ...getPosition(positions, index)]);
}

describe.each(references)('$name at charge $charge', reference => {
  const { charge } = reference;
  const elements = reference.elements as ElementSymbol[];
  const structure = { elements, positions: new Float64Array(reference.positions) };
  const result = NEURAL_POTENTIAL.evaluate(elements, structure.positions, charge);

  it('has the energy of the training code within 1 meV per atom', () => {
    expect(Math.abs(result.energy - reference.energyEv) / elements.length).toBeLessThan(0.001);
  });

  it('has the forces of the training code within 0.005 eV/Å', () => {
    expect(findLargestDifference(result.forces, reference.forces)).toBeLessThan(0.005);
  });

  it('has the partial charges of the training code', () => {
    expect(findLargestDifference(result.partialCharges, reference.partialCharges)).toBeLessThan(
      0.001
    );
  });

  it('has partial charges that sum to the total charge', () => {
    expect(result.partialCharges.reduce((sum, value) => sum + value)).toBeCloseTo(charge, 4);
  });

  it('has forces that match finite differences of the energy', () => {
    const step = 0.005;
    const computeDisplacedEnergy = (index: number, displacement: number) => {
      const positions = structure.positions.slice();
      positions[index] += displacement;
      return computeEnergy({ elements, positions }, charge);
    };

    const expected = reference.positions.map(
      (_, index) =>
        (computeDisplacedEnergy(index, -step) - computeDisplacedEnergy(index, step)) / (2 * step)
    );

    expect(findLargestDifference(result.forces, expected)).toBeLessThan(0.005);
  });

  it('keeps its energy under rotation', () => {
    const rotated = listRows(structure).map(([element, x, y, z]): AtomRow => [
      element,
      (2 * x - y + 2 * z) / 3,
      (2 * x + 2 * y - z) / 3,
      (-x + 2 * y + 2 * z) / 3,
    ]);

    expect(computeEnergy(createStructure(rotated), charge)).toBeCloseTo(result.energy, 3);
  });

  it('keeps its energy under translation', () => {
    const translated = translateStructure(structure, [47.3, -21.9, 33.1]);

    expect(computeEnergy(translated, charge)).toBeCloseTo(result.energy, 3);
  });

  it('keeps its energy under permutation', () => {
    const reversed = createStructure(listRows(structure).reverse());

    expect(computeEnergy(reversed, charge)).toBeCloseTo(result.energy, 3);
  });
});

describe('evaluate', () => {
  it('returns zero energy for no atoms', () => {
    expect(computeEnergy(createStructure([]))).toBe(0);
  });

  it('is unaffected by an earlier call with NaN positions', () => {
    const expected = NEURAL_POTENTIAL.evaluate(WATER.elements, WATER.positions, 0);

    computeEnergy(translateStructure(ETHANOL, [NaN, NaN, NaN]), 1);

    expect(NEURAL_POTENTIAL.evaluate(WATER.elements, WATER.positions, 0)).toEqual(expected);
  });

  it('stays finite when all 300 atoms are within one cutoff', () => {
    const { elements, positions } = createStructure(createLatticeRows(300, 0.2));

    expect(NEURAL_POTENTIAL.evaluate(elements, positions, 0).forces.every(Number.isFinite)).toBe(
      true
    );
  });

  it('gives two neutral molecules 20 Å apart the sum of their energies', () => {
    const pair = concatenateStructures(ETHANOL, translateStructure(WATER, [20, 0, 0]));

    expect(computeEnergy(pair)).toBeCloseTo(computeEnergy(ETHANOL) + computeEnergy(WATER), 2);
  });

  it('rejects an unsupported element', () => {
    expect(() => NEURAL_POTENTIAL.evaluate(['Xe'], new Float64Array(3), 0)).toThrow(
      'elements[0] must be a supported symbol, got "Xe"'
    );
  });

  it('rejects positions of the wrong length', () => {
    expect(() => NEURAL_POTENTIAL.evaluate(WATER.elements, new Float64Array(8), 0)).toThrow(
      'positions.length must be 3 * elements.length (9), got 8'
    );
  });

  it('rejects more than 300 atoms', () => {
    expect(() => computeEnergy(createStructure(createLatticeRows(301)))).toThrow(
      'elements.length must be at most 300, got 301'
    );
  });
});
