import { getPosition, type Structure } from '@/src/chemistry/structure';
import {
  addScaledVector,
  computeCrossProduct,
  computeTripleProduct,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';
import { createMasses, drawThermalVelocities } from '@/src/simulation/kinetics';
import { RandomGenerator } from '@/src/simulation/random';

const AXES: Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/**
 * Returns thermal velocities without angular momentum, so that the reaction keeps its orientation
 * to the camera. A structure in the plane z = 0 stays in it. The structure must not be linear.
 */
export function drawInitialVelocities(
  { elements, positions }: Structure,
  temperatureK: number,
  seed: number
): Float64Array {
  const masses = createMasses(elements);
  const velocities = new Float64Array(positions.length);
  drawThermalVelocities(velocities, masses, temperatureK, new RandomGenerator(seed));
  if (elements.every((_, index) => positions[3 * index + 2] === 0)) {
    elements.forEach((_, index) => (velocities[3 * index + 2] = 0));
  }
  removeAngularMomentum(velocities, positions, masses);
  return velocities;
}

/** Subtracts the rigid rotation ω × r, where I·ω = L about the centre of mass. */
function removeAngularMomentum(
  velocities: Float64Array,
  positions: Float64Array,
  masses: Float64Array
): void {
  const totalMass = masses.reduce((sum, mass) => sum + mass, 0);
  const averageByMass = (getVector: (atomIndex: number) => Vector3) =>
    masses.reduce(
      (sum, mass, index) => addScaledVector(sum, getVector(index), mass / totalMass),
      ZERO_VECTOR
    );
  const center = averageByMass(index => getPosition(positions, index));
  const getOffset = (index: number) => subtractVectors(getPosition(positions, index), center);
  const computeAngularMomentum = (getVelocity: (atomIndex: number) => Vector3) =>
    averageByMass(index => computeCrossProduct(getOffset(index), getVelocity(index)));

  const inertiaColumns = AXES.map(axis =>
    computeAngularMomentum(index => computeCrossProduct(axis, getOffset(index)))
  );
  const angularMomentum = computeAngularMomentum(index => getPosition(velocities, index));
  const angularVelocity = solveLinearSystem(inertiaColumns, angularMomentum);

  masses.forEach((_, index) => {
    const rotation = computeCrossProduct(angularVelocity, getOffset(index));
    velocities.set(subtractVectors(getPosition(velocities, index), rotation), 3 * index);
  });
}

/** Solves [a b c]·x = `rightSide` by Cramer's rule. */
function solveLinearSystem([a, b, c]: Vector3[], rightSide: Vector3): Vector3 {
  const determinants: Vector3 = [
    computeTripleProduct(rightSide, b, c),
    computeTripleProduct(a, rightSide, c),
    computeTripleProduct(a, b, rightSide),
  ];
  return scaleVector(determinants, 1 / computeTripleProduct(a, b, c));
}
