const DARK_LABEL = '#111318';
const LIGHT_LABEL = '#FFFFFF';

/** CPK-family ball colours, each with a label colour at 4.5:1 or more. Shared by both themes. */
export const ELEMENT_COLORS = {
  H: { fill: '#F4F6FA', label: DARK_LABEL },
  C: { fill: '#626A78', label: LIGHT_LABEL },
  N: { fill: '#3A63F8', label: LIGHT_LABEL },
  O: { fill: '#E12D26', label: LIGHT_LABEL },
  F: { fill: '#9BE36A', label: DARK_LABEL },
  P: { fill: '#FF8F2B', label: DARK_LABEL },
  S: { fill: '#F6D032', label: DARK_LABEL },
  Cl: { fill: '#35CC6B', label: DARK_LABEL },
  Br: { fill: '#A5452A', label: LIGHT_LABEL },
  I: { fill: '#9330B8', label: LIGHT_LABEL },
  B: { fill: '#FFAFA8', label: DARK_LABEL },
  Si: { fill: '#D9B88A', label: DARK_LABEL },
  Li: { fill: '#E3A2FF', label: DARK_LABEL },
  Na: { fill: '#9D7BF7', label: DARK_LABEL },
} as const;

/** Evenly spaced stops, from the lowest value to the highest. */
export const COLOR_RAMPS = {
  speed: ['#3D5AE6', '#A04BDE', '#F0527A', '#FF9440', '#FFE45C'],
  charge: ['#E12D26', '#F59A88', '#EEF0F4', '#8FAEFA', '#2456F0'],
} as const;

/** The light and shade that turn a flat SVG circle into a ball. */
export const BALL_SHADING = { highlight: '#FFFFFF', shadow: '#0B0D14' } as const;

export interface ViewerPalette {
  backdropCenter: string;
  backdropEdge: string;
  /** Light that grazes the shaded side of each atom. */
  rimLight: string;
  box: string;
  /** Rings and drag markers. */
  accent: string;
  markedBond: string;
  hydrogenBond: string;
  /** Charge badges and radical dots. */
  symbol: string;
  /** The sign in a badge, and the edge of a badge, dot or arrow. */
  symbolOutline: string;
  /** A lone pair, and the two dots in it. */
  lobe: string;
  electron: string;
  dipole: string;
  formingGlow: string;
  breakingGlow: string;
}

export const VIEWER_PALETTES: Record<'light' | 'dark', ViewerPalette> = {
  light: {
    backdropCenter: '#FFFFFF',
    backdropEdge: '#D9E0F0',
    rimLight: '#727887',
    box: '#4F6CF7',
    accent: '#007AFF',
    markedBond: '#FFB300',
    hydrogenBond: '#00909A',
    symbol: '#1B2030',
    symbolOutline: '#FFFFFF',
    lobe: '#8FA3FF',
    electron: '#2743D6',
    dipole: '#9B1FD6',
    formingGlow: '#FFB52E',
    breakingGlow: '#2EC5E6',
  },
  dark: {
    backdropCenter: '#202945',
    backdropEdge: '#05060A',
    rimLight: '#7C8DBF',
    box: '#8094FF',
    accent: '#0A84FF',
    markedBond: '#FFC107',
    hydrogenBond: '#12E0E3',
    symbol: '#FFFFFF',
    symbolOutline: '#0B0D14',
    lobe: '#809BFF',
    electron: '#FFFFFF',
    dipole: '#F08CFF',
    formingGlow: '#FFAA2B',
    breakingGlow: '#2ED3F0',
  },
};
