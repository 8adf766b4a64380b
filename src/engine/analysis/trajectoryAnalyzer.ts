import type { ElementSymbol } from '@/src/chemistry/elements';
import { formatEquation } from '@/src/chemistry/equation';
import {
  ReactionDetector,
  type Reaction,
  type ReactionTiming,
} from '@/src/chemistry/reactionEvents';
import { findMolecules, type Molecule } from '@/src/chemistry/species';
import { convertPsToSteps } from '@/src/simulation/units';

import { BondTracker } from './BondTracker';
import { CLIP_INTERVAL_STEPS, CLIP_MARGIN_STEPS, ClipRecorder } from './ClipRecorder';
import { SampleCollector } from './SampleCollector';
import {
  SAMPLE_INTERVAL_STEPS,
  type AnalysisReport,
  type ObservedState,
  type ReactionEvent,
  type TrajectoryAnalyzer,
} from './types';

/**
 * 30 fs outlasts a collision and three vibrations of an O–H bond, yet separates the steps of a chain
 * reaction in a dense gas. The limit on pending time keeps every bond change within the event's clip.
 */
const REACTION_TIMING: ReactionTiming = {
  minLifetimeSteps: convertPsToSteps(0.03),
  maxPendingSteps: CLIP_MARGIN_STEPS,
};

/**
 * Returns an analyzer for one run. All of its work is scheduled by step number, so its results do
 * not depend on when `drainReport` is called.
 *
 * `initialMolecules` continues an earlier analysis. By default they come from the initial state.
 */
export function createTrajectoryAnalyzer(
  elements: readonly ElementSymbol[],
  initialMolecules?: Molecule[]
): TrajectoryAnalyzer {
  const bondTracker = new BondTracker(elements);
  const clipRecorder = new ClipRecorder(elements.length, REACTION_TIMING.maxPendingSteps);
  const sampleCollector = new SampleCollector(elements.length);
  let reactionDetector: ReactionDetector | null = null;
  let hasUnobservedBonds = true;
  let reportedMolecules: Molecule[] | null = null;
  const events: ReactionEvent[] = [];

  function createReactionDetector({ positions }: ObservedState): ReactionDetector {
    bondTracker.updateBonds(positions);
    const molecules = initialMolecules ?? findMolecules(elements, bondTracker.listBonds());
    return new ReactionDetector(molecules, REACTION_TIMING);
  }

  function detectEvents(detector: ReactionDetector, { step, positions }: ObservedState): void {
    if (bondTracker.updateBonds(positions) || hasUnobservedBonds) {
      detector.observeMolecules(step, findMolecules(elements, bondTracker.listBonds()));
      hasUnobservedBonds = false;
    }
    for (const reaction of detector.confirmReactions(step)) {
      const event = createEvent(reaction, elements);
      events.push(event);
      clipRecorder.addEvent(event);
    }
  }

  function observeState(state: ObservedState): void {
    reactionDetector ??= createReactionDetector(state);
    if (state.step % SAMPLE_INTERVAL_STEPS === 0) {
      sampleCollector.addSample(state);
    }
    if (state.step % CLIP_INTERVAL_STEPS === 0) {
      clipRecorder.addFrame(state);
      detectEvents(reactionDetector, state);
    }
  }

  function drainReport(): AnalysisReport {
    const molecules = reactionDetector?.molecules ?? null;
    const report = {
      molecules: molecules === reportedMolecules ? null : molecules,
      events: events.splice(0),
      clips: clipRecorder.drainClips(),
      samples: sampleCollector.drainSamples(),
    };
    reportedMolecules = molecules;
    return report;
  }

  return { observeState, drainReport };
}

function createEvent(reaction: Reaction, elements: readonly ElementSymbol[]): ReactionEvent {
  const id = `${reaction.step}-${reaction.reactants[0].atomIndices[0]}`;
  return { ...reaction, id, equation: formatEquation(reaction, elements) };
}
