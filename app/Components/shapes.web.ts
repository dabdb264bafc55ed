// The browser's own elements, which keep react-native-svg out of the first frame.
export const [Circle, Path, Svg] = ['circle', 'path', 'svg'];
