import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Platform } from 'react-native';

import type { Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

// iOS knows the embedded font by its capitalised name, and would load it again under the other.
const Glyph =
  Platform.OS === 'ios'
    ? createIconSet(Ionicons.glyphMap, 'Ionicons', Ionicons.font.ionicons)
    : Ionicons;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Glyph name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});
