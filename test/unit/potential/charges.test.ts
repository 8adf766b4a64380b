import type { ElementSymbol } from '@/src/chemistry/elements';
import { concatenateStructures, createStructure } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import { ETHANOL, NEURAL_POTENTIAL } from '@/test/support/potential';

describe('a distant ion', () => {
  it.each<[ElementSymbol, number]>([
    ['Li', 1],
    ['Na', 1],
    ['F', -1],
    ['Cl', -1],
  ])('%s keeps the whole charge of %i beside ethanol', (element, charge) => {
    const ion = createStructure([[element, 0, 10, 0]]);
    const { elements, positions } = concatenateStructures(ion, ETHANOL);

    const { partialCharges } = NEURAL_POTENTIAL.evaluate(elements, positions, charge);

    expect(Math.abs(partialCharges[0] - charge)).toBeLessThan(0.02);
  });
});

describe('pulling NaCl from 2.4 Å to 20 Å', () => {
  const stepAngstrom = 0.01;
  const points = Array.from({ length: 1761 }, (_, index) => {
    const positions = Float64Array.of(0, 0, 0, 2.4 + index * stepAngstrom, 0, 0);
    const { energy, forces, partialCharges } = NEURAL_POTENTIAL.evaluate(
      ['Cl', 'Na'],
      positions,
      0
    );
    return { energyEv: energy, force: forces[3], sodiumCharge: partialCharges[1] };
  });
  const steps = points.slice(1).map((end, index) => ({ start: points[index], end }));

  it('turns two ions into two neutral atoms', () => {
    expect(points[0].sodiumCharge).toBeGreaterThan(0.6);
    expect(points[points.length - 1].sodiumCharge).toBeLessThan(0.1);
  });

  it('moves the electron gradually', () => {
    const changes = steps.map(({ start, end }) => Math.abs(end.sodiumCharge - start.sodiumCharge));

    expect(Math.max(...changes)).toBeLessThan(0.05);
  });

  it('changes the energy by the work of the force at every step', () => {
    const errorsEv = steps.map(({ start, end }) =>
      Math.abs(end.energyEv - start.energyEv + (stepAngstrom * (start.force + end.force)) / 2)
    );

    expect(Math.max(...errorsEv)).toBeLessThan(2e-4);
  });
});

describe('a charged salt cluster with a molecule', () => {
  const ions = createStructure(
    Array.from({ length: 27 }, (_, index) => [
      index % 2 === 0 ? 'Na' : 'Cl',
      5 + 2.8 * (index % 3),
      2.8 * (Math.floor(index / 3) % 3),
      2.8 * Math.floor(index / 9) + 0.1 * Math.sin(index),
    ])
  );
  const { elements, positions } = concatenateStructures(ions, ETHANOL);
  const { forces, partialCharges } = NEURAL_POTENTIAL.evaluate(elements, positions, 1);

  it('has partial charges that sum to the total charge', () => {
    expect(sumValues([...partialCharges])).toBeCloseTo(1, 4);
  });

  it('has forces that match finite differences of the energy', () => {
    const step = 0.005;
    const computeDisplacedEnergy = (index: number, displacement: number) => {
      const displaced = positions.slice();
      displaced[index] += displacement;
      return NEURAL_POTENTIAL.evaluate(elements, displaced, 1).energy;
    };

    const errors = forces.map((force, index) => {
      const change = computeDisplacedEnergy(index, step) - computeDisplacedEnergy(index, -step);
      return Math.abs(force + change / (2 * step));
    });

    expect(Math.max(...errors)).toBeLessThan(0.005);
  });
});
