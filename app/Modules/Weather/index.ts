import type { BoardModule } from '@Types/boardModule';

import { useWeatherSummary } from './useWeather';
import { WeatherCard } from './WeatherCard';
import { WeatherTile } from './WeatherTile';

export const weather: BoardModule = {
  id: 'weather',
  title: 'Weather',
  icon: 'partly-sunny',
  accent: 'weather',
  settings: { page: 'Units', title: 'Units' },
  Card: WeatherCard,
  Tile: WeatherTile,
  useSummary: useWeatherSummary,
};
