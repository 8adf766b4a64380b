import { StyleSheet } from 'react-native';

import { ColorLegend } from '@/src/features/viewer/components/ColorLegend';
import { usePreferencesStore } from '@/src/store/preferences';
import { useWorkspaceStore } from '@/src/store/workspace';

/** In pt, with its gap. */
const LEGEND_INSET = 56;

/** Returns the height that the legend covers. The element bar explains the element colours. */
export function useLegendInset(): number {
  const hasRamp = usePreferencesStore(state => state.colorMode !== 'element');
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  return hasRamp && hasAtoms ? LEGEND_INSET : 0;
}

/** The scale of the speed or charge colours. */
export function OverlayLegend() {
  const colorMode = usePreferencesStore(state => state.colorMode);
  if (useLegendInset() === 0) {
    return null;
  }
  return <ColorLegend colorMode={colorMode} elements={[]} style={styles.legend} />;
}

const styles = StyleSheet.create({
  legend: { width: 220, maxWidth: '100%' },
});
