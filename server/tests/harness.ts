import { mkdtempSync, rmSync, writeFileSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { buildApp } from '../src/app';
import { chooseProviders } from '../src/providers';
import { readSettings } from '../src/startup/settings';
import { startProviders } from '../support/providers';
import { startServer } from '../support/server';

export const SEEDED = { seed: 20270106, numRuns: 200 };

export const unix = (iso) => Date.parse(iso) / 1000;

/** The server in this process, in front of demo providers. `log` collects what it warns of. */
export async function startBoard(
  t,
  { environment = {}, webRoot = '/nowhere', requestTimeout, ...options } = {},
) {
  const providers = await startProviders(options);
  t.after(providers.close);
  const log = [];
  t.mock.method(console, 'error', (line) => log.push(line));
  const settings = readSettings({ ...providers.environment, ...environment });
  const app = await buildApp(settings, await chooseProviders(settings), {
    webRoot,
    requestTimeout,
  });
  t.after(() => app.close());

  async function send(method, url, more = {}) {
    const { statusCode, headers, body, rawPayload } = await app.inject({ method, url, ...more });
    const isJson = headers['content-type']?.includes('json') && !headers['content-encoding'];
    return { status: statusCode, headers, raw: rawPayload, body: isJson ? JSON.parse(body) : body };
  }
  return { app, providers, log, send, get: (url, headers) => send('GET', url, { headers }) };
}

/** The real command in its own process, stopped with the test. */
export async function startProcess(t, options) {
  const server = await startServer(options);
  t.after(() => server.stop('SIGKILL'));
  async function send(method, path, body) {
    const response = await fetch(server.url + path, { method, body: JSON.stringify(body) });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  return { ...server, send, get: (path) => send('GET', path) };
}

/** Holds the wall clock at `iso`. `advance` lets time pass; `jump` only resets the wall clock. */
export function fakeClock(t, iso = '2026-07-06T10:00:00Z') {
  const [wall, monotonic] = [Date.now, performance.now];
  let now = Date.parse(iso);
  let passed = 0;
  Date.now = () => now;
  performance.now = () => monotonic.call(performance) + passed;
  t.after(() => {
    Date.now = wall;
    performance.now = monotonic;
  });
  return {
    jump: (ms) => (now += ms),
    advance(ms) {
      now += ms;
      passed += ms;
    },
  };
}

export function folderWith(t, files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'morning-board-'));
  t.after(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

/** Asserts on the named fields only. */
export const pick = (object, ...keys) => keys.map((key) => object[key]);
