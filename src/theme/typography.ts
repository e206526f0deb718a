import type { TextStyle } from 'react-native';

export const fonts = {
  title: 'CormorantGaramond_700Bold',
  text: 'Sora_400Regular',
  textStrong: 'Sora_600SemiBold',
  figure: 'SpaceGrotesk_700Bold',
};

export const MAX_FONT_SCALE = 1.5;

const titleStyle: TextStyle = { fontFamily: fonts.title, fontVariant: ['lining-nums'] };

export const typography = {
  display: { ...titleStyle, fontSize: 46, lineHeight: 52 },
  title: { ...titleStyle, fontSize: 32, lineHeight: 38 },
  heading: { ...titleStyle, fontSize: 26, lineHeight: 31 },
  body: { fontFamily: fonts.text, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.textStrong, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.text, fontSize: 13, lineHeight: 19 },
  labelStrong: { fontFamily: fonts.textStrong, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.text, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.textStrong,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureLarge: { fontFamily: fonts.figure, fontSize: 32, lineHeight: 38 },
  figure: { fontFamily: fonts.figure, fontSize: 24, lineHeight: 30 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 16, lineHeight: 22 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
