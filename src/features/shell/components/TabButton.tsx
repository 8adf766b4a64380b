import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { Tab } from '../tabs';

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  isLabelBesideIcon: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, isLabelBesideIcon, onPress }: TabButtonProps) {
  const { colors } = useTheme();

  return (
    <SpringPressable
      accessibilityRole="tab"
      accessibilityLabel={tab.title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isLabelBesideIcon ? styles.rowButton : styles.columnButton]}
    >
      <View style={[styles.icon, isSelected && { backgroundColor: colors.activeTab }]}>
        <Icon name={tab.icon} color={isSelected ? 'textOnFill' : 'textMuted'} />
      </View>
      <ControlText
        adjustsFontSizeToFit
        allowFontScaling={isLabelBesideIcon}
        variant="label"
        font="medium"
        color={isSelected ? 'text' : 'textMuted'}
        style={isLabelBesideIcon ? styles.rowLabel : styles.columnLabel}
      >
        {tab.title}
      </ControlText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 160, alignItems: 'center', paddingHorizontal: SPACING.xs },
  columnButton: { paddingTop: 5, paddingBottom: 4, gap: 2 },
  rowButton: { minHeight: 50, flexDirection: 'row', gap: 6 },
  icon: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
  },
  rowLabel: { flexShrink: 1 },
  columnLabel: { fontSize: 11 },
});
