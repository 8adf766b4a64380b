export type Gradient = readonly [string, string, ...string[]];

const LIGHT_COLORS = {
  /** Scrolling content. */
  background: '#FFFFFF',
  /** Header, tab bar, dock and sheets. */
  chrome: '#F2F2F7',
  /** A card on `background`. */
  card: '#FFFFFF',
  /** A control or row on `chrome`. */
  raised: '#FFFFFF',
  /** A search field or filter chip on `background`. */
  field: '#F2F2F7',
  /** A strip inside a card. */
  inset: '#F2F2F7',
  /** A translucent control over the 3D view. */
  overlay: 'rgba(255, 255, 255, 0.88)',
  overlayBorder: 'rgba(20, 30, 60, 0.08)',
  border: '#DEDEE3',
  /** The unfilled part of a slider, switch, ring or segmented control. */
  track: '#DADADF',
  switchTrack: '#C4C4CA',
  thumb: '#FFFFFF',
  scrim: 'rgba(10, 12, 20, 0.4)',
  activeTab: '#333333',
  toast: '#24272E',

  text: '#000000',
  textMuted: '#5A6569',
  /** Text and icons on `primary`, `error`, `activeTab`, `toast` and tile gradients. */
  textOnFill: '#FFFFFF',
  accentText: '#0A5CDB',
  errorText: '#B21F2D',
  successText: '#17692B',
  warningText: '#7A5800',
  cyanText: '#00666B',
  orangeText: '#A5380F',
  toastActionText: '#7DB8FF',

  accent: '#007AFF',
  /** Filled buttons. */
  primary: '#0A64FF',
  error: '#DC3545',
  success: '#28A745',
  warning: '#FFC107',
  orange: '#FF7F50',
  teal: '#00939A',
  purple: '#8A2BE2',
  pink: '#D6338A',
  gold: '#B88600',

  accentTint: '#E1ECFC',
  errorTint: '#F6E1E5',
  successTint: '#E0F1E4',
  warningTint: '#FBF0D0',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#000000',
  chrome: '#1C1C1E',
  card: '#1C1C1E',
  raised: '#2A2D35',
  field: '#1C1C1E',
  inset: '#2A2A2C',
  overlay: 'rgba(36, 39, 46, 0.88)',
  overlayBorder: 'rgba(255, 255, 255, 0.12)',
  border: '#3A3B40',
  track: '#37373A',
  switchTrack: '#55555A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toast: '#383C46',

  text: '#FFFFFF',
  textMuted: '#C2C2C2',
  accentText: '#4DA3FF',
  errorText: '#FF8A93',
  successText: '#5BD679',
  warningText: '#FFC107',
  cyanText: '#00CED1',
  orangeText: '#FF8F66',

  accent: '#0A84FF',
  teal: '#00CED1',
  purple: '#B784F5',
  pink: '#FF7AB8',
  gold: '#FFC107',

  accentTint: '#182C47',
  errorTint: '#3D2125',
  successTint: '#1B3323',
  warningTint: '#3A3118',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof THEME_COLORS;

export const TILE_GRADIENTS = {
  blue: ['#4F6CF7', '#2A3550'],
  purple: ['#8A2BE2', '#38204C'],
  green: ['#2E8B57', '#1A3C2A'],
  orange: ['#FF7F50', '#5E2F25'],
  cyan: ['#00CED1', '#0A4958'],
} as const satisfies Record<string, Gradient>;
export type TileGradientName = keyof typeof TILE_GRADIENTS;

export const READOUT_GRADIENTS: Record<ColorScheme, Gradient> = {
  light: ['#E2E5F8', '#D9DDFA'],
  dark: ['#242B42', '#292D54'],
};

export const TEMPERATURE_GRADIENT: Gradient = ['#4F6CF7', '#9A86D8', '#FF7F50'];

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  thumb: '0 1px 4px rgba(0, 0, 0, 0.3)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.25)',
} as const;
