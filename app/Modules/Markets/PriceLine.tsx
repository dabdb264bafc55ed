import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';

/** A price cannot wrap, and at this scale ten characters still fit the narrowest phone. */
export const SCALE_LIMIT = { maxFontSizeMultiplier: 1.5 };

export const Figure = ({ text, unseen }: { text: string; unseen?: boolean }) => (
  <Label variant="figure" {...SCALE_LIMIT} style={unseen && styles.unseen}>
    {text}
  </Label>
);

export const PriceLine = ({ unit, children }: { unit?: string; children: ReactNode }) => (
  <Row wrap gap={4} style={styles.line}>
    <View>{children}</View>
    <Label variant="caption" tone="muted">
      {unit}
    </Label>
  </Row>
);

const styles = StyleSheet.create({ line: { alignItems: 'baseline' }, unseen: { opacity: 0 } });
