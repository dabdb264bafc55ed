import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@Constants/palette';
import { TEXT_VARIANTS, type TextVariant } from '@Constants/typography';
import { themedStyles } from '@Hooks/useTheme';
import { stylesOnDemand } from '@Utils/styles';

interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Label({ variant = 'body', tone = 'text', style, ...text }: LabelProps) {
  return <Text {...text} style={[variants[variant], useTones()[tone], style]} />;
}

const variants = stylesOnDemand(TEXT_VARIANTS);

const useTones = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      TextStyle
    >,
);
