import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { isChargeQualitative, isOpenShell } from '@/src/chemistry/electrons';
import { ControlText } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/theme';
import { selectDisplayedCharge } from '@/src/store/recording';
import { useWorkspaceStore } from '@/src/store/workspace';

export function OpenShellNotice() {
  const hasOddElectronCount = useWorkspaceStore(state =>
    isOpenShell({ ...state.system, charge: selectDisplayedCharge(state) })
  );
  return hasOddElectronCount && <NoticeBadge label="Open-shell system" />;
}

export function HighChargeNotice() {
  const hasHighCharge = useWorkspaceStore(
    state => state.system.atoms.length > 0 && isChargeQualitative(selectDisplayedCharge(state))
  );
  return hasHighCharge && <NoticeBadge label="Beyond charge ±2, results are qualitative" />;
}

function NoticeBadge({ label }: { label: string }) {
  const { colors } = useTheme();
  useAnnouncement(label);

  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: colors.warningTint }]}>
      <ControlText numberOfLines={3} variant="caption" color="warningText">
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.button,
  },
});
