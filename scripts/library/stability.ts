import { listNeighbors } from '@/src/chemistry/bonds';
import { getLibraryStructure, type LibraryEntry } from '@/src/chemistry/library';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { computeTripleProduct, subtractVectors } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';
import { Simulation } from '@/src/simulation/Simulation';
import { convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';

const DURATION_PS = 1;
const TEMPERATURE_K = 300;
const SAMPLE_INTERVAL_STEPS = 200;

/** Relaxes `entry` and runs dynamics. Returns the first change of the molecule, or `null`. */
export function findInstability(potential: Potential, entry: LibraryEntry): string | null {
  const original = getLibraryStructure(entry);
  const settings = { charge: entry.charge, targetTemperature: TEMPERATURE_K };
  let structure = original;
  for (const task of ['relaxation', 'dynamics'] as const) {
    const simulation = new Simulation(potential, {
      ...createRunConfig(createSystem(structure, settings), task),
      endStep: convertPsToSteps(DURATION_PS),
    });
    structure = { elements: original.elements, positions: simulation.state.positions };
    do {
      advanceSteps(simulation, task === 'dynamics' ? SAMPLE_INTERVAL_STEPS : Infinity);
      const change =
        simulation.status === 'unstable'
          ? 'became unstable'
          : findChange(original, structure, entry.charge);
      if (change !== null) {
        return `${change} in ${task}`;
      }
    } while (simulation.status === 'running');
  }
  return null;
}

function advanceSteps(simulation: Simulation, stepCount: number): void {
  for (let step = 0; step < stepCount && simulation.status === 'running'; step++) {
    simulation.advanceStep();
  }
}

/** Compares two geometries of the same atoms. */
export function findChange(before: Structure, after: Structure, charge: number): string | null {
  const expected = identifyMolecules(before, charge);
  const actual = identifyMolecules(after, charge);
  if (actual.bonds !== expected.bonds || actual.moleculeCount !== expected.moleculeCount) {
    return 'changed its bonds';
  }
  const isSameIsomer = actual.keys === expected.keys && actual.handedness === expected.handedness;
  return isSameIsomer ? null : 'changed its stereochemistry';
}

/** A key tells cis from trans, but not mirror images apart, so each carbon's handedness is added. */
function identifyMolecules(structure: Structure, charge: number) {
  const { elements, positions } = structure;
  const { molecules } = perceiveTopology(structure, charge);
  const pairs = molecules.flatMap(molecule => molecule.bonds.map(bond => bond.atoms)).sort();
  const handedness = listNeighbors(elements.length, pairs.flat())
    .filter((neighbors, atomIndex) => elements[atomIndex] === 'C' && neighbors.length === 4)
    .map(neighbors => {
      const [origin, ...others] = neighbors.map(neighbor => getPosition(positions, neighbor));
      const [a, b, c] = others.map(position => subtractVectors(position, origin));
      return Math.sign(computeTripleProduct(a, b, c));
    });
  return {
    bonds: pairs.join(' '),
    moleculeCount: molecules.length,
    keys: molecules.map(molecule => molecule.key).join(' '),
    handedness: handedness.join(' '),
  };
}
