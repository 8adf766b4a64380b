import { createDiatomic } from '@/scripts/accuracy/diatomics';
import { observeRun } from '@/scripts/accuracy/observeRun';
import { createLongRunSystems } from '@/scripts/accuracy/stabilitySystems';
import { findSpecies } from '@/src/chemistry/species';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import { createPotentialResult, type Potential } from '@/src/potential/potential';

const HYDROGEN = createSystem(createDiatomic(['H', 'H'], 0.72), { targetTemperature: 10 });

/** Relaxes and runs H₂ on a spring along x whose `restLength` is in Å. */
function observeSpring(restLength: number, { relax = true } = {}) {
  const stiffness = 30;
  const potential: Potential = {
    evaluate(elements, positions, _charge, output = createPotentialResult(elements.length)) {
      const extension = positions[3] - positions[0] - restLength;
      output.energy = (stiffness * extension ** 2) / 2;
      output.forces.set([stiffness * extension, 0, 0, -stiffness * extension, 0, 0]);
      return output;
    },
  };
  return observeRun(potential, HYDROGEN, { relax, durationPs: 0.01 });
}

it('finds no fault in a vibrating molecule', () => {
  expect(observeSpring(0.72)).toEqual({
    name: 'H2 at charge 0',
    isFinite: true,
    isStable: true,
    overlap: null,
    hasKeptBonds: true,
    clusterCount: 1,
  });
});

it('reports a NaN from the potential', () => {
  expect(observeSpring(NaN)).toMatchObject({ isFinite: false, isStable: false });
});

it('distinguishes an excessive speed from a NaN', () => {
  expect(observeSpring(100, { relax: false })).toMatchObject({ isFinite: true, isStable: false });
});

it('reports two atoms within 0.5 Å', () => {
  expect(observeSpring(0.4).overlap).toMatchObject({ pair: 'H–H' });
});

it('reports a broken bond', () => {
  expect(observeSpring(2).hasKeptBonds).toBe(false);
});

it('counts the clusters of a system that has separated', () => {
  expect(observeSpring(6).clusterCount).toBe(2);
});

it('has caffeine, one lactic acid and a water drop as its long runs', () => {
  const species = createLongRunSystems().map(({ atoms }) => findSpecies(extractStructure(atoms)));

  expect(species).toEqual([{ C8H10N4O2: 1 }, { C3H6O3: 1 }, { H2O: 98 }]);
});
