import type { TextStyle } from 'react-native';

/** The fonts' PostScript names, which SVG text also resolves. */
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_STYLES = {
  score: { fontFamily: FONTS.bold, fontSize: 84, lineHeight: 96, letterSpacing: -3 },
  display: { fontFamily: FONTS.bold, fontSize: 60, lineHeight: 70, letterSpacing: -2 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  value: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  lead: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  badge: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Layouts hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 2;
