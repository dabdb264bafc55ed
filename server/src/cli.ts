import { parseArgs } from 'node:util';

import { check } from './startup/check';
import {
  askToGoLive,
  hasProvider,
  readEnvironment,
  savePublicProviders,
} from './startup/firstStart';
import { serve } from './startup/serve';
import { StartError } from './startup/settings';

/** Not the live port, so that a browser keeps the demo's storage apart. */
const DEMO_PORT = '8090';

const HELP = `Usage: morning-board [--live | --demo] [--check] [--port <number>]

Serves the Morning Board API and web app.

  --live           Use real providers. If none is set, save the public ones in .env.
  --demo           Use built-in sample data. Needs no network.
  --check          Call each provider and feed once, print what came back, and exit.
  --port <number>  Listen on this port. Default: 8080, or ${DEMO_PORT} for the demo.
  --help           Show this text.

With neither --live nor --demo, it is live once a provider is set, and asks otherwise.
Settings come from the environment and from .env in the working directory.`;

function readFlags() {
  try {
    const flag = { type: 'boolean' } as const;
    return parseArgs({
      options: {
        live: flag,
        demo: flag,
        check: flag,
        port: { type: 'string' },
        help: { ...flag, short: 'h' },
      },
    }).values;
  } catch (error) {
    throw new StartError(`${(error as Error).message}\n\n${HELP}`);
  }
}

async function runDemo(run: typeof serve, port: string | undefined) {
  const { startDemoProviders } = await import('./demo/providers');
  const demo = await startDemoProviders();
  // Only where to listen is taken over, so no key, provider or shared cache meets sample data.
  const { HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, RATE_LIMIT_PER_MINUTE } = readEnvironment();
  const PORT = port ?? (process.env.PORT || DEMO_PORT);
  const own = { PORT, HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, RATE_LIMIT_PER_MINUTE };
  const cleanUp = run === check ? demo.close : demo.removeSourcesFile;
  await run({ ...own, ...demo.environment }, true).finally(cleanUp);
}

async function main() {
  const { live, demo, check: isCheck, port, help } = readFlags();
  if (help) return console.log(HELP);
  if (live && demo) throw new StartError('Choose one of --live and --demo.');
  const run = isCheck ? check : serve;
  if (demo) return runDemo(run, port);

  if (!hasProvider(readEnvironment())) {
    if (!live && isCheck) {
      throw new StartError('No provider is set. Add --live to save and check the public ones.');
    }
    if (!live && !(await askToGoLive())) return runDemo(run, port);
    savePublicProviders();
  }
  await run({ ...readEnvironment(), ...(port !== undefined && { PORT: port }) }, false);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
