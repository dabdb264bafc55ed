// The load table's cases. Tests run them on a virtual clock, and the benchmark in real time.
import { seedOf } from '../src/demo/wire';
import { MINUTE, SECOND } from '../src/util/time';

export interface Answer {
  status: number;
  retryAfter?: string;
  text: string;
}

/** Makes one request as the person with this number, who has an address of their own. */
export type Ask = (person: number, path: string) => Promise<Answer>;

export const addressOf = (person: number) => `127.1.${person >> 8}.${person & 255}`;

const APP_TIMEOUT_MS = 10 * SECOND;
const GIVE_UP_MS = 8 * MINUTE;
const HOG = 60_000;

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const weatherOf = (person: number) =>
  `/weather?lat=${40 + (person % 1000) / 100}&lon=${Math.floor(person / 1000) / 10}`;
export const routeOf = (person: number) =>
  `/route?from=51.44,${(-0.9 - person / 1e6).toFixed(6)}&to=51.46,-1.01`;
const watchlistOf = (person: number) =>
  `/quotes?symbols=${Array.from({ length: 10 }, (_, at) => `SHARE:P${person}X${at}`)}`;

/** A 404 is the provider's own answer, so it counts. */
const isWhole = ({ status, text }: Answer) =>
  [200, 404].includes(status) && !/"(stale|unavailable)":true/.test(text);

async function once(ask: Ask, person: number, path: string) {
  const startedAt = performance.now();
  const answer = await ask(person, path);
  const ms = performance.now() - startedAt;
  return { ...answer, ms, isServed: isWhole(answer) && ms < APP_TIMEOUT_MS };
}

/** As the app retries: after 5 s, doubling to 60 s, give or take 15%, never before Retry-After. */
async function untilServed(ask: Ask, person: number, path: string) {
  const giveUpAt = performance.now() + GIVE_UP_MS;
  for (let tries = 1; performance.now() < giveUpAt; tries += 1) {
    const { isServed, retryAfter = 0 } = await once(ask, person, path);
    if (isServed) return { servedAt: performance.now(), tries };
    const backOff = Math.min(5 * SECOND * 2 ** (tries - 1), MINUTE);
    const jitter = 0.85 + 0.3 * seedOf(`${person}:${tries}`);
    await sleep(Math.max(Math.min(backOff * jitter, MINUTE), Number(retryAfter) * SECOND));
  }
  return { servedAt: Infinity, tries: Infinity };
}

const spread = <Result>(count: number, overMs: number, run: (turn: number) => Promise<Result>) =>
  Promise.all(
    Array.from({ length: count }, (_, turn) =>
      sleep((turn * overMs) / count).then(() => run(turn)),
    ),
  );

function tally(outcomes: Awaited<ReturnType<typeof once>>[]) {
  return {
    served: outcomes.filter(({ isServed }) => isServed).length,
    of: outcomes.length,
    slowestMs: Math.max(...outcomes.map(({ ms }) => ms)),
  };
}

export const household = async (ask: Ask) =>
  tally(await spread(5, 0, (member) => once(ask, 1, routeOf(member))));

/** Someone else asks for a route every 2 s, for a minute. */
export async function besideRouteHog(ask: Ask) {
  const hog = spread(9 * 60, MINUTE, (turn) => once(ask, HOG, routeOf(turn)));
  await sleep(SECOND);
  const others = await spread(30, MINUTE, (person) => once(ask, person, routeOf(person)));
  await hog;
  return tally(others);
}

/** The hog asks for 600 things over `overMs`; twenty others each ask for their own, in 40 s. */
async function besideHog(ask: Ask, overMs: number, count: number, pathOf: typeof weatherOf) {
  const hog = spread(count, overMs, (turn) => once(ask, HOG, pathOf(1000 + turn)));
  await sleep(100);
  const others = await spread(20, 40 * SECOND, (person) => once(ask, person, pathOf(person)));
  await hog;
  return tally(others);
}
export const besidePlacesHog = (ask: Ask, overMs = 0) => besideHog(ask, overMs, 600, weatherOf);
export const besideSymbolsHog = (ask: Ask, overMs = 0) => besideHog(ask, overMs, 60, watchlistOf);

/** `count` people open the app over `overMs`, and leave it open. */
export async function newcomers(
  ask: Ask,
  count: number,
  pathOf: typeof weatherOf,
  overMs = MINUTE,
) {
  const startedAt = performance.now();
  const people = await spread(count, overMs, (person) => untilServed(ask, person, pathOf(person)));
  return {
    lastServedMs: Math.max(...people.map(({ servedAt }) => servedAt)) - startedAt,
    requests: people.reduce((sum, { tries }) => sum + tries, 0),
  };
}

/** What a provider sees: the most calls in any window of time, and in flight together. */
export class Meter {
  readonly #starts: number[] = [];
  #inFlight = 0;
  mostAtOnce = 0;

  /** Notes a call, and gives the function that ends it. */
  begin() {
    this.#starts.push(performance.now());
    this.mostAtOnce = Math.max(this.mostAtOnce, (this.#inFlight += 1));
    return () => void (this.#inFlight -= 1);
  }

  mostWithin(ms: number) {
    const within = (from: number) => this.#starts.filter((at) => at >= from && at < from + ms);
    return Math.max(0, ...this.#starts.map((from) => within(from).length));
  }
}
