import {
  dateOfHour,
  type ForecastDay,
  type ForecastHour,
  type Sky,
  type WeatherSnapshot,
} from '@morning-board/contract';

import { HOUR, MINUTE } from '@Constants/durations';
import type { IconName } from '@Types/icon';
import { isoDay, millis, wallClock } from '@Utils/time';

/** After this, a snapshot's own figures are of the past, and only its hours speak of now. */
export const OBSERVATION_LIFETIME = 30 * MINUTE;

const SKIES: Record<Sky, [text: string, day: IconName, night?: IconName]> = {
  clear: ['Clear', 'sunny', 'moon'],
  partlyCloudy: ['Partly cloudy', 'partly-sunny', 'cloudy-night'],
  cloudy: ['Cloudy', 'cloudy'],
  fog: ['Fog', 'cloud'],
  rain: ['Rain', 'rainy'],
  snow: ['Snow', 'snow'],
  thunder: ['Thunderstorm', 'thunderstorm'],
};

export interface OutlookHour extends ForecastHour {
  icon: IconName | undefined;
}

/** What a forecast of any age can truthfully say at one moment. */
export interface Outlook extends ForecastDay {
  /** The snapshot, while it is recent enough to describe now. */
  observed: WeatherSnapshot | undefined;
  temp: number | null | undefined;
  feelsLike: number | null | undefined;
  text: string | undefined;
  icon: IconName | undefined;
  /** From the running hour on. */
  hours: OutlookHour[];
}

export const skyText = (sky: Sky | undefined) => sky && SKIES[sky][0];

function iconOf(sky: Sky | undefined, { polar, sunrise, sunset }: ForecastDay, at: number) {
  if (!sky) return undefined;
  const dark = sunrise && sunset ? at < millis(sunrise) || at > millis(sunset) : polar === 'night';
  const [, day, night = day] = SKIES[sky];
  return dark ? night : day;
}

/** Undefined when the forecast does not reach `now`. */
export function outlookAt(
  weather: WeatherSnapshot,
  loadedAt: number,
  now: number,
): Outlook | undefined {
  const { high, low, sunrise, sunset, polar, sunriseUtcOffsetMin, hourly, daily } = weather;
  const coming = hourly.filter(({ time }) => millis(time) + HOUR > now);
  const running = coming.find(({ time }) => millis(time) <= now);
  const observed = Math.abs(now - loadedAt) <= OBSERVATION_LIFETIME ? weather : undefined;
  if (!observed && !running) return undefined;

  const dateAt = (time: number) => isoDay(wallClock(time, coming[0]?.utcOffsetMin));
  const ownDay = { high, low, sunrise, sunset, polar, sunriseUtcOffsetMin };
  const dayOn = (date: string): ForecastDay =>
    daily?.find((day) => day.date === date) ?? (date === dateAt(loadedAt) ? ownDay : {});

  const today = dayOn(dateAt(now));
  const { sky, feelsLike } = observed ?? running ?? {};
  return {
    ...today,
    observed,
    temp: observed ? observed.currentTemp : running?.temp,
    feelsLike,
    text: observed ? observed.shortForecast : skyText(sky),
    icon: iconOf(sky, today, now),
    hours: coming.map((hour) => ({
      ...hour,
      icon: iconOf(hour.sky, dayOn(dateOfHour(hour)), millis(hour.time) + HOUR / 2),
    })),
  };
}
