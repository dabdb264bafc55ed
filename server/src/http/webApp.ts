import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative } from 'node:path';

const HASHED_FOLDER = /^(_expo|assets)[\\/]/;
const SELF = "'self'";

function cachingOf(file: string) {
  if (HASHED_FOLDER.test(file)) return 'max-age=31536000, immutable';
  // The page opens from the browser's cache, and looks for a new release once it has painted.
  return file.startsWith('index.html') ? 'private, max-age=604800' : 'no-cache';
}

export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  await app.register(helmet, {
    // The server sets this for every route, and only where there is TLS.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        // The map draws in a worker, from images that it makes itself.
        workerSrc: [SELF, 'blob:'],
        imgSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
  });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      response.setHeader('cache-control', cachingOf(relative(root, path)));
      response.setHeader('vary', 'accept-encoding');
    },
  });
}
