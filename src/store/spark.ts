import { acceptEdit, refuseEdit } from '@/src/chemistry/editing/result';
import { extractStructure, type SystemState } from '@/src/chemistry/system';
import { recordSpark } from '@/src/engine/recording/recording';
import { applySpark, selectSparkedMolecules } from '@/src/simulation/spark';

import { launchDynamics, syncSystem } from './activeRun';
import { applyEdit } from './applyEdit';
import { reportRefusal } from './edits';
import { getEngineSession } from './engineSession';
import { showToast } from './toast';
import { captureSnapshot, useWorkspaceStore } from './workspace';

/** Below this, the thermostat removes the heat of the spark before a fuel can burn. */
const MIN_FLAME_TEMPERATURE_K = 2500;

/** Splits the weakest bond of a few molecules and runs dynamics, as one undoable step. */
export async function triggerSpark(): Promise<void> {
  syncSystem();
  const { system, molecules: allMolecules, undoStack } = useWorkspaceStore.getState();
  const molecules = selectSparkedMolecules(allMolecules);
  if (molecules.length === 0) {
    reportRefusal(refuseEdit('noBonds'));
    return;
  }

  const input = { structure: extractStructure(system.atoms), molecules };
  const task = getEngineSession()?.client.startTask('findWeakestBonds', input);
  const splits = await task?.result.catch(() => null);
  if (!splits) {
    showToast('The spark needs the simulation, which is not available', { tone: 'error' });
    return;
  }
  // An edit, Undo or Redo in the meantime may have changed the atom indices.
  if (useWorkspaceStore.getState().undoStack === undoStack) {
    syncSystem();
    const { point } = captureSnapshot();
    applyEdit(current => acceptEdit(applySpark(current, splits)), {
      label: 'Spark',
      scope: 'run',
      point: { ...point, recording: point.recording && recordSpark(point.recording) },
    });
    launchDynamics();
    showFlameHint(system);
  }
}

function showFlameHint({ boxEnabled, isInsulated, targetTemperature }: SystemState): void {
  const losesHeat = !isInsulated && targetTemperature < MIN_FLAME_TEMPERATURE_K;
  if (!boxEnabled || losesHeat) {
    showToast('To keep a fuel burning, spark it in a small box at 3000 K');
  }
}
