import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

import { warnOfBug } from '../util/log';
import { Problem } from '../util/problem';
import { SECOND } from '../util/time';

function describe(error: FastifyError): Pick<Problem, 'status' | 'message' | 'retryAfterMs'> {
  if (error instanceof Problem) return error;
  const [invalid] = error.validation ?? [];
  if (invalid) {
    const field = invalid.instancePath.split('/')[1] || error.validationContext;
    return { status: 400, message: `${field} ${invalid.message}.` };
  }
  // Fastify's own messages quote the address, which can hold coordinates or a device id.
  const status = error.statusCode ?? 500;
  return { status, message: `${STATUS_CODES[status]}.` };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, message, retryAfterMs } = describe(error);
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / SECOND)));
  }
  if (status === 500) warnOfBug(`${request.method} ${request.routeOptions.url}`, error);
  void reply.code(status).header('cache-control', 'no-store').send({ message });
}
