import { clampToRange } from '@/src/chemistry/limits';
import {
  createTopology,
  listAtomIndices,
  renumberAtoms,
  sumCharges,
} from '@/src/chemistry/topology';
import {
  SAMPLE_INTERVAL_STEPS,
  type EventClip,
  type ReactionEvent,
} from '@/src/engine/analysis/types';
import { findSummary, type Recording } from '@/src/engine/recording/recording';
import type { SampleEnergies } from '@/src/engine/recording/sample';
import { getSample } from '@/src/engine/recording/sampleChunks';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';
import type { RecordedFrame } from '@/src/store/workspace';

/** What the scrubber plays: frames at a fixed interval, of the whole run or of one event. */
export interface Track {
  /** Null for the whole run. */
  event: ReactionEvent | null;
  firstStep: number;
  lastStep: number;
  intervalSteps: number;
  /** `step` must be the step of a frame. */
  getFrame(step: number): RecordedFrame;
}

export function createRunTrack({ elements, chunks, firstStep, lastStep }: Recording): Track {
  return {
    event: null,
    firstStep,
    lastStep,
    intervalSteps: SAMPLE_INTERVAL_STEPS,
    getFrame(step) {
      const { positions, velocities, partialCharges, topology, summary } = getSample(chunks, step);
      return {
        ...computeReadout(step, summary, elements.length),
        structure: { elements, positions: new Float64Array(positions) },
        topology,
        velocities,
        partialCharges,
        settings: summary.settings,
      };
    },
  };
}

/** Returns a track of the atoms of `event` only. */
export function createEventTrack(
  recording: Recording,
  event: ReactionEvent,
  clip: EventClip
): Track {
  const { firstStep, intervalSteps, potentialEnergiesEv, kineticEnergiesEv } = clip;
  const eventAtoms = listAtomIndices(event.reactants);
  const elements = eventAtoms.map(atomIndex => recording.elements[atomIndex]);
  const reactants = renumberAtoms(event.reactants, eventAtoms);
  const products = renumberAtoms(event.products, eventAtoms);
  return {
    event,
    firstStep,
    lastStep: firstStep + (potentialEnergiesEv.length - 1) * intervalSteps,
    intervalSteps,
    getFrame(step) {
      const frameIndex = (step - firstStep) / intervalSteps;
      const start = frameIndex * elements.length;
      const end = start + elements.length;
      const energies = {
        potentialEnergyEv: potentialEnergiesEv[frameIndex],
        kineticEnergyEv: kineticEnergiesEv[frameIndex],
      };
      const positions = new Float64Array(clip.positions.subarray(3 * start, 3 * end));
      const structure = { elements, positions };
      return {
        ...computeReadout(step, energies, recording.elements.length),
        structure,
        topology: createTopology(structure, step < event.step ? reactants : products),
        velocities: null,
        partialCharges: clip.partialCharges.subarray(start, end),
        settings: { ...findSummary(recording, step).settings, charge: sumCharges(reactants) },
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
export function interpolateFrame(track: Track, step: number): RecordedFrame {
  const { firstStep, intervalSteps } = track;
  const previousStep = firstStep + Math.floor((step - firstStep) / intervalSteps) * intervalSteps;
  const previous = track.getFrame(previousStep);
  if (step === previousStep) {
    return previous;
  }
  const nextPositions = track.getFrame(previousStep + intervalSteps).structure.positions;
  const fraction = (step - previousStep) / intervalSteps;
  const positions = previous.structure.positions.map(
    (coordinate, index) => coordinate + fraction * (nextPositions[index] - coordinate)
  );
  return { ...previous, structure: { ...previous.structure, positions } };
}

function computeReadout(step: number, energies: SampleEnergies, atomCount: number) {
  return {
    step,
    timePs: convertStepsToPs(step),
    energyEv: energies.potentialEnergyEv + energies.kineticEnergyEv,
    temperatureK: computeTemperature(energies.kineticEnergyEv, atomCount),
  };
}
