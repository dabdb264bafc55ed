import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP, rememberTap, type Tap, useRecentTap } from '@Services/taps';

/** A browser looks for what to click just after the finger has left. */
const AFTER_RELEASE = 50;

/**
 * Lies for a moment on the spot that was last tapped, so that the second tap of a double tap
 * reaches nothing that has moved there: no button, field, sheet or drag handle.
 */
export function TapShield() {
  const tap = useRecentTap();
  return tap && <Shield key={tap.time} {...tap} />;
}

function Shield({ x, y }: Tap) {
  const [finger, setFinger] = useState<'awaited' | 'down' | 'gone'>('awaited');
  useEffect(() => {
    if (finger === 'down') return;
    const delay = finger === 'gone' ? AFTER_RELEASE : DOUBLE_TAP.time;
    const timer = setTimeout(() => rememberTap(undefined), delay);
    return () => clearTimeout(timer);
  }, [finger]);

  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setFinger('down')}
      onResponderRelease={() => setFinger('gone')}
      onResponderTerminate={() => setFinger('gone')}
      style={[styles.shield, { left: x - DOUBLE_TAP.reach, top: y - DOUBLE_TAP.reach }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP.reach,
    height: 2 * DOUBLE_TAP.reach,
    userSelect: 'none',
  },
});
