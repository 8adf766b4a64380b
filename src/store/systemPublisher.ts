import { findNewBonds, simplifyBareSkeletons } from '@/src/chemistry/editing';
import {
  extractStructure,
  extractVelocities,
  type Box,
  type SystemState,
} from '@/src/chemistry/system';
import {
  createTopology,
  perceiveTopology,
  sumCharges,
  type Molecule,
} from '@/src/chemistry/topology';
import { MoleculePerceiver } from '@/src/chemistry/topology/MoleculePerceiver';
import { convertStepsToPs } from '@/src/simulation/units';

import { getEngineState } from './engineSession';
import { computeAtomsTemperature, evaluateSystem } from './evaluation';
import { workspaceSceneStore, type SceneTransition } from './scene';
import {
  getRunState,
  IDLE_RUN,
  useWorkspaceStore,
  type RunState,
  type TrajectoryPoint,
} from './workspace';

/** An edit or a drag leaves most molecules as they were, and those are not solved again. */
const perceiver = new MoleculePerceiver();

export function getSceneBoxLength({ boxEnabled, boxLength }: Box): number | null {
  return boxEnabled ? boxLength : null;
}

/** Shows `system` in the 3D view. Known `molecules` stand while their charges sum to its charge. */
export function publishSystemScene(
  system: SystemState,
  transition: SceneTransition,
  molecules?: Molecule[]
): void {
  const structure = extractStructure(system.atoms);
  const { partialCharges } = workspaceSceneStore.getState();
  const topology =
    molecules && sumCharges(molecules) === system.charge
      ? createTopology(structure, molecules)
      : perceiveTopology(structure, system.charge, {
          intendedBonds: findNewBonds(system.atoms),
          perceiver,
        });
  workspaceSceneStore.setState({
    structure,
    topology: simplifyBareSkeletons(topology, system.atoms),
    velocities: extractVelocities(system.atoms),
    // The previous charges stand until the evaluation, so that colours do not flicker in a drag.
    partialCharges: partialCharges?.length === system.atoms.length ? partialCharges : null,
    boxLength: getSceneBoxLength(system),
    transition,
  });
}

/**
 * Makes `system` current at dynamics step `step`. The caller must have stopped the run. Pass the
 * run's `molecules` when no bond changed, because one frame can show a vibration as a broken bond.
 */
export function publishSystem(
  system: SystemState,
  { step, molecules, recording }: TrajectoryPoint,
  transition: SceneTransition
): void {
  publishSystemScene(system, transition, molecules);
  useWorkspaceStore.setState({
    system,
    molecules: workspaceSceneStore.getState().topology.molecules,
    run: createStoppedRunState(system, step, transition),
    recording,
    recordedFrame: null,
  });
  void evaluateSystem();
}

function createStoppedRunState(
  { atoms }: SystemState,
  step: number,
  transition: SceneTransition
): RunState {
  if (atoms.length === 0) {
    return IDLE_RUN;
  }
  const previous = getRunState();
  const staysPaused = previous.status === 'paused' && transition !== 'load';
  return {
    ...IDLE_RUN,
    status: staysPaused || step > 0 ? 'paused' : 'idle',
    step,
    timePs: convertStepsToPs(step),
    // A ready engine replies within a frame, so the previous energy stands until then.
    energyEv: getEngineState() === 'ready' ? previous.energyEv : null,
    temperatureK: computeAtomsTemperature(atoms),
  };
}
