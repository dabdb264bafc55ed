import { PARTIAL_HEADER } from '@morning-board/contract';
import type {
  FastifyReply,
  FastifyRequest,
  RawServerDefault,
  RouteGenericInterface,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { $ZodType, output } from 'zod/v4/core';

import { isCurrent, type Reading } from '../cache/reading';
import { MINUTE } from '../util/time';

const MIN_GZIP_BYTES = 512;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
/** Finer than a kilometre, which the server does not remember. */
const EXACT_POSITION = /\.\d{3}/;

type Described = { response: { 200: $ZodType } };

/** The reply of a route that has this schema. */
type ReplyOf<Schema extends Described> = FastifyReply<
  RouteGenericInterface,
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  unknown,
  Schema,
  ZodTypeProvider
>;

export type Inputs = readonly (Reading<unknown> | undefined)[];

export const areSame = (a: Inputs, b: Inputs) =>
  a.length === b.length && a.every((input, index) => input === b[index]);

interface Body {
  inputs: Inputs;
  json: string;
  /** The route's and the server's own, as they stood when it was built. */
  headers: OutgoingHttpHeaders;
  plain?: Encoded;
  gzipped?: Encoded;
}

interface Encoded {
  headers: OutgoingHttpHeaders;
  bytes: Buffer;
}

const lastMinutes = () =>
  new LRUCache<string, Body>({
    max: 2000,
    maxSize: 2_000_000,
    sizeCalculation: ({ json }, key) => json.length + key.length,
    ttl: MINUTE,
    ttlAutopurge: true,
  });

/** Sends JSON that many clients ask for, serialised and compressed once for all of them. */
export class SharedBodies {
  readonly #byKey = lastMinutes();
  readonly #byUrl = lastMinutes();

  /**
   * `inputs` are all the readings that the reply depends on. `build` runs again only when `key` is
   * new or one of them is another object.
   */
  send<Schema extends Described>(
    typedReply: ReplyOf<Schema>,
    key: string,
    inputs: Inputs,
    build: () => output<Schema['response'][200]>,
  ) {
    // From here on the body is text, which the schema does not describe.
    const reply = typedReply as unknown as FastifyReply;
    const headers = reply.getHeaders() as OutgoingHttpHeaders;
    const isWhole = !headers[PARTIAL_HEADER];
    let body = isWhole ? this.#byKey.get(key) : undefined;
    if (!body || !areSame(body.inputs, inputs)) {
      body = { inputs, headers, json: JSON.stringify(build()) };
      if (isWhole) this.#byKey.set(key, body);
    } else if (!EXACT_POSITION.test(reply.request.url)) {
      this.#byUrl.set(reply.request.url, body);
    }
    const encoded = encode(body, reply.request);
    return reply.headers(encoded.headers).send(encoded.bytes);
  }

  /** Answers, without running the route, an address whose last reply is still current. */
  sendAgain({ request, raw }: FastifyReply) {
    const body = request.method === 'GET' && this.#byUrl.get(request.url);
    if (!body) return false;
    const now = Date.now();
    if (!body.inputs.every((reading) => !reading || isCurrent(reading, now))) return false;
    const { headers, bytes } = encode(body, request);
    raw.writeHead(200, headers).end(bytes);
    return true;
  }
}

function encode(body: Body, request: FastifyRequest) {
  const isLarge = body.json.length >= MIN_GZIP_BYTES;
  const encoded = (bytes: Buffer, more?: OutgoingHttpHeaders) => ({
    bytes,
    headers: {
      ...body.headers,
      'content-type': 'application/json; charset=utf-8',
      'content-length': bytes.length,
      ...(isLarge && { vary: 'accept-encoding' }),
      ...more,
    },
  });
  // zlib returns a view of its 16 kB work buffer; the copy lets that go.
  return isLarge && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')
    ? (body.gzipped ??= encoded(Buffer.from(gzipSync(body.json)), { 'content-encoding': 'gzip' }))
    : (body.plain ??= encoded(Buffer.from(body.json)));
}
