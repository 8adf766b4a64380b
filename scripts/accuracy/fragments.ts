import { computeCentroid } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import {
  concatenateStructures,
  EMPTY_STRUCTURE,
  translateStructure,
  type Structure,
} from '@/src/chemistry/structure';
import { createSystem, type SystemSettings } from '@/src/chemistry/system';
import { addVectors, subtractVectors } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';
import { packMolecules } from '@/src/simulation/packing/packMolecules';
import { relaxStructure, type RelaxationOptions } from '@/src/simulation/relaxStructure';
import { runTask } from '@/src/simulation/task';

import { readText } from '../cli/xyzInput';

export interface Fragment extends Structure {
  charge: number;
}

/** `text` is a library name or a SMILES. */
export function readFragment(text: string): Fragment {
  const result = readText(text);
  if (!result.ok) {
    throw new Error(`text must be a library name or a SMILES, got "${text}"`);
  }
  return { ...result.structure, charge: result.charge };
}

/** Returns `count` copies of `fragment` in a drop, as the library sheet packs them. */
export function hydrateFragment(
  potential: Potential,
  fragment: Fragment,
  waterCount: number,
  count = 1,
  box: Partial<Pick<SystemSettings, 'boxEnabled' | 'boxLength'>> = {}
): Fragment {
  const charge = count * fragment.charge;
  const structure = runTask(
    packMolecules(potential, {
      existing: EMPTY_STRUCTURE,
      molecule: fragment,
      count,
      solvent: getLibraryMolecule('Water').structure,
      solventCount: waterCount,
      settings: createSystem(EMPTY_STRUCTURE, { ...box, charge }),
    })
  );
  if (!structure) {
    throw new Error(`packing failed for waterCount ${waterCount}`);
  }
  return { ...structure, charge };
}

/** Returns both fragments, with the centre of `second` at `distance` along z from that of `first`. */
export function separateFragments(first: Fragment, second: Fragment, distance: number): Fragment {
  const centering = subtractVectors(
    computeCentroid(first.positions),
    computeCentroid(second.positions)
  );
  const movedSecond = translateStructure(second, addVectors(centering, [0, 0, distance]));
  return { ...concatenateStructures(first, movedSecond), charge: first.charge + second.charge };
}

export function relaxFragment(
  potential: Potential,
  fragment: Fragment,
  options: Partial<RelaxationOptions> = {}
): Fragment {
  const { state } = relaxStructure(potential, fragment, {
    charge: fragment.charge,
    minimumCheckEnabled: false,
    ...options,
  });
  return { ...fragment, positions: state.positions };
}

export function computeEnergy(
  potential: Potential,
  { elements, positions, charge }: Fragment
): number {
  return potential.evaluate(elements, positions, charge).energy;
}
