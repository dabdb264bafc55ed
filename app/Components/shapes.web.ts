// The browser's own elements, which keep react-native-svg out of its scripts.
export const [Circle, Path, Svg] = ['circle', 'path', 'svg'];
