import { loadSetup } from '@/src/store/history';

import { createExampleSetup, type Example } from './example';

/** Replaces the Workspace's system as one undoable edit, and sets up the run that the card claims. */
export function loadExample(example: Example): void {
  loadSetup(createExampleSetup(example), `Load ${example.title}`);
}
