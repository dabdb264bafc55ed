import { LinkButton } from '@Components/Buttons';
import { Page } from '@Components/Page';
import { ReorderList } from '@Components/Reorder/ReorderList';
import { SectionTitle } from '@Components/SectionTitle';
import { Toggle } from '@Components/Toggle';
import {
  type ModuleSetting,
  resetArrangement,
  saveArrangement,
  switchModule,
  useArrangement,
} from '@Modules/arrangement';

import { ModuleRowContent } from './Components/ModuleRowContent';
import { SettingsLinks } from './Components/SettingsLinks';
import { ThemeButton } from './Components/ThemeButton';

const idOf = ({ module }: ModuleSetting) => module.id;

export function SettingsScreen() {
  return (
    <Page title="Settings" action={<ThemeButton />}>
      <ReorderList
        name="module"
        items={useArrangement()}
        keyOf={idOf}
        titleOf={({ module }) => module.title}
        renderContent={(setting) => <ModuleRowContent {...setting} />}
        renderControl={({ module, enabled }) => (
          <Toggle
            testID={`module-switch-${module.id}`}
            label={module.title}
            on={enabled}
            onChange={(on) => switchModule(module, on)}
          />
        )}
        onReorder={saveArrangement}
        header={
          <SectionTitle text="Modules · hold and drag to reorder">
            <LinkButton title="Reset" onPress={resetArrangement} />
          </SectionTitle>
        }
        footer={<SettingsLinks />}
      />
    </Page>
  );
}
