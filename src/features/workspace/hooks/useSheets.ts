import { useNavigation } from 'expo-router';
import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { useLayoutEffect, useState } from 'react';

import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

export type SheetName = 'timeline' | 'viewOptions' | 'molecule' | 'experiments';

/** Tracks the one open sheet, which replaces the tab bar unless it is in the side panel. */
export function useSheets() {
  const { hasSidePanel } = useScreenLayout();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const isTabBarHidden = activeSheet !== null && !hasSidePanel;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isTabBarHidden ? 'none' : 'flex' } });
  }, [navigation, isTabBarHidden]);

  function getSheetProps(name: SheetName) {
    return {
      isOpen: activeSheet === name,
      isPanel: hasSidePanel,
      onClose: () => setActiveSheet(null),
      onHeightChange: setSheetHeight,
    };
  }

  return {
    activeSheet,
    openSheet: (name: SheetName) => setActiveSheet(name),
    getSheetProps,
    sheetHeight,
    /** Reserving this height keeps the 3D view's size, whose change would reallocate GL buffers. */
    hiddenTabBarHeight: isTabBarHidden ? tabBarHeight : 0,
  };
}
