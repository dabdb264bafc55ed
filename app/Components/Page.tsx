import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@Constants/metrics';
import { goBack } from '@Services/navigator';

import { IconButton } from './Buttons';
import { Label } from './Label';
import { Row } from './Row';
import { Screen } from './Screen';

interface PageProps {
  title: string;
  /** An icon button for the end of the bar. */
  action?: ReactNode;
  children: ReactNode;
}

/** A screen with a title and a way back. */
export const Page = ({ title, action, children }: PageProps) => (
  <Screen>
    <Row gap={0} style={styles.bar}>
      <IconButton title="Back" icon="chevron-back" onPress={goBack} />
      <Label variant="subtitle" role="heading" style={styles.title}>
        {title}
      </Label>
      <View style={styles.action}>{action}</View>
    </Row>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  bar: { paddingVertical: 8 },
  action: { width: TOUCH_TARGET },
  title: { flex: 1, textAlign: 'center' },
});
