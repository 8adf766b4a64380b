import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { isChargeQualitative, isOpenShell } from '@/src/chemistry/electrons';
import { Icon } from '@/src/components/ui/Icon';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { useWorkspaceStore } from '@/src/store/workspace';

export function ChargeNotices() {
  const hasOddElectronCount = useWorkspaceStore(state => isOpenShell(state.system));
  const hasHighCharge = useWorkspaceStore(state => isChargeQualitative(state.system.charge));

  return (
    <>
      {hasOddElectronCount && <NoticeBadge label="Open-shell system" />}
      {hasHighCharge && <NoticeBadge label="Beyond charge ±2, results are qualitative" />}
    </>
  );
}

function NoticeBadge({ label }: { label: string }) {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: colors.warningTint }]}>
      <Icon name="info" size={12} color="warningText" />
      <ControlText numberOfLines={2} variant="caption" color="warningText" style={styles.label}>
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tile,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
