import { useNavigation } from 'expo-router';
import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useLayoutEffect, useState } from 'react';

import { HIDDEN_TAB_BAR_STYLE } from '@/src/components/ui/tabBarStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

export type SheetName = 'timeline' | 'viewOptions' | 'molecule' | 'experiments';

/** Tracks the one open sheet. A sheet outside the side panel hides the tab bar, as Present does. */
export function useSheets(isPresenting: boolean) {
  const { hasSidePanel } = useScreenLayout();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const isTabBarReplaced = activeSheet !== null && !hasSidePanel;
  const isTabBarHidden = isTabBarReplaced || isPresenting;
  const closeSheet = () => setActiveSheet(null);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isTabBarHidden ? HIDDEN_TAB_BAR_STYLE : undefined });
  }, [navigation, isTabBarHidden]);

  function getSheetProps(name: SheetName) {
    return {
      isOpen: activeSheet === name,
      isPanel: hasSidePanel,
      onClose: closeSheet,
      onHeightChange: setSheetHeight,
    };
  }

  return {
    activeSheet,
    openSheet: (name: SheetName) => setActiveSheet(name),
    closeSheet,
    getSheetProps,
    sheetHeight,
    /** Reserving this height keeps the 3D view's size, whose change would reallocate GL buffers. */
    hiddenTabBarHeight: isTabBarReplaced ? tabBarHeight : 0,
  };
}
