import { feedResource } from './news/feed';
import { FeedParsers } from './news/parsers';
import { openMeteoTowns } from './places/openMeteoTowns';
import { tomTomAddresses } from './places/tomTomAddresses';
import { yahoo } from './quotes/yahoo';
import { tomTomRoutes } from './route/tomTomRoutes';
import { valhalla } from './route/valhalla';
import { timesDefault, type Settings } from './startup/settings';
import { Allowance } from './upstream/allowance';
import { Upstream } from './upstream/client';
import { Quota } from './upstream/quota';
import { Transport } from './upstream/transport';
import { MINUTE, SECOND } from './util/time';
import { openMeteo } from './weather/openMeteo';

/** A rate above the default means a paid plan or one's own server, which takes more at once too. */
const perMinute = (calls: number, usuallyAtOnce: number, quota?: Quota) =>
  new Allowance({
    calls,
    perMs: MINUTE,
    atOnce: Math.floor(usuallyAtOnce * timesDefault(calls)),
    quota,
  });

const perSecond = (calls: number) => new Allowance({ calls, perMs: SECOND });

/** The free tier's hour and day. A client that never stops gets under half of the day. */
function openMeteoQuota(settings: Settings) {
  if (settings.OPEN_METEO_KEY || timesDefault(settings.OPEN_METEO_CALLS_PER_MINUTE) > 1) return;
  const perClientHour = 200 * timesDefault(settings.RATE_LIMIT_PER_MINUTE);
  return new Quota({ perHour: 5000, perDay: 10_000, perClientHour });
}

/** Picks the adapter of each role. A role with no address has none. */
export async function chooseProviders(
  settings: Settings,
  transport: Pick<Transport, 'send' | 'close'> = new Transport(settings),
) {
  const parsers = await FeedParsers.start();
  const upstream = (name: string, allowance: Allowance, pauseOn?: number[]) =>
    new Upstream({ name, allowance, transport, pauseOn });
  const at = <Adapter>(origin: string | undefined, create: (origin: string) => Adapter) =>
    origin ? create(origin) : undefined;

  const { OPEN_METEO_KEY: openMeteoKey, TOMTOM_KEY: tomTomKey = '' } = settings;
  const tomTomOrigin = tomTomKey && settings.TOMTOM_URL;
  // Its free tier refuses an address that has more than a few calls waiting.
  const openMeteoAllowance = perMinute(
    settings.OPEN_METEO_CALLS_PER_MINUTE,
    4,
    openMeteoQuota(settings),
  );
  const yahooClient = (name: string) =>
    upstream(name, perMinute(settings.YAHOO_CALLS_PER_MINUTE, 40));
  // TomTom also says 403 when an allowance is used up.
  const tomTomClient = (name: string) =>
    upstream(name, perSecond(settings.TOMTOM_CALLS_PER_SECOND), [403, 429]);

  return {
    weather: at(settings.OPEN_METEO_URL, (origin) =>
      openMeteo(upstream('Open-Meteo', openMeteoAllowance), origin, openMeteoKey),
    ),
    quotes: at(settings.YAHOO_URL, (origin) =>
      yahoo(yahooClient('Yahoo Finance'), yahooClient('Yahoo Finance search'), origin),
    ),
    route:
      at(tomTomOrigin, (origin) =>
        tomTomRoutes(tomTomClient('TomTom routing'), origin, tomTomKey),
      ) ??
      at(settings.VALHALLA_URL, (origin) =>
        valhalla(upstream('Valhalla', perSecond(settings.VALHALLA_CALLS_PER_SECOND)), origin),
      ),
    places:
      at(tomTomOrigin, (origin) =>
        tomTomAddresses(tomTomClient('TomTom search'), origin, tomTomKey),
      ) ??
      at(settings.OPEN_METEO_GEOCODING_URL, (origin) =>
        openMeteoTowns(
          upstream('Open-Meteo town search', openMeteoAllowance),
          origin,
          openMeteoKey,
        ),
      ),
    news: settings.newsSources.map((source) => ({
      ...source,
      feed: feedResource(source, upstream(`The feed ${source.id}`, perSecond(1)), parsers),
    })),
    warmUp: () => parsers.warmUp(),
    close: () => Promise.all([transport.close(), parsers.close()]),
  };
}

export type Providers = Awaited<ReturnType<typeof chooseProviders>>;
