import { appendAddHydrogens, runBuild, tapChain } from '@/scripts/building/builds';
import { survivesFirstRun } from '@/scripts/building/firstRuns';
import { relaxesToShape, SHAPES } from '@/scripts/building/shapes';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import { NEURAL_POTENTIAL } from '@/test/support/potential';
import { IDEAL_GAS_POTENTIAL } from '@/test/support/simulation';

it.each(SHAPES)('builds $name by taps and Relax', shape => {
  expect(relaxesToShape(NEURAL_POTENTIAL, shape, 0)).toBe(true);
});

it('rejects tapped methane that no force has moved', () => {
  expect(relaxesToShape(IDEAL_GAS_POTENTIAL, SHAPES[0], 0)).toBe(false);
});

it.each([
  ['Na and Cl', tapChain(['Na', 'Cl'])],
  ['I with Add H', appendAddHydrogens(tapChain(['I']))],
])('keeps the bond of tapped %s in a first run without Relax', (_name, build) => {
  expect(survivesFirstRun(NEURAL_POTENTIAL, runBuild(build, 0))).toBe(true);
});

describe('two Cl atoms 1.5 Å apart', () => {
  it('survive their first run when they were tapped', () => {
    expect(survivesFirstRun(NEURAL_POTENTIAL, runBuild(tapChain(['Cl', 'Cl']), 0))).toBe(true);
  });

  it('fly apart when they were pasted', () => {
    const pasted = createSystem(extractStructure(runBuild(tapChain(['Cl', 'Cl']), 0).atoms));

    expect(survivesFirstRun(NEURAL_POTENTIAL, pasted)).toBe(false);
  });
});
