// A browser turns each created style into CSS once, and an inline one again at every render.
import { StyleSheet, type TextStyle } from 'react-native';

const created = <Style extends object>(style: Style) => StyleSheet.create({ style }).style;

/** For the few sizes of a common part. */
export function stylePerSize<Style extends TextStyle>(build: (size: number) => Style) {
  const built: Partial<Record<number, Style>> = {};
  return (size: number) => (built[size] ??= created(build(size)));
}

/** Creates each style when it is first read, so that a frame pays only for those that it draws. */
export function stylesOnDemand<Styles extends StyleSheet.NamedStyles<Styles>>(styles: Styles) {
  const onDemand = {} as Styles;
  for (const [name, style] of Object.entries<object>(styles)) {
    let made: object | undefined;
    Object.defineProperty(onDemand, name, { get: () => (made ??= created(style)) });
  }
  return onDemand;
}
