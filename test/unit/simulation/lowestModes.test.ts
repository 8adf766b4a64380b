import { findLowestModes } from '@/src/simulation/lowestModes';
import { relaxStructure } from '@/src/simulation/relaxStructure';
import { combineArrays } from '@/src/simulation/vectorArrays';
import { PLANAR_AMMONIA } from '@/test/fixtures/saddlePoints';
import { computeEnergy, NEURAL_POTENTIAL } from '@/test/support/potential';
import { HYDROGEN_ATOM } from '@/test/support/simulation';

const SADDLE_POINT = {
  elements: PLANAR_AMMONIA.elements,
  positions: relaxStructure(NEURAL_POTENTIAL, PLANAR_AMMONIA, {
    charge: 0,
    minimumCheckEnabled: false,
  }).state.positions,
};

describe('findLowestModes', () => {
  it('finds a negative curvature at a saddle point', () => {
    const [lowest] = findLowestModes(NEURAL_POTENTIAL, SADDLE_POINT, { charge: 0 });

    expect(lowest.curvature).toBeLessThan(-1);
  });

  it('reports the second derivative of the energy along the mode', () => {
    const [{ curvature, direction }] = findLowestModes(NEURAL_POTENTIAL, SADDLE_POINT, {
      charge: 0,
    });

    const [lower, center, upper] = [-0.02, 0, 0.02].map(step =>
      computeEnergy({
        ...SADDLE_POINT,
        positions: combineArrays([SADDLE_POINT.positions, direction], [1, step]),
      })
    );

    expect(curvature / ((lower - 2 * center + upper) / 0.02 ** 2)).toBeCloseTo(1, 1);
  });

  it('finds the next mode when the lowest is excluded', () => {
    const [lowest] = findLowestModes(NEURAL_POTENTIAL, SADDLE_POINT, { charge: 0 });

    const [next] = findLowestModes(NEURAL_POTENTIAL, SADDLE_POINT, {
      charge: 0,
      excludedDirections: [lowest.direction],
    });

    expect(next.curvature).toBeGreaterThan(1);
  });

  it('finds no mode in a single atom', () => {
    expect(findLowestModes(NEURAL_POTENTIAL, HYDROGEN_ATOM, { charge: 0 })).toEqual([]);
  });
});
