import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  MAX_LIFETIME_FACTOR,
  ReactionDetector,
  type Reaction,
  type ReactionTiming,
} from '@/src/chemistry/reactionEvents';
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

  /** Returns the topology of the state, and the reactions that are confirmed at its step. */
  updateTopology(state: ObservedState): { topology: Topology; reactions: Reaction[] } {
    const { elements, moleculeTracker, reactionDetector } = this;
    const { step, positions, partialCharges } = state;
    const proximity = this.findClosePairs(positions);
    const previousMolecules = moleculeTracker.molecules;
    moleculeTracker.updateMolecules(step, { elements, positions }, proximity, partialCharges);
    if (moleculeTracker.molecules !== previousMolecules) {
      reactionDetector.observeMolecules(step, moleculeTracker.molecules);
    }
    const reactions = reactionDetector.confirmReactions(step);
    return { topology: this.getTopology(positions, proximity), reactions };
  }

  /** Bond orders and charges follow each update. The molecules wait for a confirmed reaction. */
  getTopology(positions: Float64Array, proximity = this.findClosePairs(positions)): Topology {
    const { elements, moleculeTracker, reactionDetector } = this;
    const topology = createTopology({ elements, positions }, moleculeTracker.molecules, proximity);
    return { ...topology, molecules: reactionDetector.molecules };
  }

  private findClosePairs(positions: Float64Array): Proximity {
    const { elements, neighborList } = this;
    return measureProximity({ elements, positions }, neighborList.listPairs(positions));
  }
}
