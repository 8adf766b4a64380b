import { createFakePotential } from '@/dev/potential.fake';
import {
  addPeriodicCheck,
  CHECK_INTERVAL,
  computeReferenceValues,
  matchesReference,
} from '@/src/engine/referenceCheck';
import type { Potential, PotentialResult } from '@/src/potential/potential';
import { WATER } from '@/test/support/simulation';

const correctPotential = createFakePotential();
const expectedValues = computeReferenceValues(correctPotential);

function createFaultyPotential(corruptResult: (result: PotentialResult) => void): Potential {
  return {
    evaluate(...parameters) {
      const result = correctPotential.evaluate(...parameters);
      corruptResult(result);
      return result;
    },
  };
}

describe('matchesReference', () => {
  it('accepts a rounding difference', () => {
    const potential = createFaultyPotential(result => (result.energy += 1e-4));

    expect(matchesReference(potential, expectedValues)).toBe(true);
  });

  it.each<[string, (result: PotentialResult) => void]>([
    ['a wrong energy', result => (result.energy += 0.1)],
    ['one wrong force component', result => (result.forces[7] += 0.1)],
    ['NaN', result => (result.energy = NaN)],
  ])('rejects %s', (_, corruptResult) => {
    expect(matchesReference(createFaultyPotential(corruptResult), expectedValues)).toBe(false);
  });
});

describe('addPeriodicCheck', () => {
  function countMismatchesInOneInterval(potential: Potential): number {
    const onMismatch = jest.fn();
    const checkedPotential = addPeriodicCheck(potential, expectedValues, onMismatch);
    for (let index = 0; index < CHECK_INTERVAL; index++) {
      checkedPotential.evaluate(WATER.elements, WATER.positions, 0);
    }
    return onMismatch.mock.calls.length;
  }

  it('reports nothing for a correct potential', () => {
    expect(countMismatchesInOneInterval(correctPotential)).toBe(0);
  });

  it('reports a potential whose results change after warm-up', () => {
    let evaluationCount = 0;
    const potential = createFaultyPotential(result => {
      result.energy += ++evaluationCount > 100 ? 1 : 0;
    });

    expect(countMismatchesInOneInterval(potential)).toBe(1);
  });
});
