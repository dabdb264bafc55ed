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
  hero: { fontFamily: FACES.semiBold, fontSize: 36, lineHeight: 40 },
  figure: {
    fontFamily: FACES.semiBold,
    fontSize: 27,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FACES.semiBold, fontSize: 24 },
  subtitle: { fontFamily: FACES.semiBold, fontSize: 20 },
  strong: { fontFamily: FACES.semiBold, fontSize: 16 },
  body: { fontFamily: FACES.medium, fontSize: 16 },
  heading: { fontFamily: FACES.semiBold, fontSize: 14 },
  note: { fontFamily: FACES.regular, fontSize: 14 },
  caption: { fontFamily: FACES.regular, fontSize: 12.5 },
  // The board's own, whose set line heights make a card's height known beforehand.
  cardTitle: { fontFamily: FACES.semiBold, fontSize: 13, lineHeight: 16 },
  answer: { fontFamily: FACES.semiBold, fontSize: 14.5, lineHeight: 18 },
  line: { fontFamily: FACES.medium, fontSize: 14.5, lineHeight: 18 },
  fine: { fontFamily: FACES.regular, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
