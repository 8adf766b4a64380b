import { simplifyBareSkeletons } from '@/src/chemistry/editing';
import { extractStructure, extractVelocities, type Atom } from '@/src/chemistry/system';
import {
  contradictsPartialCharges,
  listBondPairs,
  perceiveTopology,
} from '@/src/chemistry/topology';
import { computeKineticEnergy, computeTemperature, createMasses } from '@/src/simulation/kinetics';

import { getEngineSession } from './engineSession';
import { workspaceSceneStore } from './scene';
import { getSystem, isSimulating, updateRunState, useWorkspaceStore } from './workspace';

/** Returns the kinetic energy in eV. */
export function computeAtomsKineticEnergy(atoms: readonly Atom[]): number {
  const masses = createMasses(atoms.map(atom => atom.element));
  return computeKineticEnergy(extractVelocities(atoms), masses);
}

/** Returns the instantaneous temperature in K. */
export function computeAtomsTemperature(atoms: readonly Atom[]): number {
  return computeTemperature(computeAtomsKineticEnergy(atoms), atoms.length);
}

/**
 * Updates the energy, maximum force and partial charges of a system that is not being simulated.
 * At most one request is in flight. An outdated reply is discarded and the request repeated.
 */
export async function evaluateSystem(): Promise<void> {
  const session = getEngineSession();
  const { atoms, charge } = getSystem();
  if (!session || session.isEvaluating || atoms.length === 0) {
    return;
  }

  session.isEvaluating = true;
  // A rejection means an unavailable engine or a non-finite result. The readout shows no energy.
  const evaluation = await session.client
    .evaluate(extractStructure(atoms), charge)
    .catch(() => null);
  session.isEvaluating = false;

  const { system, run, recordedFrame } = useWorkspaceStore.getState();
  if (isSimulating(run.status)) {
    return;
  }
  if (system.atoms !== atoms || system.charge !== charge) {
    return evaluateSystem();
  }
  if (!evaluation) {
    updateRunState({ energyEv: null });
    workspaceSceneStore.setState({ partialCharges: null });
    return;
  }
  updateRunState({
    energyEv: evaluation.energyEv + computeAtomsKineticEnergy(atoms),
    maxForce: evaluation.maxForce,
  });
  if (!recordedFrame) {
    publishPartialCharges(evaluation.partialCharges);
  }
}

/** An edit assigns the molecules' charges without the model, which may put them elsewhere. */
function publishPartialCharges(partialCharges: Float64Array): void {
  workspaceSceneStore.setState({ partialCharges });
  const { system, molecules, run } = useWorkspaceStore.getState();
  if (run.step === 0 && contradictsPartialCharges(molecules, partialCharges)) {
    const topology = perceiveTopology(extractStructure(system.atoms), system.charge, {
      partialCharges,
      intendedBonds: listBondPairs(molecules),
    });
    workspaceSceneStore.setState({ topology: simplifyBareSkeletons(topology, system.atoms) });
    useWorkspaceStore.setState({ molecules: topology.molecules });
  }
}
