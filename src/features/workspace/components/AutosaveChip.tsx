import { Chip } from '@/src/components/ui/Chip';
import type { AutosaveFailure } from '@/src/store/Autosave';
import { useAutosaveStore } from '@/src/store/persistence';
import { showToast } from '@/src/store/toast';

const CAUSES: Record<AutosaveFailure, string> = {
  read: 'Autosave is off until this device’s storage can be read.',
  write: 'Autosave is failing. Free some space on this device.',
};

/** Shown for as long as autosave fails. A press gives the cause, with Retry. */
export function AutosaveChip() {
  const outage = useAutosaveStore(state => state.outage);

  if (outage === null) {
    return null;
  }
  const action = { label: 'Retry', onPress: outage.retrySave };
  return (
    <Chip
      label="Not autosaved"
      icon="alert-triangle"
      variant="overlay"
      color="warningText"
      onPress={() => showToast(CAUSES[outage.failure], { tone: 'error', action })}
    />
  );
}
