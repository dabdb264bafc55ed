import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The build puts the text of `.env.example` here, so that the bundle needs no file beside it. */
declare const BUNDLED_ENV_EXAMPLE: string | undefined;
declare const BUNDLED_FEED_WORKER: string | undefined;

const bundled = typeof BUNDLED_ENV_EXAMPLE === 'string' ? BUNDLED_ENV_EXAMPLE : undefined;
const near = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const WEB_ROOT = near(bundled ? 'web' : '../../../dist/web');

export const envExample = () => bundled ?? readFileSync(near('../../../.env.example'), 'utf8');

let builtWorker: Promise<string> | undefined;

/** In the bundle too, so that the command stays one file. The sources build it when they start. */
export const feedWorkerCode = async () =>
  typeof BUNDLED_FEED_WORKER === 'string'
    ? BUNDLED_FEED_WORKER
    : (builtWorker ??= (await import('../../scripts/feedWorkerCode')).bundleFeedWorker());
