import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  MAX_LIFETIME_FACTOR,
  ReactionDetector,
  type Reaction,
  type ReactionTiming,
} from '@/src/chemistry/reactionEvents';
import type { Structure } from '@/src/chemistry/structure';
import { createTopology, type Molecule, type Topology } from '@/src/chemistry/topology';
import {
  getSearchRadius,
  measureProximity,
  type Proximity,
} from '@/src/chemistry/topology/proximity';
import { convertPsToSteps } from '@/src/simulation/units';

import { MoleculeTracker } from './MoleculeTracker';
import { NeighborList } from './NeighborList';
import type { ObservedState } from './types';

/**
 * 30 fs outlasts a collision and three vibrations of an O–H bond, yet separates the steps of a chain
 * reaction in a dense gas.
 */
const REACTION_TIMING: ReactionTiming = {
  minLifetimeSteps: convertPsToSteps(0.03),
  maxPendingSteps: convertPsToSteps(0.5),
};

/** The longest time from a reaction's `step` to its `confirmationStep`. */
export const MAX_CONFIRMATION_DELAY_STEPS = MAX_LIFETIME_FACTOR * REACTION_TIMING.minLifetimeSteps;

/** Follows the topology of a run, and finds its reactions. */
export class TopologyTracker {
  private readonly neighborList: NeighborList;
  private readonly moleculeTracker: MoleculeTracker;
  private readonly reactionDetector: ReactionDetector;

  constructor(
    private readonly elements: readonly ElementSymbol[],
    initialMolecules: Molecule[]
  ) {
    this.neighborList = new NeighborList(elements.map(getSearchRadius));
    this.moleculeTracker = new MoleculeTracker(initialMolecules);
    this.reactionDetector = new ReactionDetector(initialMolecules, REACTION_TIMING);
  }

  /** Updates the molecules, and returns the reactions that are confirmed at this step. */
  detectReactions({ step, positions, partialCharges }: ObservedState): Reaction[] {
    const { moleculeTracker, reactionDetector } = this;
    const structure = { elements: this.elements, positions };
    const previousMolecules = moleculeTracker.molecules;
    moleculeTracker.updateMolecules(
      step,
      structure,
      this.findClosePairs(structure),
      partialCharges
    );
    if (moleculeTracker.molecules !== previousMolecules) {
      reactionDetector.observeMolecules(step, moleculeTracker.molecules);
    }
    return reactionDetector.confirmReactions(step);
  }

  /** Bond orders and charges change at once. The molecules change when a reaction is confirmed. */
  getTopology(positions: Float64Array): Topology {
    const structure = { elements: this.elements, positions };
    return {
      ...createTopology(structure, this.moleculeTracker.molecules, this.findClosePairs(structure)),
      molecules: this.reactionDetector.molecules,
    };
  }

  private findClosePairs(structure: Structure): Proximity {
    return measureProximity(structure, this.neighborList.listPairs(structure.positions));
  }
}
