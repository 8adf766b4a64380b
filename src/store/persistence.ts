import { create } from 'zustand';

import { acceptEdit } from '@/src/chemistry/editing/result';
import type { SystemState } from '@/src/chemistry/system';
import { createLastSystemRecord } from '@/src/storage/lastSystem';
import { createPreferencesRecord } from '@/src/storage/preferences';
import { DEFAULT_PREFERENCES, type Preferences } from '@/src/storage/preferencesSchema';

import { applyEdit } from './applyEdit';
import { Autosave, type AutosaveFailure } from './Autosave';
import { setPreferences, usePreferencesStore } from './preferences';
import {
  getSystem,
  isSimulating,
  MAX_HISTORY_LENGTH,
  TRAJECTORY_START,
  updateRunState,
  useWorkspaceStore,
  type HistoryEntry,
} from './workspace';

/** Merges the many changes of a drag or a slider into few writes. */
export const EDIT_SAVE_DELAY_MS = 250;
export const RUN_SAVE_DELAY_MS = 2000;

export interface Persistence {
  /** Writes the system and the preferences now. */
  flushSaves(): Promise<void>;
  stop(): void;
}

interface AutosaveOutage {
  failure: AutosaveFailure;
  retrySave(): Promise<void>;
}

/** `outage` is set for as long as changes of the system do not reach the storage. */
export const useAutosaveStore = create<{ outage: AutosaveOutage | null }>()(() => ({
  outage: null,
}));

/** Restores the system and the preferences, and then saves each whenever it changes. */
export function startPersistence(): Persistence {
  const systemAutosave: Autosave<SystemState> = new Autosave({
    record: createLastSystemRecord(),
    getValue: getSystem,
    onRestore: restoreSystem,
    onFailureChange(failure) {
      const outage = failure && { failure, retrySave: () => systemAutosave.saveValue() };
      useAutosaveStore.setState({ outage });
    },
    readFailureMessage: 'Your last structure could not be restored.',
    writeFailureMessage: 'Your structure could not be autosaved. It is still open here.',
  });
  const preferencesAutosave = new Autosave({
    record: createPreferencesRecord(),
    getValue: usePreferencesStore.getState,
    onRestore: restorePreferences,
    readFailureMessage: 'Your view options could not be restored.',
    writeFailureMessage: 'Your view options could not be saved.',
  });

  // The system is read last, so that its toast is the one that stays when both reads fail.
  void preferencesAutosave.restoreValue();
  void systemAutosave.restoreValue().then(() => useWorkspaceStore.setState({ isRestored: true }));

  const unsubscribeFromWorkspace = useWorkspaceStore.subscribe(({ system, run }, previous) => {
    if (isSimulating(run.status) !== isSimulating(previous.run.status)) {
      void systemAutosave.saveValue();
    } else if (system !== previous.system) {
      systemAutosave.scheduleSave(
        isSimulating(run.status) ? RUN_SAVE_DELAY_MS : EDIT_SAVE_DELAY_MS
      );
    }
  });
  const unsubscribeFromPreferences = usePreferencesStore.subscribe(() =>
    preferencesAutosave.scheduleSave(EDIT_SAVE_DELAY_MS)
  );

  return {
    async flushSaves() {
      await Promise.all([systemAutosave.saveValue(), preferencesAutosave.saveValue()]);
    },
    stop() {
      unsubscribeFromWorkspace();
      unsubscribeFromPreferences();
      systemAutosave.stop();
      preferencesAutosave.stop();
    },
  };
}

/** A read can succeed after the user has begun to edit. Undo then leads to the stored system. */
function restoreSystem(system: SystemState): void {
  const { undoStack, redoStack, hasReadStoredSystem } = useWorkspaceStore.getState();
  // Persistence starts again after a render error, which the store survives.
  if (hasReadStoredSystem) {
    return;
  }
  useWorkspaceStore.setState({ hasReadStoredSystem: true });

  const entryCount = undoStack.length + redoStack.length;
  const hasAtoms = system.atoms.length > 0;
  if (entryCount === 0) {
    applyEdit(() => acceptEdit(system), { label: null, transition: 'load' });
    updateRunState({ status: hasAtoms ? 'paused' : 'idle' });
  } else if (hasAtoms) {
    const entry: HistoryEntry = {
      system,
      point: TRAJECTORY_START,
      label: 'New structure',
      transition: 'load',
      restoresOptions: true,
    };
    const newerEntries = entryCount < MAX_HISTORY_LENGTH ? undoStack : undoStack.slice(1);
    useWorkspaceStore.setState({ undoStack: [entry, ...newerEntries] });
  }
}

/** Preferences that the user changed before a late read take precedence over the stored ones. */
function restorePreferences(preferences: Preferences): void {
  if (usePreferencesStore.getState() === DEFAULT_PREFERENCES) {
    setPreferences(preferences);
  }
}
