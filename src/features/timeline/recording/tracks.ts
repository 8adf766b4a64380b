import type { ElementSymbol } from '@/src/chemistry/elements';
import { clampToRange } from '@/src/chemistry/limits';
import { createTopology, listAtomIndices, renumberAtoms } from '@/src/chemistry/topology';
import {
  SAMPLE_INTERVAL_STEPS,
  type EventClip,
  type ReactionEvent,
} from '@/src/engine/analysis/types';
import { computeTemperature } from '@/src/simulation/kinetics';
import type { RecordedFrame } from '@/src/store/recording';

import type { Recording } from './Recording';
import type { SampleEnergies } from './SampleBuffer';

/** Its energies and temperature are always those of the whole system. */
export type TrackFrame = RecordedFrame & SampleEnergies;

/** What the scrubber plays: frames at a fixed interval, of the whole run or of one event. */
export interface Track {
  /** Null for the whole run. */
  event: ReactionEvent | null;
  firstStep: number;
  lastStep: number;
  intervalSteps: number;
  /** `step` must be the step of a frame. */
  getFrame(step: number): TrackFrame;
}

/** Returns the samples that `recording` holds now. Its frames are valid until the run goes on. */
export function createRunTrack(recording: Recording): Track {
  const { elements, samples } = recording;
  return {
    event: null,
    firstStep: samples.firstStep,
    lastStep: samples.lastStep,
    intervalSteps: SAMPLE_INTERVAL_STEPS,
    getFrame(step) {
      const sample = samples.getSample(step);
      return { ...sample, elements, ...computeReadout(sample, elements.length) };
    },
  };
}

/** Returns a track of the atoms of `event` only. `elements` are those of the whole system. */
export function createEventTrack(
  elements: readonly ElementSymbol[],
  event: ReactionEvent,
  clip: EventClip
): Track {
  const { firstStep, intervalSteps, potentialEnergiesEv, kineticEnergiesEv } = clip;
  const eventAtoms = listAtomIndices(event.reactants);
  const eventElements = eventAtoms.map(atomIndex => elements[atomIndex]);
  const reactants = renumberAtoms(event.reactants, eventAtoms);
  const products = renumberAtoms(event.products, eventAtoms);
  const coordinateCount = 3 * eventElements.length;
  return {
    event,
    firstStep,
    lastStep: firstStep + (potentialEnergiesEv.length - 1) * intervalSteps,
    intervalSteps,
    getFrame(step) {
      const frameIndex = (step - firstStep) / intervalSteps;
      const start = frameIndex * coordinateCount;
      const energies = {
        potentialEnergyEv: potentialEnergiesEv[frameIndex],
        kineticEnergyEv: kineticEnergiesEv[frameIndex],
      };
      const structure = {
        elements: eventElements,
        positions: new Float64Array(clip.positions.subarray(start, start + coordinateCount)),
      };
      return {
        step,
        ...structure,
        topology: createTopology(structure, step < event.step ? reactants : products),
        velocities: null,
        ...energies,
        ...computeReadout(energies, elements.length),
      };
    },
  };
}

export function findNearestFrameStep(track: Track, step: number): number {
  const { firstStep, lastStep, intervalSteps } = track;
  const frameStep = firstStep + Math.round((step - firstStep) / intervalSteps) * intervalSteps;
  return clampToRange(frameStep, { min: firstStep, max: lastStep });
}

/** Returns the frame before `step`, with its positions moved linearly toward the next frame. */
export function interpolateFrame(track: Track, step: number): TrackFrame {
  const { firstStep, intervalSteps } = track;
  const previousStep = firstStep + Math.floor((step - firstStep) / intervalSteps) * intervalSteps;
  const previous = track.getFrame(previousStep);
  if (step === previousStep) {
    return previous;
  }
  const next = track.getFrame(previousStep + intervalSteps);
  const fraction = (step - previousStep) / intervalSteps;
  const positions = previous.positions.map(
    (coordinate, index) => coordinate + fraction * (next.positions[index] - coordinate)
  );
  return { ...previous, positions };
}

function computeReadout({ potentialEnergyEv, kineticEnergyEv }: SampleEnergies, atomCount: number) {
  return {
    energyEv: potentialEnergyEv + kineticEnergyEv,
    temperatureK: computeTemperature(kineticEnergyEv, atomCount),
  };
}
