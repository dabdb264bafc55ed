import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from './Label';
import { Row } from './Row';

interface CardPromptProps {
  message: string;
  detail?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Stands in for a card's content, in no more room than that takes. */
export const CardPrompt = ({ message, detail, children }: CardPromptProps) => (
  <Row wrap style={styles.prompt}>
    <View style={styles.words}>
      <Label variant="answer">{message}</Label>
      {!!detail && (
        <Label variant="fine" tone="muted">
          {detail}
        </Label>
      )}
    </View>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 1 },
});
