import { ColorLegend } from '@/src/features/viewer/components/ColorLegend';
import { usePreferencesStore } from '@/src/store/preferences';
import { useWorkspaceStore } from '@/src/store/workspace';

/** The scale of the speed or charge colours. The element bar explains the element colours. */
export function OverlayLegend({ width }: { width: number }) {
  const colorMode = usePreferencesStore(state => state.colorMode);
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  if (colorMode === 'element' || !hasAtoms) {
    return null;
  }
  return <ColorLegend colorMode={colorMode} elements={[]} style={{ width, maxWidth: '100%' }} />;
}
