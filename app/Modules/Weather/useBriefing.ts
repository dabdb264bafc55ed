import { useNow } from '@Hooks/useNow';
import { preferences } from '@Services/Saved/preferences';

import { adviceFor } from './advice';
import { OBSERVATION_LIFETIME, outlookAt } from './outlook';
import { useWeather } from './useWeather';
import { temperatureText } from './wording';

const HOURS_SHOWN = 12;

/** What the card and the tile say now. There is no briefing when no forecast reaches now. */
export function useBriefing() {
  const state = useWeather();
  const loaded = 'payload' in state ? state : undefined;
  const now = useNow(loaded && loaded.updatedAt + OBSERVATION_LIFETIME);
  const { tempUnit, clock } = preferences.use();
  const outlook = loaded?.payload && outlookAt(loaded.payload, loaded.updatedAt, now);
  if (!outlook) return { state };

  const [high, low, feels] = [outlook.high, outlook.low, outlook.feelsLike].map((celsius) =>
    typeof celsius === 'number' ? temperatureText(celsius, tempUnit) : undefined,
  );
  const briefing = {
    temperature: temperatureText(outlook.temp, tempUnit),
    high,
    low,
    feels,
    text: outlook.text,
    icon: outlook.icon,
    hours: outlook.hours.slice(0, HOURS_SHOWN),
    advice: adviceFor(outlook, now, clock),
  };
  return { state, briefing };
}

export type Briefing = NonNullable<ReturnType<typeof useBriefing>['briefing']>;
