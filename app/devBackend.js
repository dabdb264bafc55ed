const { request: send } = require('node:http');
const { pipeline } = require('node:stream');

const PREFIX = '/backend';

/**
 * Lets the development server pass `/backend/…` to the backend on this computer's loopback, which
 * a phone cannot reach by itself.
 */
exports.withBackend = (metro) => (request, response, next) => {
  if (!request.url.startsWith(`${PREFIX}/`)) return metro(request, response, next);

  const { method, headers, url } = request;
  const port = process.env.BACKEND_PORT || 8080;
  const call = send({ host: '127.0.0.1', port, method, headers, path: url.slice(PREFIX.length) });
  call.on('response', (reply) => {
    response.writeHead(reply.statusCode, reply.headers);
    pipeline(reply, response, () => undefined);
  });
  call.on('error', () => {
    if (response.headersSent) return response.destroy();
    response.writeHead(503, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ message: `No backend answers on port ${port}. Run npm start.` }));
  });
  response.on('close', () => call.destroy());
  request.pipe(call);
};
