import { Choices } from '@Components/Choices';
import { Label } from '@Components/Label';
import { ListRow } from '@Components/ListRow';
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

export function ThemeRow() {
  const theme = usePreference('theme');
  return (
    <ListRow
      title="Theme"
      icon="contrast-outline"
      value={THEMES.find(({ value }) => value === theme)?.title}
      endIcon="chevron-forward"
      onPress={() => openSheet('Theme', <ThemeChoice />)}
    />
  );
}
