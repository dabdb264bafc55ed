import { GUTTER, MAX_COLUMN_WIDTH } from '@Constants/metrics';

import { useWindow } from './useWindow';

/** The width of a card, known before any layout. In whole points, as the carousel counts them. */
export const useColumnWidth = () =>
  Math.floor(Math.min(useWindow().width, MAX_COLUMN_WIDTH)) - 2 * GUTTER;
