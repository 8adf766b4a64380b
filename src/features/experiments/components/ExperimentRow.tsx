import { StyleSheet, View } from 'react-native';

import type { TileGradientName } from '@/constants/Colors';
import { SPACING } from '@/constants/Layout';
import { Card } from '@/src/components/ui/Card';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Tile } from '@/src/components/ui/Tile';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

/** In pt. */
const TILE_SIZES = { regular: 46, short: 38 };

export interface ExperimentSummary {
  title: string;
  description: string;
  icon: IconName;
  gradient: TileGradientName;
}

interface ExperimentRowProps {
  experiment: ExperimentSummary;
  onPress: () => void;
}

export function ExperimentRow({ experiment, onPress }: ExperimentRowProps) {
  const { title, description, icon, gradient } = experiment;
  const { isShort } = useScreenLayout();
  const tileSize = TILE_SIZES[isShort ? 'short' : 'regular'];

  return (
    <Card
      accessibilityLabel={`${title}, ${description}`}
      onPress={onPress}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <Tile gradient={gradient} width={tileSize} height={tileSize}>
        <Icon name={icon} size={22} color="textOnFill" />
      </Tile>
      <View style={styles.texts}>
        <Text font="bold">{title}</Text>
        <Text variant="label" color="textMuted">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 11 },
  shortCard: { paddingVertical: SPACING.xs, paddingHorizontal: 6 },
  texts: { flex: 1 },
});
