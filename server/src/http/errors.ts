import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

import { warnOfBug } from '../util/log';
import { Problem } from '../util/problem';

function describe(error: FastifyError): { status: number; message: string } {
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
  const { status, message } = describe(error);
  if (status === 500) warnOfBug(`${request.method} ${request.routeOptions.url}`, error);
  void reply.code(status).header('cache-control', 'no-store').send({ message });
}
