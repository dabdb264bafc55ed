import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

import { sendDemoReply } from '../src/demo/providers';
import type { DemoReply } from '../src/demo/wire';

function* spaces() {
  for (;;) yield Buffer.alloc(64 * 1024, ' ');
}

/** The ways in which a provider fails, given the reply that it should have sent. */
export const FAULTS = {
  hang: () => undefined,
  reset: (response) => response.socket?.resetAndDestroy(),
  upgrade: (response) =>
    response.socket?.write(
      'HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
    ),
  429: (response) => sendDemoReply(response, { status: 429, body: 'Too Many Requests' }),
  500: (response) => sendDemoReply(response, { status: 500, body: 'Internal Server Error' }),
  html: (response) =>
    sendDemoReply(response, {
      headers: { 'content-type': 'text/html' },
      body: '<!doctype html><title>Back soon</title><p>We are down for maintenance.',
    }),
  truncated(response, { headers, body }) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    sendDemoReply(response, { headers, body: text.slice(0, text.length / 2) });
  },
  endless: (response) => Readable.from(spaces()).pipe(response),
} satisfies Record<string, (response: ServerResponse, reply: DemoReply) => unknown>;

export type Fault = keyof typeof FAULTS;
