import { workspaceSceneStore } from './scene';

const listeners = new Set<() => void>();

/** Calls `listener` on each `resetTrajectory`. Returns the function that unsubscribes it. */
export function subscribeToTrajectoryReset(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Discards everything that refers to the atom indices of the previous trajectory. */
export function resetTrajectory(): void {
  workspaceSceneStore.setState({ highlightedAtoms: [], followedAtoms: null });
  listeners.forEach(listener => listener());
}
