import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The build puts the text of `.env.example` here, so that the bundle needs no file beside it. */
declare const BUNDLED_ENV_EXAMPLE: string | undefined;

const bundled = typeof BUNDLED_ENV_EXAMPLE === 'string' ? BUNDLED_ENV_EXAMPLE : undefined;
const near = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const WEB_ROOT = near(bundled ? 'web' : '../../../dist/web');

export const envExample = () => bundled ?? readFileSync(near('../../../.env.example'), 'utf8');
