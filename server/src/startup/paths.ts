import { fileURLToPath } from 'node:url';

// The bundle has its files beside it; the sources find theirs from the repository's root.
const isBundled = !import.meta.url.endsWith('.ts');
const locate = (bundled: string, source: string) =>
  fileURLToPath(new URL(isBundled ? bundled : `../../../${source}`, import.meta.url));

export const WEB_ROOT = locate('web', 'dist/web');
export const ENV_EXAMPLE = locate('env.example', '.env.example');
