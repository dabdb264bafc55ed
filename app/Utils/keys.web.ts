import type { KeyboardEvent } from 'react';

import type { KeyHandlers } from './keys';

export const keyProps = (handlers: KeyHandlers) => ({
  onKeyDown(event: KeyboardEvent) {
    const handler = handlers[event.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  },
});

export const keyboardHasFocus = () => document.querySelector(':focus-visible') !== null;
