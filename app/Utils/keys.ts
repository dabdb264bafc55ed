export type KeyHandlers = Record<string, (() => void) | undefined>;

/** View props that bind keys in a browser. A phone uses accessibility actions instead. */
export const keyProps: (handlers: KeyHandlers) => object = () => ({});

export const keyboardHasFocus = () => false;
