import { existsSync } from 'node:fs';

import { WEB_ROOT } from './files';
import type { Settings } from './settings';

function liveLines(settings: Settings) {
  const role = (name: string, setting: keyof Settings & `${string}_URL`, note = '') =>
    settings[setting] ? `${name} at ${settings[setting]}${note}` : `off (set ${setting})`;
  const hasKey = Boolean(settings.TOMTOM_KEY);
  const tomTom = hasKey ? role('TomTom', 'TOMTOM_URL') : undefined;
  const feeds = settings.NEWS_SOURCES_FILE ?? 'the built-in catalogue';
  return [
    `  Weather  ${role('Open-Meteo', 'OPEN_METEO_URL')}`,
    `  Route    ${tomTom ?? role('Valhalla', 'VALHALLA_URL', ', no live traffic')}`,
    `  News     ${settings.newsSources.length} feeds from ${feeds}`,
    `  Quotes   ${role('Yahoo Finance', 'YAHOO_URL')}`,
    `  Places   ${tomTom ?? role('Open-Meteo', 'OPEN_METEO_GEOCODING_URL', ', towns only')}`,
    ...(hasKey ? [] : ['A TomTom key (TOMTOM_KEY) adds live traffic and street addresses.']),
    'To see what each one answers, run `npm start -- --check` (installed: `morning-board --check`).',
  ];
}

const DEMO_LINES = [
  '  Weather, route, news, quotes and places: built-in sample data, none of it real.',
  'To go live, run `npm start -- --live` (installed: `morning-board --live`).',
];

export function summary(settings: Settings, port: number, isDemo: boolean) {
  const { HOST, tls } = settings;
  const isHere = ['127.0.0.1', '0.0.0.0', '::'].includes(HOST);
  const host = isHere ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return [
    `Morning Board${isDemo ? ' demo' : ''}: ${tls ? 'https' : 'http'}://${host}:${port}`,
    ...(isDemo ? DEMO_LINES : liveLines(settings)),
    ...(existsSync(WEB_ROOT) ? [] : ['The web app is not built, so only the API is served.']),
  ].join('\n');
}
