import type { ForecastHour } from '@morning-board/contract';

import type { Preferences } from '@Services/Saved/preferences';
import { MINUS } from '@Utils/text';
import { type Clock, timeText } from '@Utils/time';

export function temperatureText(celsius: number | null | undefined, unit: Preferences['tempUnit']) {
  if (celsius === null || celsius === undefined) return '–';
  const degrees = unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;
  const whole = Math.round(Math.abs(degrees));
  return `${degrees < 0 && whole > 0 ? MINUS : ''}${whole}°`;
}

/** On the place's own clock: "17:00" or "5 PM". */
export const hourText = ({ time, utcOffsetMin }: ForecastHour, clock: Clock) =>
  timeText(time, clock, utcOffsetMin).replace(':00 ', ' ');
