// A browser that enlarges text does not say so, so a line of it is measured.
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Label } from '@Components/Label';
import { TEXT_VARIANTS } from '@Constants/typography';

export const useTextScale = create(() => 1);

const lines = new ResizeObserver((entries) => {
  // A screen that is behind another measures nothing, nor does a line that has been removed.
  const height = Math.max(...entries.map(({ contentRect }) => contentRect.height));
  const scale = height / TEXT_VARIANTS.fine.lineHeight;
  if (scale > 0) useTextScale.setState(Math.max(1, Math.round(scale * 5) / 5), true);
});

const watch = (line: View | null) => void (line && lines.observe(line as unknown as Element));

export const TextScaleProbe = () => (
  <View aria-hidden ref={watch} style={styles.probe}>
    <Label variant="fine">{'\u00a0'}</Label>
  </View>
);

const styles = StyleSheet.create({ probe: { position: 'absolute', pointerEvents: 'none' } });
