import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatFormula } from '@/src/chemistry/formula';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { ParsedXyz } from '@/src/chemistry/xyz';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Tile, TILE_SIZE } from '@/src/components/ui/Tile';
import { useTheme } from '@/src/context/theme';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

/** Shows what valid XYZ text holds, before it is applied. */
export function ParsedPreview({ parsed }: { parsed: ParsedXyz }) {
  const { colors } = useTheme();
  const { structure, charge, frameCount } = parsed;

  return (
    <View aria-live="polite" style={[styles.preview, { backgroundColor: colors.raised }]}>
      <Tile gradient="blue">
        <StructureThumbnail structure={structure} width={TILE_SIZE} height={TILE_SIZE} />
      </Tile>
      <View style={styles.texts}>
        <Text font="bold" numberOfLines={2}>
          {formatFormula(structure.elements)}
        </Text>
        <Text variant="label" color="textMuted">
          {formatAtomCount(structure.elements.length)}
          {charge !== null && ` · charge ${formatCharge(charge)} on Replace`}
        </Text>
        {frameCount > 1 && (
          <Text variant="label" color="textMuted">
            Loads the first of {frameCount} frames
          </Text>
        )}
      </View>
      <Icon name="check-circle" color="successText" />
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
  texts: { flex: 1 },
});
