import type { FastifyInstance } from 'fastify';

import { Problem } from '../util/problem';

/** HTTP clients label an empty POST or DELETE with all sorts of types, so the label is ignored. */
export function readBodiesAsJson(app: FastifyInstance) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) => {
    try {
      done(null, text ? JSON.parse(text) : undefined);
    } catch {
      done(new Problem(400, 'body must be JSON.'));
    }
  });
}
