// The smallest parts, of which a board has dozens.
import { Text, View } from 'react-native';

import { FACES } from '@Constants/typography';

export interface GlyphProps {
  size: number;
  color: string;
  children: string;
}

/** Plain text in the icon font. The package's component would stay blank until it had checked it. */
export const Glyph = ({ size, color, children }: GlyphProps) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={{ fontFamily: FACES.icons, fontSize: size, width: size, lineHeight: size, color }}
  >
    {children}
  </Text>
);

export interface PatchProps {
  height: number;
  borderRadius: number;
  backgroundColor: string;
  width?: number;
  flex?: number;
  opacity?: number;
}

/** An empty box of one colour. */
export const Patch = (style: PatchProps) => <View style={style} />;
