import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { isChargeQualitative, isOpenShell } from '@/src/chemistry/electrons';
import { ControlText } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/theme';
import { useWorkspaceStore } from '@/src/store/workspace';

/** In pt: both notices, wrapped as in the narrowest view. */
const HIGH_CHARGE_NOTICE_INSET = 68;

/**
 * Returns the height that the camera keeps free for the notices. The open-shell notice alone gets
 * none, because it would move the view with almost every added atom.
 */
export function useChargeNoticeInset(): number {
  return useHasHighCharge() ? HIGH_CHARGE_NOTICE_INSET : 0;
}

export function ChargeNotices() {
  const hasOddElectronCount = useWorkspaceStore(state => isOpenShell(state.system));
  const hasHighCharge = useHasHighCharge();

  return (
    <>
      {hasOddElectronCount && <NoticeBadge label="Open-shell system" />}
      {hasHighCharge && <NoticeBadge label="Beyond charge ±2, results are qualitative" />}
    </>
  );
}

function useHasHighCharge(): boolean {
  return useWorkspaceStore(state => isChargeQualitative(state.system.charge));
}

function NoticeBadge({ label }: { label: string }) {
  const { colors } = useTheme();
  useAnnouncement(label);

  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: colors.warningTint }]}>
      <ControlText numberOfLines={2} variant="caption" color="warningText">
        {label}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tile,
  },
});
