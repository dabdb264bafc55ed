import type { FastifyReply, RawServerDefault, RouteGenericInterface } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { $ZodType, output } from 'zod/v4/core';

import { MINUTE } from '../util/time';

const MIN_GZIP_BYTES = 512;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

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

interface Body {
  inputs: readonly unknown[];
  json: string;
  bytes?: Buffer;
  gzipped?: Buffer;
}

/** Sends JSON that many clients ask for, serialised and compressed once for all of them. */
export class SharedBodies {
  readonly #bodies = new LRUCache<string, Body>({
    max: 500,
    maxSize: 2_000_000,
    sizeCalculation: ({ json }, key) => json.length + key.length,
    ttl: MINUTE,
    ttlAutopurge: true,
  });

  /** `build` runs again only when `key` is new or one of `inputs` is another object. */
  send<Schema extends Described>(
    typedReply: ReplyOf<Schema>,
    key: string,
    inputs: readonly unknown[],
    build: () => output<Schema['response'][200]>,
  ) {
    // From here on the body is text, which the schema does not describe.
    const reply = typedReply as unknown as FastifyReply;
    let body = this.#bodies.get(key);
    if (!body?.inputs.every((input, index) => input === inputs[index])) {
      body = { inputs, json: JSON.stringify(build()) };
      this.#bodies.set(key, body);
    }
    reply.header('content-type', 'application/json; charset=utf-8');
    if (body.json.length < MIN_GZIP_BYTES) return reply.send(body.json);

    reply.header('vary', 'accept-encoding');
    return ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '')
      ? reply.header('content-encoding', 'gzip').send((body.gzipped ??= compress(body.json)))
      : reply.send((body.bytes ??= Buffer.from(body.json)));
  }
}

/** zlib returns a view of its 16 kB work buffer; the copy lets that go. */
const compress = (json: string) => Buffer.from(gzipSync(json));
