import { Platform, type TextStyle } from 'react-native';

// iOS knows an embedded font by its PostScript name; elsewhere it goes by its file name.
const face = (weight: number, style: string) =>
  Platform.OS === 'ios' ? `FamiljenGrotesk-${style}` : `FamiljenGrotesk_${weight}${style}`;

export const FACES = {
  regular: face(400, 'Regular'),
  medium: face(500, 'Medium'),
  semiBold: face(600, 'SemiBold'),
  icons: Platform.OS === 'ios' ? 'Ionicons' : 'ionicons',
};

export const TEXT_VARIANTS = {
  hero: { fontFamily: FACES.semiBold, fontSize: 40 },
  figure: {
    fontFamily: FACES.semiBold,
    fontSize: 32,
    lineHeight: 40,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FACES.semiBold, fontSize: 24 },
  subtitle: { fontFamily: FACES.semiBold, fontSize: 20 },
  strong: { fontFamily: FACES.semiBold, fontSize: 16 },
  body: { fontFamily: FACES.medium, fontSize: 16 },
  heading: { fontFamily: FACES.semiBold, fontSize: 14 },
  note: { fontFamily: FACES.regular, fontSize: 14 },
  caption: { fontFamily: FACES.regular, fontSize: 12.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
