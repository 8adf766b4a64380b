import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatAtomCount } from '@/src/chemistry/labels';
import { Card, CARD_PRESSED_SCALE } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Text } from '@/src/components/ui/Text';
import { TILE_SIZE } from '@/src/components/ui/Tile';
import { readAtomCount, type SavedStructure } from '@/src/storage/savedStructures';

import { formatSavedDate } from '../labels';
import { SavedTile } from './SavedTile';

interface SavedCardProps {
  saved: SavedStructure;
  now: Date;
  onLoad: (saved: SavedStructure) => void;
  onOpenMenu: (saved: SavedStructure) => void;
}

export const SavedCard = memo(function SavedCard({
  saved,
  now,
  onLoad,
  onOpenMenu,
}: SavedCardProps) {
  const atomCount = formatAtomCount(readAtomCount(saved.xyz));
  const date = formatSavedDate(saved.createdAt, now);

  return (
    <Card style={styles.card}>
      <SpringPressable
        accessibilityLabel={`Load ${saved.name}, ${atomCount}, ${date}`}
        isRepeatable={false}
        pressedScale={CARD_PRESSED_SCALE}
        onPress={() => onLoad(saved)}
        style={styles.summary}
      >
        <SavedTile saved={saved} size={TILE_SIZE} />
        <View style={styles.texts}>
          <Text font="bold">{saved.name}</Text>
          <Text variant="label" color="textMuted">
            {atomCount} · {date}
          </Text>
          {saved.note !== '' && (
            <Text variant="label" color="textMuted" numberOfLines={1}>
              {saved.note}
            </Text>
          )}
        </View>
      </SpringPressable>
      <IconButton
        icon="more-horizontal"
        color="textMuted"
        accessibilityLabel={`Options for ${saved.name}`}
        onPress={() => onOpenMenu(saved)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
});
