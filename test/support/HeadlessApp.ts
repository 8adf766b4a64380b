import { useSavedStore } from '@/src/features/saved/savedStore';
import { startPersistence } from '@/src/store/persistence';

import { launchStore } from './workspaceStore';

/** The store with its engine and storage, but no screens. Needs fake timers and mocked storage. */
export class HeadlessApp {
  engine = launchStore();
  persistence = startPersistence();

  /** Ends the app without a chance to save. */
  forceQuit(): void {
    this.persistence.stop();
    this.engine.disconnect();
    useSavedStore.setState(useSavedStore.getInitialState(), true);
  }

  /** Force-quits once the writes in progress have finished, and waits for the next restore. */
  async relaunch(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    this.forceQuit();
    this.engine = launchStore();
    this.persistence = startPersistence();
    await jest.advanceTimersByTimeAsync(20);
  }
}
