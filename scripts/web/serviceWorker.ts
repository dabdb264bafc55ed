import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getManifest } from 'workbox-build';

const SOURCE = fileURLToPath(new URL('../../app/worker/serviceWorker.ts', import.meta.url));
const WORKER = 'service-worker.js';

const sha256 = (content: Buffer | string) => createHash('sha256').update(content);

/** Writes the service worker that keeps the release in the folder `web`. */
export async function buildServiceWorker(web: string) {
  const { manifestEntries = [] } = await getManifest({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,pmtiles,ico,webmanifest}', 'icons/*'],
    globIgnores: [WORKER],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  const files = manifestEntries.map(({ url }) => ({
    url: url === 'index.html' ? '/' : `/${url}`,
    // The cache's name is the revision of all that it holds.
    revision: null,
    // A file of another release, or a portal's page, fails the download and is never kept.
    integrity: `sha256-${sha256(readFileSync(join(web, url))).digest('base64')}`,
  }));
  const id = sha256(JSON.stringify(files)).digest('hex').slice(0, 16);

  await build({
    entryPoints: [SOURCE],
    outfile: join(web, WORKER),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE: JSON.stringify({ id, files }) },
  });
}
