import { findBonds, listNeighbors } from '@/src/chemistry/bonds';
import { getLibraryMolecule } from '@/src/chemistry/library';
import {
  concatenateStructures,
  translateStructure,
  type Structure,
} from '@/src/chemistry/structure';
import { ZERO_VECTOR } from '@/src/chemistry/vector';
import { rotateAtoms } from '@/src/simulation/experiments/atomGroups';
import type { ReactionPathInput } from '@/src/simulation/experiments/path/guideReaction';
import { drawRotation } from '@/src/simulation/experiments/path/PoseSampler';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';
import { RandomGenerator } from '@/src/simulation/random';

/** In Å, between the centres of consecutive reactants. */
const REACTANT_SPACING = 12;
const MOLECULE_LETTERS = 'abcd';

/**
 * One elementary reaction. `form` and `break` list pairs such as `a0-b1 a2H-b0`, where `a0` is the
 * first atom of the first reactant's SMILES, and `a2H` is a hydrogen on that reactant's third atom.
 */
export interface ReactionStep {
  name: string;
  /** Library names. */
  reactants: string[];
  form?: string;
  break?: string;
}

/** Returns the step's reactants, far apart and in random orientations. */
export function createStepInput(step: ReactionStep, seed: number): ReactionPathInput {
  const random = new RandomGenerator(seed);
  const species = step.reactants.map(getLibraryMolecule);
  const molecules = species.map(({ structure }, index) => {
    const rotation = { origin: ZERO_VECTOR, ...drawRotation(random) };
    rotateAtoms(structure.positions, [...structure.elements.keys()], rotation);
    return translateStructure(structure, [index * REACTANT_SPACING, 0, 0]);
  });
  const parseBonds = (kind: GuidedBond['kind']) =>
    (step[kind]?.split(' ') ?? []).map((pair): GuidedBond => {
      const [a, b] = pair.split('-').map(label => findAtomIndex(molecules, label));
      return { kind, atoms: [a, b] };
    });
  return {
    structure: molecules.reduce(concatenateStructures),
    charge: species.reduce((sum, { charge }) => sum + charge, 0),
    guidedBonds: [...parseBonds('form'), ...parseBonds('break')],
  };
}

function findAtomIndex(molecules: Structure[], label: string): number {
  const moleculeIndex = MOLECULE_LETTERS.indexOf(label[0]);
  const molecule = molecules[moleculeIndex];
  const offset = molecules.slice(0, moleculeIndex).flatMap(({ elements }) => elements).length;
  const atomIndex = parseInt(label.slice(1), 10);
  if (!label.endsWith('H')) {
    return offset + atomIndex;
  }
  const neighbors = listNeighbors(molecule.elements.length, findBonds(molecule).bonds)[atomIndex];
  return offset + Math.min(...neighbors.filter(index => molecule.elements[index] === 'H'));
}
