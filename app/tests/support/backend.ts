// The backend, as axios sees it. Its usual replies hold the spec's fields and no others.
import axios, { AxiosError } from 'axios';

import { CATALOGUE, forecast, headline, NEWS_SOURCES, quote } from './data';
import { phone } from './phone';

const RAW = Symbol('raw reply');

export const reply = (status, data = { message: 'Failed' }, headers = {}) => ({
  [RAW]: true,
  status,
  data,
  headers,
});

export const htmlPage = (status) =>
  reply(status, '<html>Sign in to the network</html>', { 'content-type': 'text/html' });

export const after = (ms, answer) => () =>
  new Promise((resolve) => setTimeout(resolve, ms, answer));

export const hang = () => new Promise(() => undefined);

export const dropConnection = () => Promise.reject(new AxiosError('Network Error'));

export const eachSymbol =
  (entryOf) =>
  ({ symbols }) =>
    symbols.split(',').map(entryOf);

const usualAnswers = () => ({
  '/health': { status: 'ok' },
  '/weather': () => forecast(),
  '/route': { durationSec: 1680 },
  '/news': () => [headline('Bridge reopens')],
  '/news/sources': NEWS_SOURCES,
  '/quotes': eachSymbol((symbol) => quote(symbol)),
  '/history': ({ symbol, range }) => ({ symbol, range, points: [] }),
  '/assets': ({ q = '' }) =>
    CATALOGUE.filter(({ displayName }) => displayName.toLowerCase().includes(q)),
  '/places': [],
  '/push': (_params, { method }) => (method === 'POST' ? { id: 'device-1' } : reply(204, '')),
});

export const backend = {
  /** By path: a body, a `reply`, or a function of the query that gives either. */
  answers: usualAnswers(),
  /** Added to every reply. */
  headers: {},
  /** How far the phone's clock is ahead of the server's. */
  clockBehind: 0,
  requests: [],
  reset() {
    Object.assign(backend, { answers: usualAnswers(), headers: {}, clockBehind: 0, requests: [] });
  },
  answerAll(answer) {
    Object.keys(backend.answers).forEach((path) => (backend.answers[path] = answer));
  },
};

export const callsTo = (path) => backend.requests.filter(({ url }) => url.startsWith(path));

/** How often each module's route was called. */
export const callCounts = () =>
  Object.fromEntries(
    ['weather', 'route', 'news', 'quotes'].map((name) => [name, callsTo(`/${name}`).length]),
  );

async function respond(request) {
  const planned = backend.answers[request.url.replace(/^\/push.*/, '/push')];
  const answer = await (typeof planned === 'function' ? planned(request.params, request) : planned);
  const { status, data, headers } = answer[RAW] ? answer : reply(200, answer);
  return {
    status,
    data: typeof data === 'string' ? data : JSON.stringify(data),
    headers: {
      ...(data && { 'content-type': 'application/json' }),
      date: new Date(Date.now() - backend.clockBehind).toUTCString(),
      ...backend.headers,
      ...headers,
    },
  };
}

axios.defaults.adapter = (config) => {
  if (!phone.online) return dropConnection();
  const { baseURL, url, params, data, signal, timeout } = config;
  const method = config.method.toUpperCase();
  const request = {
    baseURL,
    method,
    url,
    params,
    body: data && JSON.parse(data),
    signal,
    sentAt: Date.now(),
  };
  backend.requests.push(request);

  // A cancelled request still gets its reply, as one that was already on its way would.
  let timer;
  const timedOut = new Promise((_resolve, reject) => {
    if (timeout) timer = setTimeout(reject, timeout, new AxiosError('Timed out'));
  });
  return Promise.race([respond(request), timedOut])
    .then((response) => ({ ...response, config }))
    .finally(() => clearTimeout(timer));
};

beforeEach(backend.reset);
