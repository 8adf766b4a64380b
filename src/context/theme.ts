import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/Colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: THEME_COLORS.light };
const DARK_THEME: Theme = { scheme: 'dark', colors: THEME_COLORS.dark };

/** Returns the theme that matches the system's appearance setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
