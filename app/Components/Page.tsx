import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@Constants/metrics';
import { navigatorRef } from '@Services/navigator';

import { IconButton } from './Buttons';
import { Label } from './Label';
import { Row } from './Row';
import { Screen } from './Screen';

/** A screen with a title and a way back. */
export const Page = ({ title, children }: { title: string; children: ReactNode }) => (
  <Screen>
    <Row gap={0} style={styles.bar}>
      <IconButton title="Back" icon="chevron-back" onPress={() => navigatorRef.goBack()} />
      <Label variant="subtitle" role="heading" style={styles.title}>
        {title}
      </Label>
    </Row>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  bar: { paddingVertical: 8, paddingRight: TOUCH_TARGET },
  title: { flex: 1, textAlign: 'center' },
});
