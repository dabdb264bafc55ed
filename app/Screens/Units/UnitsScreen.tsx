import { Choices } from '@Components/Choices';
import { Page } from '@Components/Page';
import { ScrollBody } from '@Components/Screen';
import { SectionTitle } from '@Components/SectionTitle';
import { changePreferences, preferences } from '@Services/Saved/preferences';

const TEMPERATURE_UNITS = [
  { value: 'C', title: 'Celsius' },
  { value: 'F', title: 'Fahrenheit' },
] as const;

const CLOCKS = [
  { value: 'h24', title: '24-hour' },
  { value: 'h12', title: '12-hour' },
] as const;

export function UnitsScreen() {
  const chosen = preferences.use();
  return (
    <Page title="Units">
      <ScrollBody>
        <SectionTitle text="Temperature" />
        <Choices
          label="Temperature"
          options={TEMPERATURE_UNITS}
          chosen={chosen.tempUnit}
          onChoose={(tempUnit) => changePreferences({ tempUnit })}
        />
        <SectionTitle text="Clock" />
        <Choices
          label="Clock"
          options={CLOCKS}
          chosen={chosen.clock}
          onChoose={(clock) => changePreferences({ clock })}
        />
      </ScrollBody>
    </Page>
  );
}
