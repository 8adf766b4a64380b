import { WakeLock } from '@/src/components/ui/WakeLock';
import { isSimulating, useWorkspaceStore } from '@/src/store/workspace';

/** Keeps the screen on during a run or a relaxation. */
export function KeepAwake() {
  const isActive = useWorkspaceStore(state => isSimulating(state.run.status));
  return isActive ? <WakeLock /> : null;
}
