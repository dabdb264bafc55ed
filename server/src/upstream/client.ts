import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type * as z from 'zod';

import { isLoopback, isPrivateInTransit } from '../util/addresses';
import { warn } from '../util/log';
import { Problem } from '../util/problem';
import { cleanTexts } from '../util/text';
import { MINUTE, SECOND } from '../util/time';
import { Pace, type Rate } from './pace';
import { ACCEPTED_ENCODINGS, readBody, send } from './transport';

const DEADLINE_MS = 6 * SECOND;
const MAX_BODY_BYTES = 5 * 1024 * 1024;
const MAX_REDIRECTS = 5;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

interface UpstreamOptions {
  /** Starts the sentence in error replies and logs: "Open-Meteo did not answer in time." */
  name: string;
  rate: Rate;
  userAgent: string;
}

interface Call {
  headers?: Record<string, string>;
  /** Sent as JSON in a POST. */
  body?: object;
}

export interface UpstreamReply {
  status: number;
  headers: IncomingHttpHeaders;
  /** Where the body came from, after any redirects. */
  url: string;
  body: Buffer;
}

/** The only way out of the server: one instance for each provider and each feed. */
export class Upstream {
  readonly #pace: Pace;
  #loggedAt = -Infinity;

  constructor(private readonly options: UpstreamOptions) {
    this.#pace = new Pace(options.rate);
  }

  /** Resolves with a success, a 304, or a 400 or 404, whose meaning only an adapter knows. */
  async request(address: URL, call: Call = {}): Promise<UpstreamReply> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
    try {
      await this.#awaitTurn();
      const { response, url } = await this.#follow(address, call, deadline.signal);
      const { statusCode: status = 0, headers } = response;
      if (status === 429) this.#pace.backOff(headers['retry-after']);
      else this.#pace.accepted();
      if (status >= 300 && ![304, 400, 404].includes(status)) throw this.refusal(status);
      const body = await readBody(response, MAX_BODY_BYTES);
      if (!body) throw this.failure('sent more than 5 MB');
      return { status, headers, url: url.href, body };
    } catch (error) {
      const timedOut = deadline.signal.aborted;
      // Frees the connection of a body that was not read to its end.
      deadline.abort();
      if (error instanceof Problem) throw error;
      throw timedOut
        ? this.failure('did not answer in time', 504)
        : this.failure('could not be reached');
    } finally {
      clearTimeout(timer);
    }
  }

  /** Reads a JSON reply by `schema`, which describes the provider's own errors as well. */
  async json<Schema extends z.ZodType>(url: URL, schema: Schema, call?: Call) {
    const { status, body } = await this.request(url, call);
    try {
      return schema.parse(cleanTexts(JSON.parse(body.toString())));
    } catch {
      throw status >= 300 ? this.refusal(status) : this.failure('sent an unreadable reply');
    }
  }

  refusal(status: number) {
    return this.failure(`answered with status ${status}`);
  }

  failure(what: string, status = 502) {
    const message = `${this.options.name} ${what}.`;
    if (performance.now() - this.#loggedAt > MINUTE) {
      this.#loggedAt = performance.now();
      warn(message);
    }
    return new Problem(status, message);
  }

  async #awaitTurn() {
    const waitMs = this.#pace.isBackingOff ? 0 : this.#pace.book();
    if (waitMs === undefined) throw this.failure('has had its share of calls for now', 503);
    if (waitMs > 0) await sleep(waitMs);
    if (this.#pace.isBackingOff) throw this.failure('asked for a pause');
  }

  async #follow(first: URL, call: Call, signal: AbortSignal) {
    const { userAgent } = this.options;
    const headers = {
      'user-agent': userAgent,
      'accept-encoding': ACCEPTED_ENCODINGS,
      ...call.headers,
    };
    const body = call.body && JSON.stringify(call.body);
    let url = first;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop += 1) {
      const response = await send(url, { method: body ? 'POST' : 'GET', headers, signal }, body);
      const location = REDIRECTS.has(response.statusCode ?? 0) && response.headers.location;
      if (!location) return { response, url };
      response.destroy();
      url = new URL(location, url);
      if (!mayRedirect(first, url)) throw this.failure('redirected to an unsafe address');
    }
    throw this.failure('redirected too often');
  }
}

/** A redirect may not drop TLS, nor cross between this machine and the outside. */
export const mayRedirect = (from: URL, to: URL) =>
  isPrivateInTransit(to) && isLoopback(from.hostname) === isLoopback(to.hostname);

export function urlAt(origin: string, path: string, query: Record<string, string | undefined>) {
  const url = new URL(path, origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url;
}
