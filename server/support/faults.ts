import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

import { sendSample } from '../src/demo/providers';
import type { SampleReply } from '../src/demo/wire';

function* spaces() {
  for (;;) yield Buffer.alloc(64 * 1024, ' ');
}

/** The ways in which a provider fails, given the reply that it should have sent. */
export const FAULTS = {
  hang: () => undefined,
  reset: (response) => response.socket?.resetAndDestroy(),
  429: (response) => sendSample(response, { status: 429, body: 'Too Many Requests' }),
  500: (response) => sendSample(response, { status: 500, body: 'Internal Server Error' }),
  html: (response) =>
    sendSample(response, {
      headers: { 'content-type': 'text/html' },
      body: '<!doctype html><title>Back soon</title><p>We are down for maintenance.',
    }),
  truncated(response, { headers, body }) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    sendSample(response, { headers, body: text.slice(0, text.length / 2) });
  },
  endless: (response) => Readable.from(spaces()).pipe(response),
} satisfies Record<string, (response: ServerResponse, reply: SampleReply) => unknown>;

export type Fault = keyof typeof FAULTS;
