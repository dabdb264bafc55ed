import type { FastifyRequest } from 'fastify';

const ALL_HTTPS = /^https(\s*,\s*https)*$/i;

/** Whether a request is known to have come over TLS, or never to have left this machine. */
export function cameInPrivate(request: FastifyRequest, listensOnLoopback: boolean) {
  const forwarded = request.headers['x-forwarded-proto'];
  if (forwarded !== undefined && !ALL_HTTPS.test(String(forwarded))) return false;
  // `protocol` is the header's word only when a trusted proxy sent it, and else the socket's own.
  return listensOnLoopback || request.protocol.toLowerCase() === 'https';
}
