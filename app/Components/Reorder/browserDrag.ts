import type { ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { DragValues } from './dragValues';

export const HANDLE_STYLE: ViewStyle = {};
export const SCROLLER_STYLE: ViewStyle = {};

/** A phone tells a row when it has been pushed along. A browser tells it only of a new size. */
export const ROWS_NOTICE_MOVES: boolean = true;

/** On a phone the gesture system does all of this itself. */
export const useBrowserDrag: (
  values: DragValues | undefined,
  headStart: SharedValue<number>,
  abandon: () => void,
) => void = () => undefined;
