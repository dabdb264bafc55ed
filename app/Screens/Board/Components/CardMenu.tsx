import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
import { shownModules, useArrangement } from '@Modules/arrangement';
import { closeSheet } from '@Services/sheets';
import type { BoardModule } from '@Types/boardModule';

import { cardActions } from '../cardActions';

export function CardMenu({ module, open }: { module: BoardModule; open?: boolean }) {
  // The order can change while the menu is open, by an Undo or in another tab.
  const shown = shownModules(useArrangement());
  const index = shown.indexOf(module);
  const actions = cardActions(module, { index, count: index < 0 ? 0 : shown.length, open });
  const choose = (run: () => void) => () => {
    closeSheet();
    run();
  };

  return (
    <>
      <Label variant="subtitle" role="heading">
        {module.title}
      </Label>
      {actions.map(
        ({ name, label, icon, run }) =>
          run && <ListRow key={name} icon={icon} title={label} onPress={choose(run)} />,
      )}
    </>
  );
}
