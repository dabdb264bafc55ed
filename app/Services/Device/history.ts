/** A phone's stack has its own back button and swipe. */
export const followHistory: () => (() => void) | undefined = () => undefined;
