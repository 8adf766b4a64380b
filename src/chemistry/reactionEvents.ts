import { listNeighbors } from './bonds';
import { findConnectedComponents } from './connectedComponents';
import type { Molecule } from './species';

/** `reactants` and `products` hold the same atoms. */
export interface Reaction {
  /** The step at which the first reactant ceased to exist. */
  step: number;
  reactants: Molecule[];
  products: Molecule[];
}

export interface ReactionTiming {
  /** A reaction is confirmed once all of its products have existed for this long. */
  minLifetimeSteps: number;
  /** In a hot liquid the products may never settle, so a reaction this old is confirmed as it is. */
  maxPendingSteps: number;
}

interface PendingReaction {
  reaction: Reaction;
  confirmationStep: number;
}

const NO_REACTIONS: readonly Reaction[] = [];

/**
 * Turns the instantaneous molecules of a trajectory into reactions. It compares them with the last
 * confirmed molecules, so a collision or a vibration that restores those leaves no trace, and the
 * reactions always add up to `molecules`.
 */
export class ReactionDetector {
  private pendingReactions: PendingReaction[] = [];
  /** The step since which each unconfirmed molecule has existed, by its key. */
  private formationSteps = new Map<string, number>();
  /** The step since which each confirmed molecule has been missing. */
  private disappearanceSteps = new Map<Molecule, number>();

  constructor(
    private confirmedMolecules: Molecule[],
    private readonly timing: ReactionTiming
  ) {}

  /** The confirmed molecules. The array is replaced only when a reaction is confirmed. */
  get molecules(): Molecule[] {
    return this.confirmedMolecules;
  }

  /** Call whenever a bond has formed or broken. */
  observeMolecules(step: number, molecules: readonly Molecule[]): void {
    const getFormationStep = (molecule: Molecule) =>
      this.formationSteps.get(getMoleculeKey(molecule)) ?? step;
    const getDisappearanceStep = (molecule: Molecule) =>
      this.disappearanceSteps.get(molecule) ?? step;

    const missingMolecules = subtractMolecules(this.confirmedMolecules, molecules);
    const newMolecules = subtractMolecules(molecules, this.confirmedMolecules);
    this.formationSteps = new Map(
      newMolecules.map(molecule => [getMoleculeKey(molecule), getFormationStep(molecule)])
    );
    this.disappearanceSteps = new Map(
      missingMolecules.map(molecule => [molecule, getDisappearanceStep(molecule)])
    );

    this.pendingReactions = groupBySharedAtoms(missingMolecules, newMolecules).map(sides => {
      const startStep = Math.min(...sides.reactants.map(getDisappearanceStep));
      const endStep = Math.max(...sides.products.map(getFormationStep));
      return {
        reaction: { step: startStep, ...sides },
        confirmationStep: Math.min(
          endStep + this.timing.minLifetimeSteps,
          startStep + this.timing.maxPendingSteps
        ),
      };
    });
  }

  /** Returns the reactions that are confirmed at `step`, and applies them to `molecules`. */
  confirmReactions(step: number): readonly Reaction[] {
    // Most steps have nothing pending, and allocate nothing.
    return this.pendingReactions.length === 0 ? NO_REACTIONS : this.applyDueReactions(step);
  }

  private applyDueReactions(step: number): Reaction[] {
    const reactions = this.pendingReactions
      .filter(pending => pending.confirmationStep <= step)
      .map(pending => pending.reaction);
    for (const reaction of reactions) {
      this.pendingReactions = this.pendingReactions.filter(other => other.reaction !== reaction);
      this.confirmedMolecules = subtractMolecules(this.confirmedMolecules, reaction.reactants)
        .concat(reaction.products)
        .sort((a, b) => a.atomIndices[0] - b.atomIndices[0]);
    }
    return reactions;
  }
}

/** Returns `molecules` as they were before `reactions`, which are ordered newest first. */
export function revertReactions(
  molecules: readonly Molecule[],
  reactions: readonly Reaction[]
): Molecule[] {
  const moleculeByAtom: Molecule[] = [];
  for (const molecule of molecules.concat(reactions.flatMap(reaction => reaction.reactants))) {
    for (const atomIndex of molecule.atomIndices) {
      moleculeByAtom[atomIndex] = molecule;
    }
  }
  return [...new Set(moleculeByAtom)];
}

function getMoleculeKey(molecule: Molecule): string {
  return molecule.atomIndices.join();
}

function subtractMolecules(molecules: readonly Molecule[], excluded: readonly Molecule[]) {
  const excludedKeys = new Set(excluded.map(getMoleculeKey));
  return molecules.filter(molecule => !excludedKeys.has(getMoleculeKey(molecule)));
}

/** Splits two groupings of the same atoms into the smallest parts that exchange no atom. */
function groupBySharedAtoms(reactants: Molecule[], products: Molecule[]): Omit<Reaction, 'step'>[] {
  // The graph's nodes are the reactants and then the products. Each atom is an edge.
  const nodes = [...reactants, ...products];
  const reactantNodeByAtom: number[] = [];
  reactants.forEach(({ atomIndices }, node) =>
    atomIndices.forEach(atomIndex => (reactantNodeByAtom[atomIndex] = node))
  );
  const edges = products.flatMap(({ atomIndices }, productIndex) =>
    atomIndices.flatMap(atom => [reactantNodeByAtom[atom], reactants.length + productIndex])
  );
  return findConnectedComponents(listNeighbors(nodes.length, edges)).map(component => ({
    reactants: component.filter(node => node < reactants.length).map(node => nodes[node]),
    products: component.filter(node => node >= reactants.length).map(node => nodes[node]),
  }));
}
