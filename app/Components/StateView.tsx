import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ModuleState, WithData } from '@Types/moduleState';

import { PillButton } from './Buttons';
import { Label } from './Label';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

export interface StateViewProps<Payload> {
  state: ModuleState<Payload>;
  /** The usual height of the content, which its skeleton keeps. */
  height: number;
  setup?: ReactNode;
  children?: (payload: Payload, state: WithData<Payload>) => ReactNode;
}

export function StateView<Payload>({ state, height, setup, children }: StateViewProps<Payload>) {
  switch (state.status) {
    case 'needsSetup':
      return setup;
    case 'loading':
      return <Skeleton height={height} />;
    case 'error':
      return (
        <Row wrap style={styles.failure}>
          <View style={styles.words}>
            <Label variant="answer">{state.message}</Label>
            {!!state.cause && (
              <Label variant="fine" tone="muted">
                {state.cause}
              </Label>
            )}
          </View>
          {state.retry && <PillButton kind="quiet" title="Retry" onPress={state.retry} />}
        </Row>
      );
    default:
      return children?.(state.payload, state);
  }
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, alignContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 1 },
});
