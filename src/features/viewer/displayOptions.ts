import type { DisplayOptions } from './types';

export const DEFAULT_DISPLAY_OPTIONS: DisplayOptions = {
  atomScale: 1,
  showLabels: false,
  showBox: true,
  colorMode: 'element',
  ringedAtoms: [],
  markedBonds: [],
  topInset: 0,
  bottomInset: 0,
};
