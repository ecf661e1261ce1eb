import { Platform, type TextStyle } from 'react-native';

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.7 },
  heroTitle: { fontSize: 27, lineHeight: 33, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.5 },
  subheading: { fontSize: 18, lineHeight: 23, fontWeight: '600', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 21, fontWeight: '400', letterSpacing: -0.1 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500', letterSpacing: -0.1 },
  smallLabel: { fontSize: 14, lineHeight: 18, fontWeight: '500', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400', letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  diagramLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.2 },
  code: {
    fontSize: 13,
    lineHeight: 18,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  readoutLarge: {
    ...tabularFigures,
    fontSize: 72,
    lineHeight: 84,
    fontWeight: '200',
    letterSpacing: -2.5,
  },
  readout: {
    ...tabularFigures,
    fontSize: 54,
    lineHeight: 62,
    fontWeight: '300',
    letterSpacing: -2,
  },
  readoutSmall: {
    ...tabularFigures,
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '300',
    letterSpacing: -0.8,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
