import { loadSystem } from '@/src/store/history';
import { setPreferences } from '@/src/store/preferences';

import { createExampleSystem, type Example } from './example';

/** Replaces the Workspace's system as one undoable edit, and sets up the run that the card claims. */
export function loadExample(example: Example): void {
  loadSystem(createExampleSystem(example), `Load ${example.title}`);
  setPreferences({ speed: example.suggestedSpeed, isInsulated: false });
}
