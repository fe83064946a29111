import { StyleSheet } from 'react-native';

export const fontFamilies = {
  display: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
} as const;

const heading = { fontFamily: fontFamilies.display, textTransform: 'uppercase' } as const;

export const textStyles = StyleSheet.create({
  hero: { ...heading, fontSize: 48, lineHeight: 54 },
  display: { ...heading, fontSize: 38, lineHeight: 44 },
  title: { ...heading, fontSize: 30, lineHeight: 35 },
  heading: { ...heading, fontSize: 24, lineHeight: 28 },
  figure: { fontFamily: fontFamilies.display, fontSize: 36, fontVariant: ['tabular-nums'] },
  figureSmall: { fontFamily: fontFamilies.display, fontSize: 24, fontVariant: ['tabular-nums'] },
  large: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  largeBold: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;

/** How far the phone's text size enlarges each family. Display text is large already. */
export const MAX_TEXT_SCALE = 2;
export const MAX_DISPLAY_TEXT_SCALE = 1.2;
