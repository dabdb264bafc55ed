import type { SizeWatch } from './sizeWatch';

/** For `onLayout`, react-native-web works out each view's position too, in a task of its own. */
export function watchSizes(onChange: () => void): SizeWatch {
  const observer = new ResizeObserver(onChange);
  return { observe: (view) => observer.observe(view as unknown as Element) };
}
