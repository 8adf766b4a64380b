import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function WakeLock() {
  // Android rejects the release when its activity is gone, which releases the lock anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
