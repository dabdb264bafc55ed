import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet } from 'react-native';

import type { Tone } from '@Constants/palette';
import { FACES } from '@Constants/typography';
import type { IconName } from '@Types/icon';

import { Label } from './Label';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Plain text in the icon font. The package's component would stay blank until it had checked it. */
export const Icon = ({ name, size = 20, tone }: IconProps) => (
  <Label
    aria-hidden
    allowFontScaling={false}
    tone={tone}
    style={[styles.glyph, { fontSize: size, width: size, lineHeight: size }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Label>
);

const styles = StyleSheet.create({ glyph: { fontFamily: FACES.icons, userSelect: 'none' } });
