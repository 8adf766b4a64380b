import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatFormula } from '@/src/chemistry/formula';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { ParsedXyz } from '@/src/chemistry/xyz';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Tile, TILE_SIZE } from '@/src/components/ui/Tile';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/theme';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

/** Shows what valid XYZ text holds, before it is applied. */
export function ParsedPreview({ parsed }: { parsed: ParsedXyz }) {
  const { colors } = useTheme();
  const { structure, charge, frameCount } = parsed;
  const formula = formatFormula(structure.elements);

  const details = [formatAtomCount(structure.elements.length)];
  if (frameCount > 1) {
    details.push(`Loads the first of ${frameCount} frames`);
  }
  if (charge !== null) {
    details.push(`Replace sets the charge to ${formatCharge(charge)}`);
  }
  useAnnouncement([formula, ...details].join('. '));

  return (
    <View aria-live="polite" style={[styles.preview, { backgroundColor: colors.raised }]}>
      <Tile gradient="blue">
        <StructureThumbnail structure={structure} width={TILE_SIZE} height={TILE_SIZE} />
      </Tile>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text font="bold" numberOfLines={2} style={styles.texts}>
            {formula}
          </Text>
          <Icon name="check-circle" size={18} color="successText" />
        </View>
        {details.map(detail => (
          <Text key={detail} variant="label" color="textMuted">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.tile,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
