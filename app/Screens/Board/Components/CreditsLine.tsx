import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Touchable } from '@Components/Touchable';
import { openPage } from '@Services/Device/browser';
import { useSourceStates } from '@Services/Engine/engine';
import type { BoardModule } from '@Types/boardModule';

import { creditsOf } from '../status';

/** The credits that the providers' terms ask for. */
export function CreditsLine({ modules }: { modules: BoardModule[] }) {
  const credits = useSourceStates(useShallow((states) => creditsOf(modules, states)));
  return (
    // A new list is a new line, so that no credit slides along as another arrives.
    <Row key={credits.length} wrap gap={4} testID="credits" style={styles.line}>
      {credits.map(({ text, url }, index) => (
        <Fragment key={text}>
          {index > 0 && (
            <Label aria-hidden variant="fine" tone="muted" style={styles.text}>
              ·
            </Label>
          )}
          <Touchable role="link" onPress={() => openPage(url)} style={styles.link}>
            <Label variant="fine" tone="muted" style={styles.text}>
              {text}
            </Label>
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The targets reach into the gap above and the margin below.
  line: { justifyContent: 'center', minHeight: 44, marginTop: -10, marginBottom: -10 },
  link: { justifyContent: 'center', maxWidth: '100%' },
  text: { fontSize: 10.5, textAlign: 'center' },
});
