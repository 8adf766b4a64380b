export const FONT_FAMILIES = {
  regular: 'OpenSauceOne-Regular',
  medium: 'OpenSauceOne-Medium',
  bold: 'OpenSauceOne-Bold',
  mono: 'SpaceMono-Regular',
  monoBold: 'SpaceMono-Bold',
} as const;
export type FontName = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 20 },
  monoSmall: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper bounds for the system's text size setting. A fixed area has little room to grow. */
export const MAX_FONT_SCALE = { content: 2, fixedArea: 1.3, control: 1.15 } as const;

/** In pt. A heading stops growing here, before a long word has to break on a small phone. */
export const MAX_SCALED_FONT_SIZE = 32;
