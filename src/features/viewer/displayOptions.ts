import type { DisplayOptions, ViewInsets } from './types';

export const ZERO_INSETS: ViewInsets = { topInset: 0, rightInset: 0, bottomInset: 0, leftInset: 0 };

export const DEFAULT_DISPLAY_OPTIONS: DisplayOptions = {
  representation: 'ballAndStick',
  atomScale: 1,
  showLabels: false,
  showBox: true,
  showHydrogenBonds: true,
  showLonePairs: false,
  showDipoles: false,
  colorMode: 'element',
  ringedAtoms: [],
  markedBonds: [],
  ...ZERO_INSETS,
};

/** Gives each missing or undefined option its default. */
export function resolveDisplayOptions(options: Partial<DisplayOptions>): DisplayOptions {
  const definedEntries = Object.entries(options).filter(([, value]) => value !== undefined);
  return { ...DEFAULT_DISPLAY_OPTIONS, ...Object.fromEntries(definedEntries) };
}
