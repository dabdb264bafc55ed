// A browser that enlarges text does not say so, so a line of it is measured.
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Label } from '@Components/Label';
import { TEXT_VARIANTS } from '@Constants/typography';

export const useTextScale = create(() => 1);

function measure({ nativeEvent }: LayoutChangeEvent) {
  // A screen that is behind another measures nothing.
  const scale = nativeEvent.layout.height / TEXT_VARIANTS.fine.lineHeight;
  if (scale > 0) useTextScale.setState(Math.max(1, Math.round(scale * 5) / 5), true);
}

export const TextScaleProbe = () => (
  <View aria-hidden onLayout={measure} style={styles.probe}>
    <Label variant="fine">{'\u00a0'}</Label>
  </View>
);

const styles = StyleSheet.create({ probe: { position: 'absolute', pointerEvents: 'none' } });
