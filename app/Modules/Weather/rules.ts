import type { Sky, WeatherSnapshot } from '@morning-board/contract';

import { HOUR } from '@Constants/durations';
import type { Preferences } from '@Services/Saved/preferences';
import type { IconName } from '@Types/icon';
import { MINUS } from '@Utils/text';
import { type Clock, millis, timeText } from '@Utils/time';

/** The first line that matches wins, and a missing value matches nothing. Thresholds are in °C. */
export function adviceFor(weather: WeatherSnapshot, now: number, clock: Clock) {
  const chance = weather.precipChancePct ?? 0;
  if (chance >= 50) return { line: 'Rain likely — take an umbrella', word: 'Umbrella' };
  if (chance >= 30) return { line: 'Possible showers later', word: 'Showers' };
  if ((weather.low ?? Infinity) <= 0) return { line: 'Freezing — watch for ice', word: 'Freezing' };
  if ((weather.high ?? -Infinity) >= 32) return { line: 'Hot day — carry water', word: 'Hot' };
  if ((weather.windKph ?? 0) >= 40) return { line: 'Strong winds expected', word: 'Windy' };
  if (weather.polar === 'night') return { line: 'Dark start — no sunrise today', word: 'Dark' };
  if (weather.sunrise && now < millis(weather.sunrise)) {
    const sunrise = timeText(weather.sunrise, clock, weather.sunriseUtcOffsetMin);
    return { line: `Dark start — sunrise at ${sunrise}`, word: 'Dark' };
  }
  return { line: 'Good conditions to head out', word: 'Good' };
}

export function temperatureText(celsius: number | null | undefined, unit: Preferences['tempUnit']) {
  if (celsius === null || celsius === undefined) return '–';
  const degrees = unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;
  const whole = Math.round(Math.abs(degrees));
  return `${degrees < 0 && whole > 0 ? MINUS : ''}${whole}°`;
}

/** From the hour that is running now, however old the forecast. */
export const nextTwelveHours = ({ hourly }: WeatherSnapshot, now: number) =>
  hourly.filter(({ time }) => millis(time) + HOUR > now).slice(0, 12);

const SKY_ICONS: Record<Sky, [day: IconName, night?: IconName]> = {
  clear: ['sunny', 'moon'],
  partlyCloudy: ['partly-sunny', 'cloudy-night'],
  cloudy: ['cloudy'],
  fog: ['cloud'],
  rain: ['rainy'],
  snow: ['snow'],
  thunder: ['thunderstorm'],
};

export function skyIcon({ sky, polar, sunrise, sunset }: WeatherSnapshot, now: number) {
  if (!sky) return undefined;
  const dark =
    sunrise && sunset ? now < millis(sunrise) || now > millis(sunset) : polar === 'night';
  const [day, night = day] = SKY_ICONS[sky];
  return dark ? night : day;
}
