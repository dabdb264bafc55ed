// Builds the web app into dist/web and the server into dist/morning-board.js.
// With --if-needed it does nothing while the sources are unchanged.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { buildServiceWorker } from './web/serviceWorker';

const ROOT = join(import.meta.dirname, '..');
const WEB = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/.sources');
const GENERATED = /^(node_modules|\.expo|ios|android|dist)$/;

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return path;
    return GENERATED.test(entry.name) ? [] : filesUnder(path);
  });

function hashSources() {
  const hash = createHash('sha256');
  const sources = ['app', 'contract', 'server', 'scripts'].flatMap((name) =>
    filesUnder(join(ROOT, name)),
  );
  for (const path of [...sources, join(ROOT, 'package-lock.json'), join(ROOT, '.env.example')]) {
    if (existsSync(path)) hash.update(relative(ROOT, path)).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const run = (command: string, folder: string) =>
  execSync(command, {
    cwd: join(ROOT, folder),
    // Standard output belongs to `npm pack`, which prints the archive's name there.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Plain exports are smaller and quicker to set up.
      EXPO_UNSTABLE_LIVE_BINDINGS: '0',
    },
  });

/** After the script, which takes longest to get ready. */
function preloadFonts() {
  const page = join(WEB, 'index.html');
  const links = readdirSync(WEB, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ttf'))
    .map(
      (path) => `<link rel="preload" as="font" crossorigin href="/${path.replaceAll(sep, '/')}">`,
    );
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${links.join('')}</body>`));
}

/** Metro cannot bundle it. */
function copyMapWorker() {
  const library = join(ROOT, 'node_modules/maplibre-gl');
  const { version } = JSON.parse(readFileSync(join(library, 'package.json'), 'utf8'));
  copyFileSync(
    join(library, 'dist/maplibre-gl-worker.mjs'),
    join(WEB, `assets/maplibre-gl-worker-${version}.mjs`),
  );
}

async function precompress(path: string) {
  const content = await readFile(path);
  await Promise.all([
    promisify(brotliCompress)(content).then((packed) => writeFile(`${path}.br`, packed)),
    promisify(gzip)(content, { level: 9 }).then((packed) => writeFile(`${path}.gz`, packed)),
  ]);
}

const sources = hashSources();
const upToDate = existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;

if (!upToDate || !process.argv.includes('--if-needed')) {
  rmSync(STAMP, { force: true });
  run('npx expo export --platform web --output-dir ../dist/web', 'app');
  preloadFonts();
  copyMapWorker();
  await buildServiceWorker(WEB);
  await Promise.all(
    filesUnder(WEB)
      .filter((path) => /\.(m?js|css|html|ttf)$/.test(path))
      .map(precompress),
  );
  run('npm run build', 'server');
  writeFileSync(STAMP, sources);
}
