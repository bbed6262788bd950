import type { TextStyle } from 'react-native';

/** Each weight is its own family, named after its file, which both platforms resolve. */
export const fonts = {
  regular: 'Roboto-Regular',
  italic: 'Roboto-Italic',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  subtitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  /** No line height, which moves the text of a single-line input off centre on iOS. */
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  emphasis: { fontFamily: fonts.italic, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, letterSpacing: 0.5 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0.4 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
