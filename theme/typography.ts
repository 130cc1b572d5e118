import { StyleSheet } from 'react-native';

/** The PostScript names of the fonts that app.config.ts embeds. Each family has one weight. */
export const fontFamilies = {
  regular: 'Manrope-Regular',
  semiBold: 'Manrope-SemiBold',
  extraBold: 'Manrope-ExtraBold',
} as const;

const { regular, semiBold, extraBold } = fontFamilies;

export const typography = StyleSheet.create({
  display: { fontFamily: extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  hero: { fontFamily: extraBold, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  cardTitle: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
});

/** `maxFontSizeMultiplier` for text whose container is too narrow for a word at 200%. */
export const fontScaleLimits = { small: 1.3, medium: 1.5 } as const;

export type TextVariant = keyof typeof typography;
