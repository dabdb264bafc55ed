import { IconButton } from '@Components/Buttons';
import { Choices } from '@Components/Choices';
import { Label } from '@Components/Label';
import { changePreferences, usePreference } from '@Services/Saved/preferences';
import { openSheet } from '@Services/sheets';

const THEMES = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

const ThemeChoice = () => (
  <>
    <Label variant="subtitle" role="heading">
      Theme
    </Label>
    <Choices
      label="Theme"
      options={THEMES}
      chosen={usePreference('theme')}
      onChoose={(theme) => changePreferences({ theme })}
    />
  </>
);

export const ThemeButton = () => (
  <IconButton
    title="Theme"
    icon="contrast-outline"
    onPress={() => openSheet('Theme', <ThemeChoice />)}
  />
);
