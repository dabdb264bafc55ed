import { openMeteoTowns } from './places/openMeteoTowns';
import { tomTomAddresses } from './places/tomTomAddresses';
import { yahoo } from './quotes/yahoo';
import { tomTomRoutes } from './route/tomTomRoutes';
import { valhalla } from './route/valhalla';
import type { Settings } from './startup/settings';
import { Upstream } from './upstream/client';
import { MINUTE, SECOND } from './util/time';
import { openMeteo } from './weather/openMeteo';

/** Picks the adapter of each role. A role with no address has none. */
export function chooseProviders(settings: Settings) {
  const upstream = (name: string, calls: number, perMs: number) =>
    new Upstream({ name, rate: { calls, perMs }, userAgent: settings.USER_AGENT });
  const at = <Adapter>(origin: string | undefined, create: (origin: string) => Adapter) =>
    origin ? create(origin) : undefined;

  const { OPEN_METEO_KEY: openMeteoKey, TOMTOM_KEY: tomTomKey = '' } = settings;
  const tomTomOrigin = tomTomKey && settings.TOMTOM_URL;
  const openMeteoClient = (name: string) =>
    upstream(name, settings.OPEN_METEO_CALLS_PER_MINUTE, MINUTE);
  const yahooClient = (name: string) => upstream(name, settings.YAHOO_CALLS_PER_MINUTE, MINUTE);
  const tomTomClient = (name: string) => upstream(name, settings.TOMTOM_CALLS_PER_SECOND, SECOND);

  return {
    weather: at(settings.OPEN_METEO_URL, (origin) =>
      openMeteo(openMeteoClient('Open-Meteo'), origin, openMeteoKey),
    ),
    quotes: at(settings.YAHOO_URL, (origin) =>
      yahoo(yahooClient('Yahoo Finance'), yahooClient('Yahoo Finance search'), origin),
    ),
    route:
      at(tomTomOrigin, (origin) =>
        tomTomRoutes(tomTomClient('TomTom routing'), origin, tomTomKey),
      ) ??
      at(settings.VALHALLA_URL, (origin) =>
        valhalla(upstream('Valhalla', settings.VALHALLA_CALLS_PER_SECOND, SECOND), origin),
      ),
    places:
      at(tomTomOrigin, (origin) =>
        tomTomAddresses(tomTomClient('TomTom search'), origin, tomTomKey),
      ) ??
      at(settings.OPEN_METEO_GEOCODING_URL, (origin) =>
        openMeteoTowns(openMeteoClient('Open-Meteo town search'), origin, openMeteoKey),
      ),
  };
}
