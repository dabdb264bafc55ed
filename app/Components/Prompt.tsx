import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from './Label';
import { Row } from './Row';

interface PromptProps {
  message: string;
  detail?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Stands in for content that is missing, and says what to do next. */
export const Prompt = ({ message, detail, children }: PromptProps) => (
  <View style={styles.prompt}>
    <Label>{message}</Label>
    {!!detail && (
      <Label variant="note" tone="muted">
        {detail}
      </Label>
    )}
    {children && (
      <Row wrap style={styles.buttons}>
        {children}
      </Row>
    )}
  </View>
);

const styles = StyleSheet.create({
  prompt: { gap: 2 },
  buttons: { marginTop: 8, rowGap: 8 },
});
