// A browser draws the Board over its route, so that the first frame does not wait for the stack.
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingChunk } from '@Components/deferred';
import { useScrollPadding } from '@Components/Screen';
import { GUTTER } from '@Constants/metrics';
import { InFrontContext } from '@Contexts/inFront';
import { useChunk } from '@Hooks/useChunk';
import { BoardScreen } from '@Screens/Board/BoardScreen';
import { usePresence } from '@Services/Device/presence';
import { useAwaitedScreen } from '@Services/navigator';
import { usePreference } from '@Services/Saved/preferences';

const MissingStack = ({ retry }: { retry: () => void }) => (
  <View style={[styles.missing, useScrollPadding()]}>
    <MissingChunk retry={retry} />
  </View>
);

function LateStack({ needed }: { needed: boolean }) {
  const { code, retry } = useChunk('parts', needed);
  const AppStack = useDeferredValue(code)?.AppStack;
  if (!AppStack) return needed && !code && retry && <MissingStack retry={retry} />;
  return (
    <View style={styles.beneath}>
      <AppStack />
    </View>
  );
}

function OverItsRoute({ children }: { children: ReactElement }) {
  const inFront = usePresence(({ boardShown }) => boardShown);
  return (
    <View style={inFront ? styles.board : styles.hidden}>
      <InFrontContext value={inFront}>{children}</InFrontContext>
    </View>
  );
}

const board = (
  <OverItsRoute>
    <BoardScreen />
  </OverItsRoute>
);

export const AppScreens = memo(function AppScreens() {
  const onboarded = usePreference('onboardingDone');
  const awaited = useAwaitedScreen((screen) => screen !== undefined);
  return (
    <>
      {onboarded && board}
      <LateStack needed={!onboarded || awaited} />
    </>
  );
});

const styles = StyleSheet.create({
  board: { flex: 1, zIndex: 1 },
  hidden: { display: 'none' },
  missing: { marginTop: 'auto', paddingTop: GUTTER },
  beneath: { position: 'absolute', inset: 0 },
});
