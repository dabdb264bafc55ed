import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { bundleFeedWorker } from './feedWorkerCode';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

await build({
  entryPoints: [fromRoot('server/src/cli.ts')],
  outfile: fromRoot('dist/morning-board.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  define: {
    BUNDLED_ENV_EXAMPLE: JSON.stringify(readFileSync(fromRoot('.env.example'), 'utf8')),
    BUNDLED_FEED_WORKER: JSON.stringify(await bundleFeedWorker()),
  },
  // Names stay, so that a logged stack can be read.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  banner: {
    // The CommonJS dependencies require Node's own modules.
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
});
