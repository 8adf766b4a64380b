import { useKeepAwake } from 'expo-keep-awake';

import { isSimulating, useWorkspaceStore } from '@/src/store/workspace';

/** Keeps the screen on during a run or a relaxation. */
export function KeepAwake() {
  const isActive = useWorkspaceStore(state => isSimulating(state.run.status));
  return isActive ? <WakeLock /> : null;
}

function WakeLock() {
  // Android rejects the release when its activity is gone, which releases the lock anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
