import type { TextStyle } from 'react-native';

/** One family per weight, because Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  amount: { fontFamily: extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  section: { fontFamily: bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.1 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
