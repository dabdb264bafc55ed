import { useWindow } from '@Hooks/useWindow';

/** How much larger than usual the user's text is. */
export const useTextScale = () => useWindow().fontScale;

export const TextScaleProbe = () => null;
