import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';

import type { Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

import { Glyph } from './leaves';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return (
    <Glyph size={size} color={useTheme().colors[tone]}>
      {String.fromCodePoint(glyphs[name])}
    </Glyph>
  );
});
