import { createContext } from 'react';

/** Whether this screen is the top one of the stack. */
export const InFrontContext = createContext(true);
