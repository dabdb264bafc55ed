import type { View } from 'react-native';

export interface SizeWatch {
  /** For each watched view, both: its `ref` goes to `observe`, and it takes `onLayout`. */
  observe: (view: View) => void;
  onLayout?: () => void;
}

export const watchSizes = (onLayout: () => void): SizeWatch => ({
  observe: () => undefined,
  onLayout,
});
