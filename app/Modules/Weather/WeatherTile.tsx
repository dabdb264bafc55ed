import { GlanceTile } from '@Components/GlanceTile';
import { useNow } from '@Hooks/useNow';
import { preferences } from '@Services/Saved/preferences';

import { adviceFor, skyIcon, temperatureText } from './rules';
import { useWeather } from './useWeather';

export function WeatherTile() {
  const now = useNow();
  const { tempUnit, clock } = preferences.use();
  return (
    <GlanceTile state={useWeather()}>
      {(weather) =>
        weather
          ? {
              value: temperatureText(weather.currentTemp, tempUnit),
              word: adviceFor(weather, now, clock).word,
              icon: skyIcon(weather, now),
            }
          : { word: 'No data' }
      }
    </GlanceTile>
  );
}
