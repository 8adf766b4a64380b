import { useSavedStore } from '@/src/features/saved/savedStore';
import { subscribeToLiveSystem, usePlaybackStore } from '@/src/features/timeline/playbackStore';
import { startPersistence } from '@/src/store/persistence';

import { launchStore } from './workspaceStore';

/** The stores with their engine and storage, but no screens. Needs fake timers and mocked storage. */
export class HeadlessApp {
  engine = launchStore();
  persistence = startPersistence();
  private unsubscribeFromLiveSystem = subscribeToLiveSystem();

  /** Ends the app without a chance to save. */
  forceQuit(): void {
    this.persistence.stop();
    this.engine.disconnect();
    this.unsubscribeFromLiveSystem();
    usePlaybackStore.setState(usePlaybackStore.getInitialState(), true);
    useSavedStore.setState(useSavedStore.getInitialState(), true);
  }

  /** Force-quits once the writes in progress have finished, and waits for the next restore. */
  async relaunch(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    this.forceQuit();
    this.engine = launchStore();
    this.persistence = startPersistence();
    this.unsubscribeFromLiveSystem = subscribeToLiveSystem();
    await jest.advanceTimersByTimeAsync(20);
  }
}
