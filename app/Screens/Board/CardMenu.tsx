import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
import { getArrangement, hideModule, moveShownModule, shownModules } from '@Modules/arrangement';
import { announce } from '@Services/Device/announce';
import { goTo } from '@Services/navigator';
import { closeSheet } from '@Services/sheets';
import type { BoardModule } from '@Types/boardModule';
import { moveActions, positionText } from '@Utils/actions';

const closingSheet = (action: () => void) => () => {
  closeSheet();
  action();
};

export function CardMenu({ module }: { module: BoardModule }) {
  const { title, settings } = module;
  const shown = shownModules(getArrangement());
  const index = shown.indexOf(module);
  const moves = moveActions(index, shown.length, (to) => {
    moveShownModule(index, to);
    announce(positionText(title, to, shown.length));
  });

  return (
    <>
      <Label variant="subtitle" role="heading">
        {title}
      </Label>
      {moves.map(
        ({ name, label, icon, run }) =>
          run && <ListRow key={name} icon={icon} title={label} onPress={closingSheet(run)} />,
      )}
      <ListRow
        icon="eye-off-outline"
        title="Hide"
        onPress={closingSheet(() => hideModule(module))}
      />
      <ListRow
        icon="settings-outline"
        title={settings?.title ?? 'Settings'}
        endIcon="chevron-forward"
        onPress={closingSheet(() => goTo(settings?.page ?? 'Settings'))}
      />
    </>
  );
}
