import type { ReactNode } from 'react';

// A browser's gestures need no root view, so their library can stay out of start-up.
export const GestureRoot = ({ children }: { children: ReactNode }) => children;
