// Compares a guided curve with the path that the Experiments find through the same conformer.

import { findBonds } from '@/src/chemistry/bonds';
import { findMinimum } from '@/src/chemistry/editing/findMinimum';
import type { Structure } from '@/src/chemistry/structure';
import type { AtomPair } from '@/src/chemistry/topology/types';
import { computeEnergyCurve, type EnergyPoint } from '@/src/features/reactions/energyCurve';
import type { Potential } from '@/src/potential/potential';
import { convertEnergy } from '@/src/simulation/energyUnits';
import { removePairs } from '@/src/simulation/experiments/bondGraph';
import { guideReaction } from '@/src/simulation/experiments/path/guideReaction';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';
import { runTask } from '@/src/simulation/task';

import type { GuidedFrame, GuidedRun } from './runGuidedReaction';

/** The guided steps that lead from one energy minimum to the next. They count from 1. */
export type StepRange = readonly [first: number, last: number];

interface Barrier {
  heightEv: number;
  peakTimePs: number;
}

/**
 * Measures from the curve's start, as the Experiments do. Around an ion, the molecules first settle
 * into a complex, so the barrier is the curve's largest climb.
 */
export function findCurveBarrier(curve: readonly EnergyPoint[], charge: number): Barrier {
  const energiesEv = curve.map(point => point.energyEv);
  const climbs = curve.map(({ timePs, energyEv }, index) => {
    const baselineEv = charge === 0 ? energiesEv[0] : Math.min(...energiesEv.slice(0, index + 1));
    return { heightEv: energyEv - baselineEv, peakTimePs: timePs };
  });
  return findMinimum(climbs, climb => -climb.heightEv);
}

export function measureGuidedBarrier(run: GuidedRun, steps: StepRange, charge: number): Barrier {
  const frames = listFrames(run, steps);
  const curve = computeEnergyCurve(run.state.energiesEv).filter(
    ({ timePs }) => timePs >= frames[0].timePs && timePs <= frames[frames.length - 1].timePs
  );
  return findCurveBarrier(curve, charge);
}

/** Returns the activation energy of the bonds that `steps` change, or null without such a path. */
export function findModelBarrierEv(
  potential: Potential,
  run: GuidedRun,
  steps: StepRange,
  charge: number
): number | null {
  const { elements } = run.state.structure;
  const frames = listFrames(run, steps);
  const [start, end] = [frames[0], frames[frames.length - 1]].map(({ positions }) => ({
    elements,
    positions,
  }));
  const { peakTimePs } = measureGuidedBarrier(run, steps, charge);
  const peakPose = findMinimum(frames, frame => Math.abs(frame.timePs - peakTimePs)).positions;
  const guidedBonds = listBondChanges(start, end);
  // One pose can miss a flat saddle point. The search then tries its own poses, as in the app.
  for (const pose of [peakPose, undefined]) {
    const path = runTask(guideReaction(potential, { structure: start, charge, guidedBonds, pose }));
    if (path.ok && path.hasExpectedProducts) {
      return path.activationEnergyKjPerMol / convertEnergy(1, 'kJ/mol');
    }
  }
  return null;
}

function listFrames({ stepFrames }: GuidedRun, [first, last]: StepRange): GuidedFrame[] {
  return stepFrames.slice(first - 1, last).flat();
}

function listBondChanges(start: Structure, end: Structure): GuidedBond[] {
  const [startPairs, endPairs] = [start, end].map(listBonds);
  return [
    ...removePairs(endPairs, startPairs).map((atoms): GuidedBond => ({ kind: 'form', atoms })),
    ...removePairs(startPairs, endPairs).map((atoms): GuidedBond => ({ kind: 'break', atoms })),
  ];
}

function listBonds(structure: Structure): AtomPair[] {
  const { bonds } = findBonds(structure);
  return Array.from({ length: bonds.length / 2 }, (_, index) => [
    bonds[2 * index],
    bonds[2 * index + 1],
  ]);
}
