import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 500;
const SIDE_PANEL_WIDTHS = { phone: 352, tablet: 376 };

/** Below this height in pt between the safe areas, full-size controls would crowd the 3D view. */
const MIN_REGULAR_HEIGHT = 700;

/** From this height in pt, the side panel also has room for the view options. */
const MIN_TALL_HEIGHT = 1050;

export interface ScreenLayout {
  /** The controls are beside the 3D view, not under it. */
  hasSidePanel: boolean;
  /** In pt, including the safe area. */
  sidePanelWidth: number;
  /** Height is scarce, so the tabs form a rail on the left and screens use columns. */
  isPhoneLandscape: boolean;
  isShort: boolean;
  isTall: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isPhoneLandscape = width > height && height < MIN_TABLET_HEIGHT;
  return {
    hasSidePanel: width > height || width >= MIN_TABLET_WIDTH,
    sidePanelWidth: SIDE_PANEL_WIDTHS[isPhoneLandscape ? 'phone' : 'tablet'] + insets.right,
    isPhoneLandscape,
    isShort: safeHeight < MIN_REGULAR_HEIGHT,
    isTall: safeHeight >= MIN_TALL_HEIGHT,
  };
}
