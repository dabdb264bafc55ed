import type { Credit } from '@morning-board/contract';
import { StyleSheet } from 'react-native';

import { openPage } from '@Services/Device/browser';

import { Label } from './Label';
import { Touchable } from './Touchable';

/** The credit that a provider's terms ask for beside its data. */
export const CreditLink = ({ credit }: { credit: Credit | undefined }) =>
  credit && (
    <Touchable role="link" onPress={() => openPage(credit.url)} style={styles.link}>
      <Label variant="caption" tone="muted" style={styles.text}>
        {credit.text}
      </Label>
    </Touchable>
  );

const styles = StyleSheet.create({
  // The target keeps its full height while the text takes one small line.
  link: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    marginTop: -12,
    marginBottom: -16,
    paddingVertical: 15,
    maxWidth: '100%',
  },
  text: { fontSize: 11 },
});
