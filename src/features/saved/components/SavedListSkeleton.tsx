import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { Card } from '@/src/components/ui/Card';
import { TILE_SIZE } from '@/src/components/ui/Tile';
import { CELL_PADDING, useListLayout } from '@/src/components/ui/useListLayout';
import { useTheme } from '@/src/context/theme';

const ROW_OPACITIES = [1, 0.6, 0.3];

export function SavedListSkeleton() {
  const fill = { backgroundColor: useTheme().colors.inset };
  const { padding } = useListLayout();

  return (
    <View accessible role="progressbar" aria-label="Loading saved structures" style={padding}>
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: SPACING.md, margin: CELL_PADDING },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.tile },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
  title: { width: '60%', height: 14, borderRadius: 7 },
  subtitle: { width: '40%', height: 12, borderRadius: 6 },
});
