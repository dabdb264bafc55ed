import { getArrangement, hideModule, moveShownModule, shownModules } from '@Modules/arrangement';
import { announce } from '@Services/Device/announce';
import { goTo } from '@Services/navigator';
import type { BoardModule } from '@Types/boardModule';
import type { IconName } from '@Types/icon';
import { moveActions, type NamedAction, positionText } from '@Utils/actions';

import { setCardOpen } from './hooks/useBoardLayout';

export function moveCard(module: BoardModule, target: number) {
  const shown = shownModules(getArrangement());
  moveShownModule(shown.indexOf(module), target);
  announce(positionText(module.title, target, shown.length));
}

/** What can be done to a card that stands at `index` of `count`. `open` is absent for a slim one. */
export function cardActions(
  module: BoardModule,
  { index, count, open }: { index: number; count: number; open?: boolean },
): (NamedAction & { icon: IconName })[] {
  return [
    {
      name: 'resize',
      label: open ? 'Show less' : 'Show more',
      icon: open ? 'chevron-up' : 'chevron-down',
      run: open === undefined ? undefined : () => setCardOpen(module, !open),
    },
    ...moveActions(index, count, (target) => moveCard(module, target)),
    { name: 'hide', label: 'Hide', icon: 'eye-off-outline', run: () => hideModule(module) },
    {
      name: 'settings',
      label: module.settings?.title ?? 'Settings',
      icon: 'settings-outline',
      run: () => goTo(module.settings?.route ?? 'Settings'),
    },
  ];
}
