import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, request as send, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { buildServiceWorker } from '../../scripts/web/serviceWorker';

const DIST = fileURLToPath(new URL('../../dist', import.meta.url));
const SCRIPTS = 'web/_expo/static/js/web';

/** A copy of the build in which every script has a new name, and the page says "next". */
export async function deriveNextRelease() {
  const folder = mkdtempSync(join(tmpdir(), 'morning-board-next-'));
  cpSync(DIST, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  writeFileSync(join(folder, 'package.json'), '{ "type": "module" }');

  const names = readdirSync(join(folder, SCRIPTS));
  const renamed = (text: string) =>
    names.reduce((result, name) => result.replaceAll(name, name.replace(/\.js$/, '0.js')), text);
  for (const file of ['web/index.html', ...names.map((name) => `${SCRIPTS}/${name}`)]) {
    const text = renamed(readFileSync(join(folder, file), 'utf8'));
    rmSync(join(folder, file));
    writeFileSync(join(folder, renamed(file)), text.replace(/<html/, '<html data-release="next"'));
  }
  await buildServiceWorker(join(folder, 'web'));
  return folder;
}

const passTo =
  (port: number): RequestListener =>
  (request, response) => {
    const { method, headers, url: path } = request;
    const call = send({ host: '127.0.0.1', port, method, headers, path }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
    );
    request.pipe(call.on('error', () => response.destroy()));
  };

/** Sends the headers and half of the body, as a connection that drops does. */
const passHalfTo =
  (port: number): RequestListener =>
  ({ url: path }, response) => {
    const call = send({ host: '127.0.0.1', port, path }, async (reply) => {
      const body = await buffer(reply);
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      response.write(body.subarray(0, body.length / 2), () => response.destroy());
    });
    call.on('error', () => response.destroy()).end();
  };

export const answers = { whole: passTo, half: passHalfTo };

/** One address in front of whichever server a test puts there. */
export async function startSite() {
  const gone: RequestListener = (_request, response) => response.destroy();
  let usual = gone;
  let exception: { path: RegExp; answer: RequestListener } | undefined;
  const asked: string[] = [];
  const site = createServer((request, response) => {
    const path = request.url ?? '';
    asked.push(path);
    (exception?.path.test(path) ? exception.answer : usual)(request, response);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');

  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    /** Every path since the last change of server. */
    asked,
    serve(answer: RequestListener, except?: typeof exception) {
      [usual, exception] = [answer, except];
      asked.length = 0;
    },
    goDown() {
      this.serve(gone);
    },
    close: () => site.close().closeAllConnections(),
  };
}

const WEEK_LONG_SCRIPT = '/_expo/static/js/web/index-a0f00aef.js';

/** Release 0.1.0 in outline: a page cached for a week, which looks for a new release once it runs. */
export const weekLongPage: RequestListener = ({ url }, response) => {
  if (url === WEEK_LONG_SCRIPT) {
    response.writeHead(200, { 'cache-control': 'max-age=31536000, immutable' });
    response.end(`
      document.body.append('Release 0.1.0');
      fetch('/', { cache: 'no-cache' })
        .then((reply) => reply.text())
        .then((page) => page.includes('${WEEK_LONG_SCRIPT}') || location.reload());`);
  } else {
    response.writeHead(200, {
      'content-type': 'text/html',
      'cache-control': 'private, max-age=604800',
    });
    response.end(`<body><script src="${WEEK_LONG_SCRIPT}" defer></script></body>`);
  }
};
