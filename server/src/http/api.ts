import { problemSchema } from '@morning-board/contract';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Cache } from '../cache/cache';
import type { SharedBodies } from './json';

/** Fastify, with requests typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const problems = { '4xx': problemSchema, '5xx': problemSchema };

/** What the routes use to do common work once for all clients. */
export interface Shared {
  cache: Cache;
  bodies: SharedBodies;
}
