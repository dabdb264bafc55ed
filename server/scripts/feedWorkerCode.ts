import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

/** The feed worker as one script, so that a thread can run it with no file and no loader. */
export async function bundleFeedWorker() {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../src/news/feedWorker.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    target: 'node20',
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
