import type { Sky } from '@morning-board/contract';

interface Condition {
  codes: number[];
  text: string;
  sky: Sky;
}

/** WMO weather codes, from the one that matters least to a commuter to the one that matters most. */
const CONDITIONS: Condition[] = [
  { codes: [0], text: 'Clear', sky: 'clear' },
  { codes: [1], text: 'Mostly clear', sky: 'clear' },
  { codes: [2], text: 'Partly cloudy', sky: 'partlyCloudy' },
  { codes: [3], text: 'Overcast', sky: 'cloudy' },
  { codes: [45, 48], text: 'Fog', sky: 'fog' },
  { codes: [51, 53, 55], text: 'Drizzle', sky: 'rain' },
  { codes: [80, 81, 82], text: 'Showers', sky: 'rain' },
  { codes: [61, 63], text: 'Rain', sky: 'rain' },
  { codes: [65], text: 'Heavy rain', sky: 'rain' },
  { codes: [85, 86], text: 'Snow showers', sky: 'snow' },
  { codes: [71, 73, 75, 77], text: 'Snow', sky: 'snow' },
  { codes: [56, 57], text: 'Freezing drizzle', sky: 'rain' },
  { codes: [66, 67], text: 'Freezing rain', sky: 'rain' },
  { codes: [95, 96, 99], text: 'Thunderstorm', sky: 'thunder' },
];

type Code = number | null | undefined;

const severity = (code: Code) => CONDITIONS.findIndex(({ codes }) => codes.includes(code ?? NaN));
const FIRST_WET = CONDITIONS.findIndex(({ sky }) => sky === 'rain');

/** Names the sky now, unless something worse is due to fall before the day ends. */
export function describeSky(now: Code, laterToday: Code[]) {
  const current = CONDITIONS[severity(now)];
  const worst = Math.max(...laterToday.map(severity));
  const coming = worst >= FIRST_WET && worst > severity(now) ? CONDITIONS[worst] : undefined;
  return {
    shortForecast: coming ? `${coming.text} later` : (current?.text ?? 'No forecast'),
    sky: current?.sky,
  };
}
