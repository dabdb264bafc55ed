import { dateOfHour, type ForecastDay, type ForecastHour } from '@morning-board/contract';

import { DAY, dayIn, toIso, type Zone } from '../util/time';

interface SunRows {
  sunrise: (number | null)[];
  sunset: (number | null)[];
  /** The rows are cut with this one offset throughout, whatever the clocks do meanwhile. */
  rowOffsetMin: number;
  zone: Zone;
}

/** The high, low and sun times on each of the place's own dates. */
export const describeDays = (dates: string[], hours: ForecastHour[], sun: SunRows) =>
  dates.map((date) => {
    const temps = hours.flatMap((hour) => (dateOfHour(hour) === date ? (hour.temp ?? []) : []));
    const day: ForecastDay = {
      high: temps.length ? Math.max(...temps) : null,
      low: temps.length ? Math.min(...temps) : null,
      ...sunOn(Date.parse(date) / DAY, sun),
    };
    return { date, day };
  });

/** Near the date line a row holds another day's sun, so a row counts for the day of its noon. */
function sunOn(day: number, { sunrise, sunset, rowOffsetMin, zone }: SunRows): ForecastDay {
  const [nearest] = sunrise
    .flatMap((rise, row) => {
      const set = sunset[row];
      if (!rise || !set) return [];
      return { rise, set, daysOff: dayIn(() => rowOffsetMin, (rise + set) / 2) - day };
    })
    .sort((a, b) => Math.abs(a.daysOff) - Math.abs(b.daysOff));

  const noSun = { sunrise: null, sunset: null };
  if (!nearest) return noSun;
  const { rise, set, daysOff } = nearest;
  if (rise === set) return { ...noSun, polar: 'night' };
  if (set - rise >= DAY) return { ...noSun, polar: 'day' };
  const shift = daysOff * DAY;
  return {
    sunrise: toIso(rise - shift),
    sunset: toIso(set - shift),
    sunriseUtcOffsetMin: zone(rise - shift),
  };
}
