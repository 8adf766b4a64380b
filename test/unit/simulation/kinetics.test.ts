import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  computeKineticEnergy,
  computeTemperature,
  createMasses,
  drawThermalVelocities,
} from '@/src/simulation/kinetics';
import { RandomGenerator } from '@/src/simulation/random';

function drawVelocities(elements: ElementSymbol[], temperatureK: number) {
  const masses = createMasses(elements);
  const velocities = new Float64Array(3 * elements.length);
  drawThermalVelocities(velocities, masses, temperatureK, new RandomGenerator(1));
  return { masses, velocities };
}

describe('computeKineticEnergy', () => {
  it('gives 0.1306 eV for H at 50 Å/ps', () => {
    const energyEv = computeKineticEnergy(Float64Array.of(30, 40, 0), createMasses(['H']));

    expect(energyEv).toBeCloseTo(0.1306, 4);
  });
});

describe('computeTemperature', () => {
  it('counts three degrees of freedom per atom', () => {
    expect(computeTemperature(1, 2)).toBeCloseTo(3868.3, 1);
  });

  it('is 0 without atoms', () => {
    expect(computeTemperature(0, 0)).toBe(0);
  });
});

describe('drawThermalVelocities', () => {
  it.each<[ElementSymbol[]]>([[['C']], [['O', 'H', 'H']]])('heats %j to the target', elements => {
    const { masses, velocities } = drawVelocities(elements, 500);

    const energyEv = computeKineticEnergy(velocities, masses);

    expect(computeTemperature(energyEv, elements.length)).toBeCloseTo(500, 6);
  });

  it('removes the net momentum', () => {
    const { masses, velocities } = drawVelocities(['H', 'I'], 500);

    for (let axis = 0; axis < 3; axis++) {
      expect(masses[0] * velocities[axis] + masses[1] * velocities[3 + axis]).toBeCloseTo(0, 12);
    }
  });

  it('gives light and heavy atoms the same mean energy', () => {
    const count = 2000;
    const elements = [...Array(count).fill('H'), ...Array(count).fill('I')];
    const { masses, velocities } = drawVelocities(elements, 500);

    const hydrogenEnergyEv = computeKineticEnergy(velocities, masses.subarray(0, count));

    expect(hydrogenEnergyEv / computeKineticEnergy(velocities, masses)).toBeCloseTo(0.5, 1);
  });
});
