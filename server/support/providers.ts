import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { assetOfTicker, sampleChart } from '../src/demo/markets';
import type { SampleFeed } from '../src/demo/news';
import { sendSample, startSampleProviders, type SampleCall } from '../src/demo/providers';
import type { SampleReply } from '../src/demo/wire';
import { FAULTS, type Fault } from './faults';
import { sampleTowns, sampleValhallaRoute } from './keyless';

type Role = 'weather' | 'route' | 'places' | 'quotes' | 'news';
/** A whole role, one symbol (`quotes:SPX`) or one feed (`news:feed-0`). */
export type Target = Role | `quotes:${string}` | `news:${string}`;

interface Call {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}
type Override = Fault | SampleReply | ((call: Call) => SampleReply | Promise<SampleReply>);

interface Options {
  latencyMs?: number;
  /** The demo's publishers unless given; see `generateFeeds`. */
  feeds?: SampleFeed[];
  /** Valhalla and town search in place of TomTom. */
  keyless?: boolean;
}

function targetsOf({ pathname }: URL): Target[] {
  const last = pathname.split('/').at(-1) ?? '';
  if (pathname.startsWith('/feeds/')) return [`news:${last}`, 'news'];
  if (pathname.startsWith('/v8/')) {
    return [`quotes:${assetOfTicker(decodeURIComponent(last))?.symbol}`, 'quotes'];
  }
  if (pathname === '/v1/forecast') return ['weather'];
  if (pathname.startsWith('/rout')) return ['route'];
  return pathname.includes('/search') ? ['places'] : [];
}

/** Sets the last price of a chart and leaves its previous close as it was. */
function withPrice(reply: SampleReply, price: number): SampleReply {
  const json = JSON.stringify(reply.body, (key, value: unknown) => {
    if (key === 'close' && Array.isArray(value)) return value.with(-1, price);
    return key === 'regularMarketPrice' ? price : value;
  });
  return { body: JSON.parse(json) };
}

/** The demo's providers with handles for tests. Every market is open, whatever the hour. */
export async function startProviders({ latencyMs = 0, feeds, keyless }: Options = {}) {
  const overrides = new Map<Target, Override>();
  const counts = new Map<Target | undefined, number>();
  const lastCalls = new Map<Target, Call>();

  function usualReply({ url, body }: Call, sample: SampleCall['sample']) {
    if (url.pathname === '/route') return sampleValhallaRoute(body);
    if (url.pathname === '/v1/search') return sampleTowns(url);
    return url.pathname.startsWith('/v8/') ? sampleChart(url, true) : sample();
  }

  async function answer({ url, request, response, sample }: SampleCall) {
    const call = { url, headers: request.headers, body: await text(request) };
    const targets = targetsOf(url);
    for (const target of [...targets, undefined]) counts.set(target, (counts.get(target) ?? 0) + 1);
    for (const target of targets) lastCalls.set(target, call);
    const override = targets.map((target) => overrides.get(target)).find(Boolean);
    // The reply is worked out during the wait, so that it takes `latencyMs` and no longer.
    const latency = latencyMs && sleep(latencyMs);
    const given = typeof override === 'function' ? await override(call) : override;
    const reply = typeof given === 'object' ? given : usualReply(call, sample);
    await latency;
    if (given && typeof given !== 'object') FAULTS[given](response, reply);
    else sendSample(response, reply);
  }

  const { origin, environment, close } = await startSampleProviders({ feeds, answer });
  const withoutKey = { TOMTOM_KEY: '', VALHALLA_URL: origin, OPEN_METEO_GEOCODING_URL: origin };
  return {
    origin,
    /** Points a live server at these providers, and at nothing else. */
    environment: { ...environment, ...(keyless && withoutKey) },
    /** From now on `target` fails in this way, or sends this reply. */
    set: (target: Target, override: Override) => void overrides.set(target, override),
    /** Undoes `set` and `setPrice`, for one target or for all. */
    restore: (target?: Target) => void (target ? overrides.delete(target) : overrides.clear()),
    setPrice(symbol: string, price: number) {
      overrides.set(`quotes:${symbol}`, ({ url }) => withPrice(sampleChart(url, true), price));
    },
    /** How many calls `target` has had, or all providers together. */
    calls: (target?: Target) => counts.get(target) ?? 0,
    lastCall: (target: Target) => lastCalls.get(target),
    close,
  };
}
