import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

import { buildApp } from '../app';
import { chooseProviders } from '../providers';
import { REQUEST_MS } from '../upstream/client';
import { SECOND } from '../util/time';
import { WEB_ROOT } from './files';
import { readSettings, StartError, type Environment } from './settings';
import { summary } from './summary';
import { keepHeapSmall, loadZones, rehearseCall } from './tuning';

/** Longer than any request, and shorter than the 10 s after which Docker kills. */
const DRAIN_MS = REQUEST_MS + SECOND / 2;
const DRAIN_CHECK_MS = 50;

/** Stops listening, finishes the requests under way and exits. A second signal exits at once. */
function drainOnSignal(app: FastifyInstance) {
  let underWay = 0;
  app.server.on('request', (_request, response) => {
    underWay += 1;
    response.on('close', () => (underWay -= 1));
  });

  const signals = ['SIGTERM', 'SIGINT'] as const;
  const drain = () => {
    for (const signal of signals) process.off(signal, drain);
    const giveUpAt = performance.now() + DRAIN_MS;
    // Browsers keep connections open, used or not, and each would hold the server up.
    setInterval(() => {
      if (underWay === 0 || performance.now() > giveUpAt) app.server.closeAllConnections();
    }, DRAIN_CHECK_MS);
    void app.close().then(() => process.exit());
  };
  for (const signal of signals) process.on(signal, drain);
}

export async function serve(environment: Environment, isDemo: boolean) {
  const settings = readSettings(environment);
  const providers = await chooseProviders(settings);
  const warmedUp = providers.warmUp();
  const app = await buildApp(settings, providers, { webRoot: WEB_ROOT, isDemo });
  const { PORT: port, HOST: host } = settings;
  await app.listen({ port, host }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `PORT ${port} is in use. Choose another with --port.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  });
  drainOnSignal(app);
  keepHeapSmall();
  loadZones();
  await Promise.all([warmedUp, rehearseCall()]);
  console.log(summary(settings, (app.server.address() as AddressInfo).port, isDemo));
}
