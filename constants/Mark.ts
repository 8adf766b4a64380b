/**
 * The Bondfire mark, a water molecule whose oxygen is a flame, as SVG path data. The header and
 * the icon script both draw from it.
 */
export const MARK = {
  viewBoxSize: 64,
  bondWidth: 4.5,
  bondsPath: 'M11 52 32 34 53 52',
  hydrogensPath: 'M3 52a8 8 0 1 0 16 0 8 8 0 1 0-16 0ZM45 52a8 8 0 1 0 16 0 8 8 0 1 0-16 0Z',
  flamePath:
    'M31 2C33 12 47 17 47 31a15 15 0 0 1-30 0C17 25 19.5 21 22.5 18 23 21.5 24.5 23.5 26.5 24.5 25.5 16 26.5 8 31 2Z',
  flameCorePath: 'M33 25C34 29 38.5 31 38.5 35.5a6.5 6.5 0 0 1-13 0C25.5 31 30.5 30 33 25Z',
  flameColor: '#FF7F50',
  flameCoreColor: '#FFD27A',
} as const;
