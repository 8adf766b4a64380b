import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import { TABS, type Tab } from '../tabs';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const focusedRoute = state.routes[state.index];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden bar measures 0, but the screen that hides it still reserves its height.
    if (layout.height > 0) {
      reportHeight?.(layout.height);
    }
  }

  return (
    <Animated.View
      role="tablist"
      onLayout={handleLayout}
      style={[
        styles.bar,
        { backgroundColor: colors.chrome, borderColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        descriptors[focusedRoute.key].options.tabBarStyle,
      ]}
    >
      {TABS.map(tab => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={focusedRoute.name === tab.name}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </Animated.View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { colors } = useTheme();
  const isLabelBesideIcon = useWindowDimensions().width >= MAX_CONTENT_WIDTH;

  return (
    <SpringPressable
      accessibilityRole="tab"
      accessibilityLabel={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isLabelBesideIcon ? styles.rowButton : styles.columnButton]}
    >
      <View style={[styles.icon, isSelected && { backgroundColor: colors.activeTab }]}>
        <Icon name={tab.icon} color={isSelected ? 'textOnFill' : 'textMuted'} />
      </View>
      <ControlText
        adjustsFontSizeToFit
        variant="caption"
        color={isSelected ? 'text' : 'textMuted'}
        style={!isLabelBesideIcon && styles.columnLabel}
      >
        {tab.title}
      </ControlText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  button: {
    flex: 1,
    maxWidth: 160,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  columnButton: { paddingTop: 5, paddingBottom: 4, gap: 2 },
  rowButton: { flexDirection: 'row', gap: 6 },
  icon: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
  },
  columnLabel: { fontSize: 11 },
});
