import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Molecule } from '@/src/chemistry/topology';

import { CLIP_INTERVAL_STEPS, ClipRecorder } from './ClipRecorder';
import { createEvent } from './events';
import { SampleCollector } from './SampleCollector';
import { MAX_CONFIRMATION_DELAY_STEPS, TopologyTracker } from './TopologyTracker';
import {
  SAMPLE_INTERVAL_STEPS,
  type ObservedState,
  type ReactionEvent,
  type TrajectoryAnalyzer,
} from './types';

/**
 * Returns an analyzer for one run that starts with `initialMolecules`. All of its work is scheduled
 * by step number, so its results do not depend on when `drainReport` is called.
 */
export function createTrajectoryAnalyzer(
  elements: readonly ElementSymbol[],
  initialMolecules: Molecule[]
): TrajectoryAnalyzer {
  const topologyTracker = new TopologyTracker(elements, initialMolecules);
  const clipRecorder = new ClipRecorder(elements.length, MAX_CONFIRMATION_DELAY_STEPS);
  const sampleCollector = new SampleCollector(elements.length);
  const events: ReactionEvent[] = [];

  function observeState(state: ObservedState): void {
    sampleCollector.addPressure(state.pressureBar);
    if (state.step % CLIP_INTERVAL_STEPS === 0) {
      clipRecorder.addFrame(state);
    }
    if (state.step % SAMPLE_INTERVAL_STEPS === 0) {
      const { topology, reactions } = topologyTracker.updateTopology(state);
      sampleCollector.addSample(state, topology);
      for (const event of reactions.map(createEvent)) {
        events.push(event);
        clipRecorder.addEvent(event);
      }
    }
  }

  return {
    observeState,
    getTopology: positions => topologyTracker.getTopology(positions),
    drainReport: () => ({
      events: events.splice(0),
      clips: clipRecorder.drainClips(),
      samples: sampleCollector.drainSamples(),
    }),
  };
}
