import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import type { Redis } from 'ioredis';

import { onBehalfOf, type Caller } from '../upstream/callers';
import { clientNetwork, isLoopback } from '../util/addresses';
import { warnSeldom } from '../util/log';
import { MINUTE } from '../util/time';
import type { SharedBodies } from './json';
import { rateLimit } from './rateLimit';

const UNNAMED_CLIENTS =
  'A client on this machine passed the rate limit. If it is a proxy, have it send X-Forwarded-For.';

/** `request.ip` is slow, and says nothing more when no proxy has spoken. */
const addressOf = (request: FastifyRequest) =>
  (request.headers['x-forwarded-for'] ? request.ip : request.socket.remoteAddress) ?? '';

export const clientOf = (request: FastifyRequest) => clientNetwork(addressOf(request));

/** Counts a request against its client's limit, then runs the route on that client's behalf. */
export function admission(
  perMinute: number,
  redis: Redis | undefined,
  bodies: SharedBodies,
): onRequestHookHandler {
  const refusal = `More than ${perMinute} requests in a minute. Try again shortly.`;
  const count = rateLimit({ name: 'requests', count: perMinute, perMs: MINUTE, refusal }, redis);

  return (request, reply, done) => {
    const client = clientOf(request);
    count(client).then(
      () => {
        if (bodies.sendAgain(reply)) return;
        const caller: Caller = {
          client,
          arrivedAt: performance.now(),
          hasLeft: reply.raw.destroyed,
        };
        reply.raw.on('close', () => (caller.hasLeft = !reply.raw.writableEnded));
        onBehalfOf([caller], done);
      },
      (refused: Error) => {
        if (isLoopback(addressOf(request))) warnSeldom(UNNAMED_CLIENTS);
        done(refused);
      },
    );
  };
}
