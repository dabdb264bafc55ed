import type { ViewStyle } from 'react-native';

import type { DragValues } from './useSlotUnderFinger';

export const HANDLE_STYLE: ViewStyle = {};
export const SCROLLER_STYLE: ViewStyle = {};

/** On a phone the gesture system does all of this itself. */
export const useBrowserDrag: (values: DragValues | undefined, cancel: () => void) => void = () =>
  undefined;
