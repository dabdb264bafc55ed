import type { BoardModule } from '@Types/boardModule';

import { locationSource } from './location';
import { forecastSource, useWeatherSummary } from './useWeather';
import { WeatherCard } from './WeatherCard';
import { WeatherTile } from './WeatherTile';

export const weather: BoardModule = {
  id: 'weather',
  title: 'Weather',
  icon: 'partly-sunny',
  accent: 'weather',
  sources: [locationSource, forecastSource],
  Card: WeatherCard,
  height: (open) => (open ? 190 : 102),
  Tile: WeatherTile,
  useSummary: useWeatherSummary,
};
