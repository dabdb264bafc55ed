import type { AccessibilityActionEvent } from 'react-native';

export interface NamedAction {
  name: string;
  label: string;
  /** Absent when the action does not apply right now. */
  run: (() => void) | undefined;
}

/** View props that offer the actions to a screen reader. */
export const actionProps = (actions: NamedAction[]) => ({
  accessibilityActions: actions
    .filter(({ run }) => run)
    .map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    actions.find(({ name }) => name === nativeEvent.actionName)?.run?.(),
});

/** The moves open to the item at `index` of `count`. */
export function moveActions(index: number, count: number, moveTo: (index: number) => void) {
  const to = (target: number) =>
    target >= 0 && target < count && target !== index ? () => moveTo(target) : undefined;
  return [
    {
      name: 'moveToTop',
      label: 'Move to top',
      key: 'Home',
      icon: 'arrow-up-circle-outline',
      run: to(0),
    },
    { name: 'moveUp', label: 'Move up', key: 'ArrowUp', icon: 'arrow-up', run: to(index - 1) },
    {
      name: 'moveDown',
      label: 'Move down',
      key: 'ArrowDown',
      icon: 'arrow-down',
      run: to(index + 1),
    },
  ] as const;
}

/** How a screen reader hears where an item stands. */
export const positionText = (title: string, index: number, count: number) =>
  `${title}, position ${index + 1} of ${count}`;
