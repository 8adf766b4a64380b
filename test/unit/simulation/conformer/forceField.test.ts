import { evaluateForceField, type ForceField } from '@/src/simulation/conformer/forceField';
import { RandomGenerator } from '@/src/simulation/random';

const NO_TERMS: ForceField = { distances: [], volumes: [], torsions: [], fourthDimensionWeight: 0 };
const STEP = 1e-6;

it.each<[string, Partial<ForceField>]>([
  ['a distance', { distances: [{ first: 0, second: 2, min: 9, max: 10, weight: 2 }] }],
  ['a volume', { volumes: [{ atoms: [0, 1, 2, 3], min: 0, max: 0, weight: 2 }] }],
  ['a torsion', { torsions: [{ atoms: [0, 1, 2, 3], amplitudes: [1, -2, 3] }] }],
  ['the fourth dimension', { fourthDimensionWeight: 2 }],
])('has the gradient of its energy for %s', (_term, terms) => {
  const forceField = { ...NO_TERMS, ...terms };
  const coordinates = new Float64Array(16);
  new RandomGenerator(1).fillNormal(coordinates);
  const gradient = new Float64Array(16);

  const energy = evaluateForceField(forceField, 4, coordinates, gradient);

  expect(energy).not.toBe(0);
  gradient.forEach((derivative, index) => {
    const displaced = coordinates.slice();
    displaced[index] += STEP;
    const displacedEnergy = evaluateForceField(forceField, 4, displaced, new Float64Array(16));
    expect(derivative).toBeCloseTo((displacedEnergy - energy) / STEP, 3);
  });
});
