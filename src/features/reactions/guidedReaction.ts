import type { SpeciesCounts } from '@/src/chemistry/species';
import type { Example } from '@/src/features/examples/example';
import type { AtomPair } from '@/src/features/viewer/types';

/** A spring whose rest length moves from the bond's length at the start of the step. */
export interface BondRestraint {
  atomIndices: AtomPair;
  /** The final rest length in Å. */
  targetLength: number;
  /** The force cap in eV/Å. */
  maxForce: number;
}

/** A bond that a step forms or breaks. The screen marks it and shows its length. */
export interface SteeredBond extends BondRestraint {
  kind: 'forming' | 'breaking';
  /** In Å. The step completes if a forming bond ends shorter, and a breaking bond longer. */
  completionLength: number;
  /** The spring never resists the change, so the bond can run ahead of the rest length. */
  isOneSided?: boolean;
}

export interface ReactionStep {
  title: string;
  /** In a student's words. */
  caption: string;
  /** The time in which the rest lengths reach their targets. */
  rampPs: number;
  /** At least `rampPs`. The remainder lets the thermostat remove the heat of reaction. */
  durationPs: number;
  changes: readonly SteeredBond[];
  /** Bonds of other steps. They keep a later reactant nearby, or an earlier product away. */
  heldBonds?: readonly BondRestraint[];
  /** Atoms that have left or leave in this step. The camera follows the others. */
  unframedAtoms?: readonly number[];
  /** Two or more atoms whose plane the camera turns to face. By default it does not turn. */
  alignmentAtoms?: readonly number[];
}

export interface GuidedReaction {
  /** Gives the reaction its id, title and charge. */
  example: Example;
  /** The relaxed reactants, seen along z. No other coordinates are given. */
  xyz: string;
  /** The thermostat's target. It is low, so that thermal noise does not hide the energy curve. */
  temperatureK: number;
  steps: readonly ReactionStep[];
  /** The overall equation, for display. */
  equation: string;
  products: SpeciesCounts;
}

export function computeDurationPs(steps: readonly ReactionStep[]): number {
  return steps.reduce((sum, step) => sum + step.durationPs, 0);
}
