import type { SpeciesCounts } from '@/src/chemistry/species';
import { sumValues } from '@/src/chemistry/sum';
import type { Example } from '@/src/features/examples/example';
import type { AtomPair } from '@/src/features/viewer/types';

/** The springs rest this long after each ramp, so that the smoothed curve reaches a peak's height. */
export const HOLD_DURATION_PS = 0.1;

export interface SteeredDistance {
  atomIndices: AtomPair;
  /** In Å, at the end of each of the step's ramps. The last length also serves any further ramp. */
  targetLengths: readonly number[];
}

/** A bond that a step forms or breaks. The screen marks it and shows its length. */
export interface SteeredBond extends SteeredDistance {
  kind: 'forming' | 'breaking';
}

export interface ReactionStep {
  title: string;
  /** In a student's words. */
  caption: string;
  /** In each ramp, the rest length of every spring moves linearly to its next target. */
  rampDurationsPs: readonly number[];
  changes: readonly SteeredBond[];
  /** Weak, unmarked springs. They keep other molecules in view, or select a conformer. */
  heldDistances?: readonly SteeredDistance[];
  /** Two or more atoms whose plane the camera turns to face. By default it does not turn. */
  alignmentAtoms?: readonly number[];
}

export interface GuidedReaction {
  /** Gives the reaction its id, title and charge. */
  example: Example;
  /** The relaxed reactants, seen along z. No other coordinates are given. */
  xyz: string;
  steps: readonly ReactionStep[];
  /** The overall equation, for display. */
  equation: string;
  products: SpeciesCounts;
}

export function computeDurationPs(steps: readonly ReactionStep[]): number {
  return sumValues(
    steps.flatMap(step => step.rampDurationsPs).map(rampPs => rampPs + HOLD_DURATION_PS)
  );
}
