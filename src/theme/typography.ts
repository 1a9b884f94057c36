import type {TextStyle} from 'react-native';

export const typography = {
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  detail: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22},
  bodyMedium: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  title: {fontSize: 19, lineHeight: 24, fontWeight: '700'},
  counter: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  brand: {fontSize: 30, lineHeight: 36, fontWeight: '700'},
  headline: {fontSize: 40, lineHeight: 48, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
