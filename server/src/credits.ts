import type { Credit } from '@morning-board/contract';

// Links that the providers' terms ask the app to show. The server never calls them.
export const CREDITS = {
  openMeteo: { text: 'Open-Meteo', url: 'https://open-meteo.com/' },
  openMeteoTowns: { text: 'Places by Open-Meteo.com and GeoNames', url: 'https://open-meteo.com/' },
  tomTom: { text: '© TomTom', url: 'https://www.tomtom.com/' },
  openStreetMap: {
    text: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/fixthemap',
  },
  yahoo: { text: 'Yahoo Finance', url: 'https://finance.yahoo.com/' },
} satisfies Record<string, Credit>;
