import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { assetOfTicker, demoChart } from '../src/demo/markets';
import type { DemoFeed } from '../src/demo/news';
import { sendDemoReply, startDemoProviders, type DemoCall } from '../src/demo/providers';
import type { DemoReply } from '../src/demo/wire';
import { FAULTS, type Fault } from './faults';
import { demoTowns, demoValhallaRoute } from './keyless';

type Role = 'weather' | 'route' | 'places' | 'quotes' | 'assets' | 'news';
/** A whole role, one symbol (`quotes:SPX`) or one feed (`news:feed-0`). */
export type Target = Role | `quotes:${string}` | `news:${string}`;

interface Call {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}
type Override = Fault | DemoReply | ((call: Call) => DemoReply | Promise<DemoReply>);

interface Options {
  latencyMs?: number;
  /** The demo's publishers unless given; see `generateFeeds`. */
  feeds?: DemoFeed[];
  /** Valhalla and town search in place of TomTom. */
  keyless?: boolean;
  /** Exchanges keep their hours, as in the demo. */
  marketHours?: boolean;
}

function targetsOf({ pathname }: URL): Target[] {
  const last = pathname.split('/').at(-1) ?? '';
  if (pathname.startsWith('/feeds/')) return [`news:${last}`, 'news'];
  if (pathname.startsWith('/v8/')) {
    return [`quotes:${assetOfTicker(decodeURIComponent(last))?.symbol}`, 'quotes'];
  }
  if (pathname === '/v1/finance/search') return ['assets'];
  if (pathname === '/v1/forecast') return ['weather'];
  if (pathname.startsWith('/rout')) return ['route'];
  return pathname.includes('/search') ? ['places'] : [];
}

/** Sets the last price of a chart and leaves its previous close as it was. */
function withPrice(reply: DemoReply, price: number): DemoReply {
  const json = JSON.stringify(reply.body, (key, value: unknown) => {
    if (key === 'close' && Array.isArray(value)) return value.with(-1, price);
    return key === 'regularMarketPrice' ? price : value;
  });
  return { body: JSON.parse(json) };
}

/** The demo's providers with handles for tests. By default every market is open at any hour. */
export async function startProviders({ latencyMs = 0, feeds, keyless, marketHours }: Options = {}) {
  const overrides = new Map<Target, Override>();
  const counts = new Map<Target | undefined, number>();
  const watchers = new Map<Target, () => () => void>();
  const lastCalls = new Map<Target, Call>();

  function usualReply({ url, body }: Call, usual: DemoCall['usual']) {
    if (url.pathname === '/route') return demoValhallaRoute(body);
    if (url.pathname === '/v1/search') return demoTowns(url);
    return url.pathname.startsWith('/v8/') ? demoChart(url, !marketHours) : usual();
  }

  async function answer({ url, request, response, usual }: DemoCall) {
    const call = { url, headers: request.headers, body: await text(request) };
    const targets = targetsOf(url);
    for (const target of [...targets, undefined]) counts.set(target, (counts.get(target) ?? 0) + 1);
    for (const target of targets) {
      lastCalls.set(target, call);
      const onEnd = watchers.get(target)?.();
      if (onEnd) response.once('close', onEnd);
    }
    const override = targets.map((target) => overrides.get(target)).find(Boolean);
    // The reply is worked out during the wait, so that it takes `latencyMs` and no longer.
    const latency = latencyMs && sleep(latencyMs);
    const given = typeof override === 'function' ? await override(call) : override;
    const reply = typeof given === 'object' ? given : usualReply(call, usual);
    await latency;
    if (given && typeof given !== 'object') FAULTS[given](response, reply);
    else sendDemoReply(response, reply);
  }

  const { origin, environment, close } = await startDemoProviders({ feeds, answer });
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
      overrides.set(`quotes:${symbol}`, ({ url }) =>
        withPrice(demoChart(url, !marketHours), price),
      );
    },
    /** How many calls `target` has had, or all providers together. */
    calls: (target?: Target) => counts.get(target) ?? 0,
    /** `onStart` runs at each call to `target`, and what it returns runs at that call's end. */
    watch: (target: Target, onStart: () => () => void) => void watchers.set(target, onStart),
    lastCall: (target: Target) => lastCalls.get(target),
    close,
  };
}
