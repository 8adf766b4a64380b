import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/Colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: THEME_COLORS.light };
const DARK_THEME: Theme = { scheme: 'dark', colors: THEME_COLORS.dark };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Follows the system's appearance. Only the provider calls it, so all components switch at once. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
