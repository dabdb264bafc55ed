import { findListing } from '../assets/catalogue';
import { connectRedis } from '../cache/redis';
import { tellApart } from '../places/namesakes';
import type { Providers } from '../providers';
import { Problem } from '../util/problem';
import { DAY, MINUTE, SECOND, toIso } from '../util/time';
import type { Knobs } from './advice';
import type { Settings } from './settings';

/** One question to one provider. `read` gives its answer in words; a role that is off has none. */
export interface Probe extends Knobs {
  name: string;
  read?: () => Promise<string>;
}

const TOWN = 'Reading';
const [FROM, TO] = [
  { lat: 51.4412, lon: -0.9461 },
  { lat: 51.4655, lon: -1.0102 },
];

/** Every question has an answer, so a provider that finds nothing is not working. */
function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value) return value;
  throw new Problem(502, `It answered, but has no ${what}.`);
}

const minuteOf = (time: number) => `${toIso(time).slice(0, 16).replace('T', ' ')} UTC`;

function roleProbes(settings: Settings, { weather, route, places, quotes }: Providers): Probe[] {
  const tomTom = settings.TOMTOM_KEY
    ? { address: 'TOMTOM_URL', key: 'TOMTOM_KEY', rate: 'TOMTOM_CALLS_PER_SECOND' }
    : undefined;
  const openMeteo = { key: 'OPEN_METEO_KEY', rate: 'OPEN_METEO_CALLS_PER_MINUTE' };
  const yahoo = { address: 'YAHOO_URL', rate: 'YAHOO_CALLS_PER_MINUTE' };
  const using = <Adapter>(adapter: Adapter | undefined, read: (it: Adapter) => Promise<string>) =>
    adapter && (() => read(adapter));

  return [
    {
      name: 'Weather',
      address: 'OPEN_METEO_URL',
      ...openMeteo,
      read: using(weather, async (forecastAt) => {
        const { currentTemp, shortForecast } = found(await forecastAt(FROM), `weather for ${TOWN}`);
        return `${currentTemp} °C in ${TOWN}: ${shortForecast}`;
      }),
    },
    {
      name: 'Route',
      ...(tomTom ?? { address: 'VALHALLA_URL', rate: 'VALHALLA_CALLS_PER_SECOND' }),
      read: using(route, async (timeTrip) => {
        const trip = await timeTrip({ from: FROM, to: TO, mode: 'drive' });
        const { durationSec, liveTraffic } = found(trip, `route across ${TOWN}, England`);
        const minutes = Math.round((durationSec * SECOND) / MINUTE);
        return `${minutes} min across ${TOWN}, ${liveTraffic ? 'with' : 'without'} live traffic`;
      }),
    },
    {
      name: 'Places',
      ...(tomTom ?? { address: 'OPEN_METEO_GEOCODING_URL', ...openMeteo }),
      read: using(places, async ({ search }) => {
        return found(tellApart(await search(TOWN))[0], `place called ${TOWN}`).addressText;
      }),
    },
    {
      name: 'Quotes',
      ...yahoo,
      read: using(quotes, async ({ chart }) => {
        const index = findListing('SPX');
        const { last } = found(index && (await chart(index, '1D')), 'price for the S&P 500');
        return `S&P 500 at ${last.price}, as of ${minuteOf(last.time)}`;
      }),
    },
    {
      name: 'Asset search',
      ...yahoo,
      read: using(quotes, async ({ search }) => {
        return `${found((await search('gold')).length, 'match for "gold"')} found for "gold"`;
      }),
    },
  ];
}

const feedProbes = ({ news }: Providers): Probe[] =>
  news.map(({ id, feed }) => ({
    name: `Feed ${id}`,
    address: "the feed's address, which NEWS_SOURCES_FILE can replace",
    async read() {
      const { title, publishedAt } = found(
        (await feed.load(undefined)).value.headlines[0],
        'headline',
      );
      const time = Date.parse(publishedAt);
      const isOld = Date.now() - time > DAY;
      return `"${title}", ${minuteOf(time)}${isOld ? ', too old for the board' : ''}`;
    },
  }));

const redisProbe = (url: string): Probe => ({
  name: 'Redis',
  address: 'REDIS_URL and its maxmemory',
  async read() {
    const redis = await connectRedis(url);
    try {
      await redis.set('check', '', 'PX', SECOND);
      return 'takes writes';
    } catch {
      throw new Problem(502, 'Redis did not take a write.');
    } finally {
      redis.disconnect();
    }
  },
});

export const probesOf = (settings: Settings, providers: Providers) => [
  ...roleProbes(settings, providers),
  ...(settings.REDIS_URL ? [redisProbe(settings.REDIS_URL)] : []),
  ...feedProbes(providers),
];
