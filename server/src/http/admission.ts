import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import type { Redis } from 'ioredis';

import { onBehalfOf, type Caller } from '../upstream/callers';
import { clientNetwork, isLoopback } from '../util/addresses';
import { warnSeldom } from '../util/log';
import { MINUTE } from '../util/time';
import { rateLimit } from './rateLimit';

const UNNAMED_CLIENTS =
  'A client on this machine passed the rate limit. If it is a proxy, have it send X-Forwarded-For.';

/** `request.ip` is slow, and says nothing more when no proxy has spoken. */
const addressOf = (request: FastifyRequest) =>
  (request.headers['x-forwarded-for'] ? request.ip : request.socket.remoteAddress) ?? '';

export const clientOf = (request: FastifyRequest) => clientNetwork(addressOf(request));

/** Counts a request against its client's limit, then runs the route on that client's behalf. */
export function admission(perMinute: number, redis: Redis | undefined): onRequestHookHandler {
  const refusal = `More than ${perMinute} requests in a minute. Try again shortly.`;
  const count = rateLimit({ name: 'requests', count: perMinute, perMs: MINUTE, refusal }, redis);

  return (request, { raw }, done) => {
    const client = clientOf(request);
    const caller: Caller = { client, arrivedAt: performance.now(), hasLeft: false };
    raw.on('close', () => (caller.hasLeft = !raw.writableEnded));
    count(client).then(
      () => onBehalfOf([caller], done),
      (refused: Error) => {
        if (isLoopback(addressOf(request))) warnSeldom(UNNAMED_CLIENTS);
        done(refused);
      },
    );
  };
}
