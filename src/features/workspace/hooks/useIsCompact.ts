import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

/** Returns whether the dock is under the 3D view of a short phone, where no row may be added. */
export function useIsCompact(): boolean {
  const { isShort, hasSidePanel } = useScreenLayout();
  return isShort && !hasSidePanel;
}
