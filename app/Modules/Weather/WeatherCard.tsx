import type { WeatherSnapshot } from '@morning-board/contract';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { Touchable } from '@Components/Touchable';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { useNow } from '@Hooks/useNow';
import { locationPermission } from '@Services/Device/location';
import { obtain } from '@Services/Device/permissions';
import { rereadDevice, settled } from '@Services/Engine/engine';
import { goTo } from '@Services/navigator';
import { notify } from '@Services/notices';
import { preferences } from '@Services/Saved/preferences';
import { payloadOf } from '@Utils/payloads';

import { HourStrip } from './HourStrip';
import { locationSource, savedLocation } from './location';
import { adviceFor, nextTwelveHours, skyIcon, temperatureText } from './rules';
import { useWeather } from './useWeather';

async function locateDevice() {
  if (!(await obtain(locationPermission))) return;
  await rereadDevice();
  await settled(locationSource);
  if (!savedLocation.get()?.payload)
    notify('Could not find your location. Check that location is on, or set Home.');
}

export function WeatherCard() {
  const state = useWeather();
  const now = useNow();
  const shown = payloadOf(state);
  return (
    <CardFrame
      state={state}
      height={88}
      icon={shown ? skyIcon(shown, now) : undefined}
      setup={
        <Prompt message="Allow location or set Home to see the weather">
          <PillButton title="Use my location" onPress={locateDevice} />
          <PillButton title="Set Home" kind="quiet" onPress={() => goTo('Places')} />
        </Prompt>
      }
    >
      {(weather) =>
        weather ? (
          <Forecast weather={weather} now={now} />
        ) : (
          <Prompt message="Weather not available for this area" />
        )
      }
    </CardFrame>
  );
}

function Forecast({ weather, now }: { weather: WeatherSnapshot; now: number }) {
  const { open: stripOpen, toggle } = useModuleSlot();
  const { tempUnit, clock } = preferences.use();
  const [current, high, low] = [weather.currentTemp, weather.high, weather.low].map((celsius) =>
    temperatureText(celsius, tempUnit),
  );
  const advice = adviceFor(weather, now, clock).line;

  return (
    <>
      <Touchable
        aria-label={`${current}, ${weather.shortForecast}. High ${high}, low ${low}. ${advice}`}
        aria-expanded={stripOpen}
        accessibilityHint="Shows the next 12 hours"
        onPress={toggle}
        style={styles.summary}
      >
        <Row>
          <Row wrap gap={14} style={styles.now}>
            <Label variant="hero">{current}</Label>
            <View style={styles.day}>
              <Label>{weather.shortForecast}</Label>
              <Label variant="note" tone="muted">{`H ${high}  L ${low}`}</Label>
            </View>
          </Row>
          <Icon name={stripOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Row>
        <Label variant="strong">{advice}</Label>
      </Touchable>
      {stripOpen && <HourStrip hours={nextTwelveHours(weather, now)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  now: { flexGrow: 1 },
  day: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
