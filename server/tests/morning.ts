import { buildApp } from '../src/app';
import { demoChart } from '../src/demo/markets';
import { chooseProviders } from '../src/providers';
import { readSettings } from '../src/startup/settings';
import * as crowd from '../support/crowd';
import { virtualTime } from './virtualTime';

const ORIGIN = 'http://127.0.0.1:9';
export const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function replyTo(url) {
  if (url.pathname === '/route') return { body: { trip: { summary: { time: 600 } } } };
  return url.pathname.startsWith('/v8/')
    ? demoChart(url, true)
    : { status: 400, body: { reason: 'No data is available for this location' } };
}

/** The whole server on default limits, before providers that take 300 ms of virtual time. */
export async function startMorning(
  t,
  { answer = () => sleep(300), connectMs = () => 0, environment } = {},
) {
  t.mock.method(console, 'error', () => undefined);
  const meter = new crowd.Meter();
  const transport = {
    async send(url, { onSent }) {
      const ms = connectMs();
      if (ms) await sleep(ms);
      onSent();
      await answer(url).finally(meter.begin());
      const { status = 200, body } = replyTo(url);
      return { status, headers: new Headers(), body: Buffer.from(JSON.stringify(body)) };
    },
    close: () => undefined,
  };
  const settings = readSettings({
    OPEN_METEO_URL: ORIGIN,
    VALHALLA_URL: ORIGIN,
    YAHOO_URL: ORIGIN,
    ...environment,
  });
  const providers = await chooseProviders(settings, transport);
  const app = await (await buildApp(settings, providers, { webRoot: '/nowhere' })).ready();
  async function ask(person, url) {
    const reply = await app.inject({ url, remoteAddress: crowd.addressOf(person) });
    return { status: reply.statusCode, retryAfter: reply.headers['retry-after'], text: reply.body };
  }
  return { ask, meter, run: virtualTime(t) };
}
