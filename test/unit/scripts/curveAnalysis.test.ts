import { compareCurves } from '@/scripts/accuracy/curveAnalysis';

type EnergyFunction = (distance: number) => number;

const BOND_LENGTH = 1.5;
/** Spaced as the DFT labels are, around an estimate of the bond length that is 5% too short. */
const SPARSE_DISTANCES = [0.74, 0.87, 1, 1.17, 1.45, 1.85, 2.4].map(factor => 1.425 * factor);
const DENSE_DISTANCES = Array.from({ length: 3500 }, (_, index) => 1 + 0.002 * index);

function computeMorseEnergy(distance: number): number {
  return 4 * (1 - Math.exp(-2.5 * (distance - BOND_LENGTH))) ** 2 - 4;
}

/** Adds a Gaussian of `heightEv` at 5 Å to the Morse curve. */
function addGaussian(heightEv: number): EnergyFunction {
  return distance => computeMorseEnergy(distance) + heightEv * Math.exp(-20 * (distance - 5) ** 2);
}

function compareFunctions(
  computeEnergy: EnergyFunction,
  computeReferenceEnergy: EnergyFunction = computeMorseEnergy,
  referenceDistances = SPARSE_DISTANCES
) {
  const referencePoints = referenceDistances.map(distance => {
    const energy = computeReferenceEnergy(distance);
    return { distance, energy, slope: (computeReferenceEnergy(distance + 1e-7) - energy) / 1e-7 };
  });
  const curve = DENSE_DISTANCES.map(distance => ({ distance, energy: computeEnergy(distance) }));
  return compareCurves(curve, referencePoints);
}

it('finds the minimum between sparse reference points within 0.005 Å', () => {
  expect(compareFunctions(computeMorseEnergy).referenceBondLength).toBeCloseTo(BOND_LENGTH, 2);
});

it.each([[[1.2, 1.4]], [[1.6, 2]], [[]]])('finds no minimum from points at %j Å', distances => {
  const comparison = compareFunctions(computeMorseEnergy, computeMorseEnergy, distances);

  expect(comparison.referenceBondLength).toBeNaN();
});

it('finds no false well or barrier in a Morse curve', () => {
  expect(compareFunctions(computeMorseEnergy)).toMatchObject({ falseWellEv: 0, falseBarrierEv: 0 });
});

it('measures the depth of a well that the reference lacks', () => {
  expect(compareFunctions(addGaussian(-0.3)).falseWellEv).toBeCloseTo(0.3, 1);
});

it('measures a well inside the repulsive wall', () => {
  const curve = [9, 4, 6, -1, 0].map((energy, index) => ({ distance: index + 1, energy }));

  expect(compareCurves(curve, []).falseWellEv).toBe(2);
});

it('accepts a second well that the reference also has', () => {
  const comparison = compareFunctions(addGaussian(-0.3), addGaussian(-0.3), DENSE_DISTANCES);

  expect(comparison.falseWellEv).toBeCloseTo(0, 3);
});

it('reports a maximum with no minimum behind it as a barrier, not as a well', () => {
  expect(compareFunctions(addGaussian(0.3))).toMatchObject({
    falseWellEv: expect.closeTo(0, 2),
    falseBarrierEv: expect.closeTo(0.3, 2),
  });
});
