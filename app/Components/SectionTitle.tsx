import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from './Label';
import { Row } from './Row';

export const SectionTitle = ({ text, children }: { text: string; children?: ReactNode }) => (
  <Row style={styles.row}>
    <Label variant="note" tone="muted" role="heading" aria-level={2} style={styles.text}>
      {text}
    </Label>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, minHeight: 32 },
  text: { flex: 1 },
});
