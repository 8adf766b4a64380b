import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { Animated, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { TABS } from '../tabs';
import { TabButton } from './TabButton';

/** In pt, without the safe area. */
export const TAB_RAIL_WIDTH = 72;

/** The tabs under the screen, or over its left edge on a phone in landscape. */
export function TabBar({ state, descriptors, navigateToTab, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { hasSidePanel, isPhoneLandscape } = useScreenLayout();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const focusedRoute = state.routes[state.index];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden bar measures 0, but the screen that hides it still reserves its height.
    if (layout.height > 0 && !isPhoneLandscape) {
      reportHeight?.(layout.height);
    }
  }

  return (
    <Animated.View
      role="tablist"
      onLayout={handleLayout}
      style={[
        { backgroundColor: colors.chrome, borderColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
        isPhoneLandscape
          ? [styles.rail, { width: insets.left + TAB_RAIL_WIDTH, paddingTop: insets.top }]
          : [styles.bar, { paddingRight: insets.right }],
        descriptors[focusedRoute.key].options.tabBarStyle,
      ]}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={focusedRoute.name === tab.name}
          isLabelBesideIcon={hasSidePanel && !isPhoneLandscape}
          onPress={() => navigateToTab(state.routes[index].key)}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
});
