import { THEME_COLORS, type ColorName } from '@/constants/Colors';

const TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'accentText',
  'errorText',
  'successText',
  'warningText',
  'cyanText',
  'orangeText',
];
const SURFACE_COLORS: ColorName[] = [
  'background',
  'chrome',
  'card',
  'raised',
  'field',
  'inset',
  'accentTint',
  'errorTint',
  'successTint',
  'warningTint',
];
const FILL_COLORS: ColorName[] = ['primary', 'error', 'activeTab', 'toast'];

const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap(text => SURFACE_COLORS.map(surface => [text, surface])),
  ...FILL_COLORS.map((fill): ColorName[] => ['textOnFill', fill]),
  ['toastActionText', 'toast'],
];

/** Returns the WCAG relative luminance of a #RRGGBB colour. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each(Object.entries(THEME_COLORS))(
  'gives %s text a contrast of at least 4.5',
  (_scheme, colors) => {
    const legiblePairs = COLOR_PAIRS.filter(
      ([text, surface]) => computeContrast(colors[text], colors[surface]) >= 4.5
    );

    expect(legiblePairs).toEqual(COLOR_PAIRS);
  }
);
