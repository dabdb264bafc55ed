import type * as z from 'zod';

import { warn } from '../util/log';
import { NotAsked, Problem } from '../util/problem';
import { cleanTexts } from '../util/text';
import { MINUTE, SECOND } from '../util/time';
import type { Allowance } from './allowance';
import { currentWaiters } from './callers';
import { isForAdapter, Misconduct, type Call, type Reply, type Transport } from './transport';

/** JSON is read on the server's own thread. Real replies are far smaller. */
const MAX_JSON_MEGABYTES = 1;
const CALL_MS = 6 * SECOND;
/** Queueing included, a request is answered within this, and so within the app's 10 s. */
export const REQUEST_MS = 9 * SECOND;

interface UpstreamOptions {
  /** Starts the sentence in error replies and logs: "Open-Meteo did not answer in time." */
  name: string;
  allowance: Allowance;
  transport: Pick<Transport, 'send'>;
  /** The statuses with which the provider says that it has had enough. */
  pauseOn?: number[];
}

/** The only way out of the server: one instance for each provider and each feed. */
export class Upstream {
  #loggedAt = -Infinity;

  constructor(private readonly options: UpstreamOptions) {}

  /** Resolves with a success, a 304, or a 400 or 404, whose meaning only an adapter knows. */
  async request(address: URL, call: Call = {}): Promise<Reply> {
    const { allowance, pauseOn = [429] } = this.options;
    const turn = await allowance.turnFor(currentWaiters());
    if ('retryAfterMs' in turn) throw this.#notAsked(turn.retryAfterMs);
    try {
      const leftMs = turn.arrivedAt + REQUEST_MS - performance.now();
      const reply = await this.#sendWithin(Math.min(CALL_MS, leftMs), address, {
        ...call,
        onSent: turn.sent,
      });
      const { status, headers } = reply;
      if (pauseOn.includes(status)) allowance.pause.begin(status, headers.get('retry-after'));
      else allowance.pause.accepted();
      if (!isForAdapter(status)) throw this.refusal(status);
      return reply;
    } finally {
      turn.end();
    }
  }

  /** Reads a JSON reply by `schema`, which describes the provider's own errors as well. */
  async json<Schema extends z.ZodType>(url: URL, schema: Schema, call?: Call) {
    const { status, body } = await this.request(url, { ...call, maxMegabytes: MAX_JSON_MEGABYTES });
    try {
      return schema.parse(cleanTexts(JSON.parse(body.toString())));
    } catch {
      throw status >= 300 ? this.refusal(status) : this.failure('sent an unreadable reply');
    }
  }

  refusal(status: number) {
    const retryAfterMs = this.options.allowance.pause.leftMs || undefined;
    const message = this.#logged(`answered with status ${status}`);
    return new Problem(502, message, { cause: status, retryAfterMs });
  }

  failure(what: string, status = 502, cause?: string) {
    return new Problem(status, this.#logged(what), { cause });
  }

  #notAsked(retryAfterMs: number) {
    const { pause } = this.options.allowance;
    if (pause.leftMs) {
      const message = this.#logged(`answered with status ${pause.status}`);
      return new NotAsked(502, message, { cause: pause.status, retryAfterMs });
    }
    // No wait means that the client has left, which is nothing for the operator to read.
    const message = retryAfterMs ? this.#logged('has had its share of calls for now') : 'Dropped.';
    return new NotAsked(503, message, { retryAfterMs });
  }

  #logged(what: string) {
    const message = `${this.options.name} ${what}.`;
    if (performance.now() - this.#loggedAt > MINUTE) {
      this.#loggedAt = performance.now();
      warn(message);
    }
    return message;
  }

  /** The timer rejects by itself, so the call ends even if the transport ignores the signal. */
  #sendWithin(ms: number, address: URL, call: Call) {
    return new Promise<Reply>((resolve, reject) => {
      const deadline = new AbortController();
      const timer = setTimeout(() => {
        reject(this.failure('did not answer in time', 504));
        deadline.abort();
      }, ms);
      this.options.transport
        .send(address, call, deadline.signal)
        .then(resolve, (error: NodeJS.ErrnoException) => {
          if (error instanceof Misconduct) reject(this.failure(error.message));
          else reject(this.failure('could not be reached', 502, error.code));
        })
        .finally(() => clearTimeout(timer));
    });
  }
}

export function urlAt(origin: string, path: string, query: Record<string, string | undefined>) {
  const url = new URL(path, origin);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url;
}
