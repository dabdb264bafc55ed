import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

import { buildApp } from '../app';
import { SECOND } from '../util/time';
import { WEB_ROOT } from './files';
import { readSettings, StartError, type Environment } from './settings';
import { summary } from './summary';
import { keepHeapSmall, warmUp } from './tuning';

/** Longer than any provider call, and shorter than the 10 s after which Docker kills. */
const DRAIN_MS = 8 * SECOND;
const IDLE_SWEEP_MS = 50;

/** Stops listening, finishes the requests under way and exits. A second signal exits at once. */
function drainOnSignal(app: FastifyInstance) {
  const signals = ['SIGTERM', 'SIGINT'] as const;
  const drain = () => {
    for (const signal of signals) process.off(signal, drain);
    // A kept-alive connection would otherwise hold the server open after its last reply.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    void app.close().then(() => process.exit());
  };
  for (const signal of signals) process.on(signal, drain);
}

export async function serve(environment: Environment, isSample: boolean) {
  const settings = readSettings(environment);
  const app = await buildApp(settings, { webRoot: WEB_ROOT, isSample });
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
  warmUp();
  console.log(summary(settings, (app.server.address() as AddressInfo).port, isSample));
}
