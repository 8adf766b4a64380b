import { setAtomVelocity } from '@/src/chemistry/editing/push';
import { ELEMENTS } from '@/src/chemistry/elements';
import { groupBySpecies } from '@/src/chemistry/species';
import { getAtomPosition, type Atom, type SystemState } from '@/src/chemistry/system';
import type { Molecule } from '@/src/chemistry/topology';
import {
  addScaledVector,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '@/src/chemistry/vector';

import { ATOMIC_MASS_UNIT } from './units';

/** The radicals of fewer molecules recombine in a small box before methane ignites. */
const MAX_SPARKED_COUNT = 10;
/**
 * The spark's energy over the bond's, by the number of hydrogen atoms in the bond. Vibration, rotation
 * and the thermostat each take a share, and slow fragments recombine in a small box. With more
 * energy, a hydrogen atom would near MAX_STABLE_SPEED, and a lone one takes nearly all of it.
 */
const ENERGY_FACTORS = [2.5, 1.25, 1.6];

/** A bond, and the two fragments that breaking it gives. */
export interface BondSplit {
  /** Atom indices. Each fragment starts with its atom of the bond. */
  fragments: [number[], number[]];
  energyEv: number;
}

/** Returns a few molecules that have a bond. The species take turns, so a dilute fuel is included. */
export function selectSparkedMolecules(molecules: readonly Molecule[]): Molecule[] {
  return groupBySpecies(molecules.filter(molecule => molecule.bonds.length > 0))
    .flatMap(species => species.map((molecule, rank) => ({ molecule, rank })))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_SPARKED_COUNT)
    .map(({ molecule }) => molecule);
}

/** Sends the fragments of each split apart along their bond, with no net momentum. */
export function applySpark(system: SystemState, splits: readonly BondSplit[]): SystemState {
  return { ...system, atoms: splits.reduce(addSplitVelocities, system.atoms) };
}

function addSplitVelocities(
  atoms: readonly Atom[],
  { fragments, energyEv }: BondSplit
): readonly Atom[] {
  const [start, end] = fragments.map(([atomIndex]) => getAtomPosition(atoms[atomIndex]));
  const direction = normalizeVector(subtractVectors(end, start));
  const masses = fragments.map(fragment =>
    fragment.reduce((sum, index) => sum + ELEMENTS[atoms[index].element].mass * ATOMIC_MASS_UNIT, 0)
  );
  const hydrogenIndices = fragments
    .map(([atomIndex]) => atomIndex)
    .filter(atomIndex => atoms[atomIndex].element === 'H');
  const isHydrogenLoss = hydrogenIndices.length === 1;
  const energyFactor = ENERGY_FACTORS[hydrogenIndices.length];
  // E = p²/2m₁ + p²/2m₂
  const momentum = Math.sqrt((2 * energyFactor * energyEv) / (1 / masses[0] + 1 / masses[1]));
  const speeds = [-momentum / masses[0], momentum / masses[1]];
  return atoms.map((atom, atomIndex) => {
    const side = fragments.findIndex(fragment => fragment.includes(atomIndex));
    if (side < 0) {
      return atom;
    }
    if (isHydrogenLoss && atomIndex === hydrogenIndices[0]) {
      // This replaces the thermal velocity, which could exceed the margin in either direction.
      const [vx, vy, vz] = scaleVector(direction, speeds[side]);
      return { ...atom, vx, vy, vz, isPushedFromRest: false };
    }
    return setAtomVelocity(
      atom,
      addScaledVector([atom.vx, atom.vy, atom.vz], direction, speeds[side])
    );
  });
}
