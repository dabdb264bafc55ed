import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';

import { themedStyles } from '@Hooks/useTheme';

import { Icon } from './Icon';

const DISC = 40;
/** How far a finger goes before it shows whether it pulls or swipes. */
const SLOP = 10;
/** The disc follows at this share of the finger's pace. */
const PACE = 0.6;
/** The disc's way down when letting go refreshes, and where it then waits. */
const READY_AT = DISC + 16;
const FURTHEST = READY_AT + 28;

/** Follows one touch. Reports how far the disc is pulled, and whether it was let go there. */
function followPull(start: TouchEvent, report: (distance: number, released?: boolean) => void) {
  const { clientX: startX = 0, clientY: startY = 0 } = start.touches[0] ?? {};
  // A touch's events keep going to its first element, even once that has left the page.
  const target = start.target as HTMLElement;
  const following = new AbortController();
  let distance: number | undefined;

  function end(released: boolean) {
    following.abort();
    report(distance ?? 0, released);
  }
  function move({ touches, defaultPrevented: carriesCard }: TouchEvent) {
    const finger = touches[0];
    if (!finger || touches.length > 1 || carriesCard) return end(false);
    const down = finger.clientY - startY;
    const across = Math.abs(finger.clientX - startX);
    if (distance === undefined && Math.hypot(down, across) < SLOP) return;
    if (distance === undefined && down <= across) return end(false);
    distance = Math.max(0, Math.min((down - SLOP) * PACE, FURTHEST));
    report(distance);
  }

  const options = { signal: following.signal, passive: true };
  target.addEventListener('touchmove', move, options);
  target.addEventListener('touchend', () => end(true), options);
  target.addEventListener('touchcancel', () => end(false), options);
}

/** react-native-web draws a scroller's `refreshControl` around it, and its own does nothing. */
export function PullToRefresh(props: RefreshControlProps) {
  const { refreshing, onRefresh, tintColor, style, children } = props;
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [pulled, setPulled] = useState(0);

  const report = useEffectEvent((distance: number, released?: boolean) => {
    setPulled(released === undefined ? distance : 0);
    if (released && distance >= READY_AT && !refreshing) onRefresh?.();
  });

  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    function start(event: TouchEvent) {
      const scrolled = element.lastElementChild?.scrollTop ?? 0;
      if (event.touches.length === 1 && scrolled <= 0) followPull(event, report);
    }
    element.addEventListener('touchstart', start, { passive: true });
    return () => element.removeEventListener('touchstart', start);
  }, []);

  const drop = refreshing ? READY_AT : pulled;
  const turn = refreshing ? 0 : (360 * pulled) / FURTHEST;
  return (
    <View ref={frame} style={[styles.frame, style]}>
      {drop > 0 && (
        <View aria-hidden style={styles.track}>
          <View
            testID="pull-to-refresh"
            style={[styles.disc, { transform: [{ translateY: drop }, { rotate: `${turn}deg` }] }]}
          >
            {refreshing ? (
              <ActivityIndicator color={tintColor} />
            ) : (
              <Icon name="refresh" size={22} tone={pulled >= READY_AT ? 'link' : 'track'} />
            )}
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const TRACK = FURTHEST + 12;

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  // It lies over the top of the list, and takes no room from it.
  track: {
    height: TRACK,
    marginBottom: -TRACK,
    zIndex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  disc: {
    width: DISC,
    height: DISC,
    marginTop: -DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.shadow}55`,
  },
}));
