import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user's text is. */
export const useTextScale = () => useWindowDimensions().fontScale;

export const TextScaleProbe = () => null;
