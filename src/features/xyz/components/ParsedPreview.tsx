import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatComposition } from '@/src/chemistry/equation';
import type { TextContent } from '@/src/chemistry/formats';
import { perceiveTopology } from '@/src/chemistry/topology';
import { Icon } from '@/src/components/ui/Icon';
import { ControlText, Text } from '@/src/components/ui/Text';
import { Tile, TILE_SIZE } from '@/src/components/ui/Tile';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/theme';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';
import { useWorkspaceStore } from '@/src/store/workspace';

import { describeContent, getFormatLabel } from '../contentLabels';

/** Shows what valid text holds, before it is applied. */
export function ParsedPreview({ content }: { content: TextContent }) {
  const { colors } = useTheme();
  const system = useWorkspaceStore(state => state.system);
  const { structure, charge, name, settings } = content;
  const title = useMemo(
    () => name ?? formatComposition(perceiveTopology(structure, charge).molecules),
    [name, structure, charge]
  );
  const formatLabel = getFormatLabel(content.format);
  const details = describeContent(content, system);
  useAnnouncement([title, formatLabel, ...details].join('. '));

  return (
    <PreviewCard>
      <Tile gradient="blue">
        <StructureThumbnail
          structure={structure}
          charge={charge}
          width={TILE_SIZE}
          height={TILE_SIZE}
        />
      </Tile>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text font="bold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={[styles.badge, { backgroundColor: colors.successTint }]}>
            <Icon name="check" size={14} color="successText" />
            <ControlText variant="caption" font="bold" color="successText">
              {formatLabel}
            </ControlText>
          </View>
        </View>
        {details.map(detail => (
          <Text key={detail} variant="label" color="textMuted">
            {detail}
          </Text>
        ))}
        {Boolean(settings?.note) && (
          <Text variant="label" numberOfLines={2}>
            Note: {settings?.note}
          </Text>
        )}
      </View>
    </PreviewCard>
  );
}

/** Has the preview's size while the engine builds a molecule, so the buttons do not move. */
export function PendingPreview() {
  const { colors } = useTheme();

  return (
    <PreviewCard>
      <View style={[styles.emptyTile, { backgroundColor: colors.accentTint }]}>
        <ActivityIndicator color={colors.accentText} />
      </View>
      <Text font="medium" color="textMuted" style={styles.texts}>
        Building the 3D shape…
      </Text>
    </PreviewCard>
  );
}

function PreviewCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={[styles.preview, { backgroundColor: colors.raised }]}>
      {children}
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
  emptyTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.tile,
  },
  texts: { flex: 1 },
});
