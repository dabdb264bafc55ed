import { useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';
import { shallow } from 'zustand/shallow';

let latest: ScaledSize | undefined;

function read() {
  const now = Dimensions.get('window');
  return latest && shallow(latest, now) ? latest : (latest = now);
}

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * The window's size and text scale. A phone's browser reports a resize to the same size just before
 * the first paint, for which `useWindowDimensions` would draw the whole board again.
 */
export const useWindow = () => useSyncExternalStore(onResize, read);
