import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';

const HASHED_FOLDER = /^(_expo|assets)[\\/]/;
const SELF = "'self'";

const APP_SCRIPT = /^\/_expo\/static\/js\/web\/[\w-]+\.js$/;

/** Once for each script, so that a broken release cannot loop. */
const RELOAD_ONCE = `{
  const { src } = document.currentScript;
  if (!sessionStorage.getItem(src)) {
    sessionStorage.setItem(src, 'missing');
    location.reload();
  }
}`;

const cachingOf = (file: string) =>
  HASHED_FOLDER.test(file) ? 'max-age=31536000, immutable' : 'no-cache';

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
  // A page that asks for a script which is gone belongs to an earlier release, and cannot go on.
  app.addHook('onRequest', ({ url }, reply, done) => {
    if (!APP_SCRIPT.test(url) || existsSync(join(root, url))) return done();
    reply.type('text/javascript').header('cache-control', 'no-store').send(RELOAD_ONCE);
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
