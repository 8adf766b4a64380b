import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatAtomCount } from '@/src/chemistry/labels';
import { Text } from '@/src/components/ui/Text';
import { formatSettings } from '@/src/features/setup/labels';
import { readAtomCount, type SavedStructure } from '@/src/storage/savedStructures';

import { SavedTile } from './SavedTile';

const PREVIEW_SIZE = 72;

export function SavedDetails({ saved }: { saved: SavedStructure }) {
  const dateLabel = saved.updatedAt === saved.createdAt ? 'Saved' : 'Changed';

  return (
    <View style={styles.details}>
      <SavedTile saved={saved} size={PREVIEW_SIZE} />
      <View style={styles.texts}>
        <Text font="bold">{formatAtomCount(readAtomCount(saved.xyz))}</Text>
        <Text variant="label" color="textMuted">
          {formatSettings(saved)}
        </Text>
        <Text variant="label" color="textMuted">
          {dateLabel} {format(saved.updatedAt, 'd MMM yyyy, HH:mm')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
});
