import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';
import type { IconName } from '@Types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});
