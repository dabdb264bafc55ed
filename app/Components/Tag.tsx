import { StyleSheet } from 'react-native';

import type { Tone } from '@Constants/palette';
import { useTheme } from '@Hooks/useTheme';

import { Label } from './Label';

export function Tag({ text, tone }: { text: string; tone: Tone }) {
  const borderColor = useTheme().colors[tone];
  return (
    <Label variant="line" tone={tone} style={[styles.tag, { borderColor }]}>
      {text}
    </Label>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: 1,
    borderRadius: 20,
    paddingHorizontal: 7,
    paddingVertical: 1,
    fontSize: 11.5,
    lineHeight: 14,
  },
});
