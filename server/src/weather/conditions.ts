import { LIKELY_PCT, POSSIBLE_PCT, type PrecipKind, type Sky } from '@morning-board/contract';

interface Condition {
  codes: number[];
  text: string;
  sky: Sky;
  falls?: PrecipKind;
}

/** WMO weather codes. */
const CONDITIONS: Condition[] = [
  { codes: [0], text: 'Clear', sky: 'clear' },
  { codes: [1], text: 'Mostly clear', sky: 'clear' },
  { codes: [2], text: 'Partly cloudy', sky: 'partlyCloudy' },
  { codes: [3], text: 'Overcast', sky: 'cloudy' },
  { codes: [45, 48], text: 'Fog', sky: 'fog' },
  { codes: [51, 53, 55], text: 'Drizzle', sky: 'rain', falls: 'rain' },
  { codes: [80, 81, 82], text: 'Showers', sky: 'rain', falls: 'rain' },
  { codes: [61, 63], text: 'Rain', sky: 'rain', falls: 'rain' },
  { codes: [65], text: 'Heavy rain', sky: 'rain', falls: 'rain' },
  { codes: [85, 86], text: 'Snow showers', sky: 'snow', falls: 'snow' },
  { codes: [71, 73, 75, 77], text: 'Snow', sky: 'snow', falls: 'snow' },
  { codes: [56, 57], text: 'Freezing drizzle', sky: 'rain', falls: 'freezingRain' },
  { codes: [66, 67], text: 'Freezing rain', sky: 'rain', falls: 'freezingRain' },
  { codes: [95, 96, 99], text: 'Thunderstorm', sky: 'thunder', falls: 'storm' },
];

type Measure = number | null | undefined;

export const conditionOf = (code: Measure) =>
  CONDITIONS.find(({ codes }) => codes.includes(code ?? NaN));

/**
 * An hour's code comes from one run of a model and its chance from many, so they can disagree.
 * The chance then decides whether anything falls, and the code only what it would be.
 */
export function skyOfHour(
  code: Measure,
  chancePct: number | null,
  temp: Measure,
): { sky?: Sky; precipKind?: PrecipKind } {
  const { sky, falls } = conditionOf(code) ?? {};
  if (chancePct === null) return { sky, precipKind: falls };

  const byTemperature = (temp ?? Infinity) <= 0 ? 'snow' : 'rain';
  const [wetSky, drySky]: (Sky | undefined)[] = falls ? [sky, 'cloudy'] : [byTemperature, sky];
  return {
    sky: chancePct >= LIKELY_PCT ? wetSky : drySky,
    precipKind: chancePct >= POSSIBLE_PCT ? (falls ?? byTemperature) : undefined,
  };
}
