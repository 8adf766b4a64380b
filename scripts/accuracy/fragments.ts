import { computeCentroid } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import {
  concatenateStructures,
  EMPTY_STRUCTURE,
  translateStructure,
  type ChargedStructure,
} from '@/src/chemistry/structure';
import { createSystem, type SystemSettings } from '@/src/chemistry/system';
import { addVectors, subtractVectors } from '@/src/chemistry/vector';
import type { Potential, PotentialResult } from '@/src/potential/potential';
import { packMolecules } from '@/src/simulation/packing/packMolecules';
import { relaxStructure, type RelaxationOptions } from '@/src/simulation/relaxStructure';
import { runTask } from '@/src/simulation/task';

import { readText } from '../cli/xyzInput';

/** `text` is a library name or a SMILES. */
export function readFragment(text: string): ChargedStructure {
  const result = readText(text);
  if (!result.ok) {
    throw new Error(`text must be a library name or a SMILES, got "${text}"`);
  }
  return { structure: result.structure, charge: result.charge };
}

/** Returns `count` copies of `fragment` in a drop, as the library sheet packs them. */
export function hydrateFragment(
  potential: Potential,
  fragment: ChargedStructure,
  waterCount: number,
  count = 1,
  box: Partial<Pick<SystemSettings, 'boxEnabled' | 'boxLength'>> = {}
): ChargedStructure {
  const charge = count * fragment.charge;
  const structure = runTask(
    packMolecules(potential, {
      existing: EMPTY_STRUCTURE,
      molecule: fragment.structure,
      count,
      solvent: getLibraryMolecule('Water').structure,
      solventCount: waterCount,
      settings: createSystem(EMPTY_STRUCTURE, { ...box, charge }),
    })
  );
  if (!structure) {
    throw new Error(`packing failed for waterCount ${waterCount}`);
  }
  return { structure, charge };
}

/** Returns both fragments, with the centre of `second` at `distance` along z from that of `first`. */
export function separateFragments(
  first: ChargedStructure,
  second: ChargedStructure,
  distance: number
): ChargedStructure {
  const centering = subtractVectors(
    computeCentroid(first.structure.positions),
    computeCentroid(second.structure.positions)
  );
  const movedSecond = translateStructure(second.structure, addVectors(centering, [0, 0, distance]));
  return {
    structure: concatenateStructures(first.structure, movedSecond),
    charge: first.charge + second.charge,
  };
}

export function relaxFragment(
  potential: Potential,
  { structure, charge }: ChargedStructure,
  options: Partial<RelaxationOptions> = {}
): ChargedStructure {
  const { state } = relaxStructure(potential, structure, {
    charge,
    minimumCheckEnabled: false,
    ...options,
  });
  return { structure: { elements: structure.elements, positions: state.positions }, charge };
}

export function evaluateFragment(
  potential: Potential,
  { structure, charge }: ChargedStructure
): PotentialResult {
  return potential.evaluate(structure.elements, structure.positions, charge);
}

export function computeEnergy(potential: Potential, fragment: ChargedStructure): number {
  return evaluateFragment(potential, fragment).energy;
}
