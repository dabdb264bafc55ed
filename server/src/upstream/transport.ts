import { urlToHttpOptions } from 'node:url';
import { CookieJar } from 'tough-cookie';
import { EnvHttpProxyAgent, fetch, type Dispatcher, type Headers } from 'undici';

import { isLoopback, isPrivateInTransit } from '../util/addresses';
import { SECOND } from '../util/time';

const MEGABYTE = 1024 * 1024;
/** Nearly every real reply is smaller. */
export const USUAL_MAX_BYTES = MEGABYTE / 2;
const MAX_REDIRECTS = 5;

export interface Call {
  headers?: Record<string, string>;
  /** Sent as JSON in a POST. */
  body?: object;
  /** The most that is read of the reply, once decompressed. Five unless given. */
  maxMegabytes?: number;
  /** Runs once there is a connection, as the request is written. */
  onSent?(): void;
  /** Runs when the body passes the usual size. The rest of it is read once this has resolved. */
  onLarge?(): Promise<void>;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Where the body came from, after any redirects. */
  url: string;
  /** Empty for a status that no adapter reads. */
  body: Buffer;
}

/** A reply that broke one of our rules. The message ends a sentence about the provider. */
export class Misconduct extends Error {}

/** A success, a 304, or a 400 or 404, whose meaning only an adapter knows. */
export const isForAdapter = (status: number) => status < 300 || [304, 400, 404].includes(status);

/** A redirect may not drop TLS, nor cross between this machine and the outside. */
export const mayRedirect = (from: URL, to: URL) =>
  isPrivateInTransit(to) && isLoopback(from.hostname) === isLoopback(to.hostname);

/** Sees each hop of one call: checks where it leads, and carries cookies set on the way. */
function overHops(first: URL, { onSent }: Call): Dispatcher.DispatcherComposeInterceptor {
  const jar = new CookieJar();
  let hops = 0;
  return (dispatch) => (options, handler) => {
    const url = new URL(String(options.origin) + options.path);
    if (!mayRedirect(first, url)) throw new Misconduct('redirected to an unsafe address');
    if (hops > MAX_REDIRECTS) throw new Misconduct('redirected too often');
    const cookie = hops ? jar.getCookieStringSync(url.href) : '';
    hops += 1;
    const headers = { ...(options.headers as Record<string, string>), ...(cookie && { cookie }) };
    return dispatch(
      { ...options, headers },
      {
        onRequestStart(...event) {
          onSent?.();
          handler.onRequestStart?.(...event);
        },
        onResponseData: (...event) => handler.onResponseData?.(...event),
        onResponseEnd: (...event) => handler.onResponseEnd?.(...event),
        onResponseError: (...event) => handler.onResponseError?.(...event),
        onResponseStart(controller, status, received, statusText) {
          const cookies = received.location ? (received['set-cookie'] ?? []) : [];
          for (const line of [cookies].flat()) {
            jar.setCookieSync(line, url.href, { ignoreError: true });
          }
          handler.onResponseStart?.(controller, status, received, statusText);
        },
      },
    );
  };
}

/** A private feed's address can hold a password, which `fetch` takes only as a header. */
function authorizationIn(address: URL) {
  const { auth } = urlToHttpOptions(address);
  return auth ? { authorization: `Basic ${Buffer.from(auth).toString('base64')}` } : undefined;
}

async function readAtMost(body: AsyncIterable<Uint8Array>, { maxMegabytes = 5, onLarge }: Call) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    if (size <= USUAL_MAX_BYTES && size + chunk.length > USUAL_MAX_BYTES) await onLarge?.();
    size += chunk.length;
    if (size > maxMegabytes * MEGABYTE) throw new Misconduct(`sent more than ${maxMegabytes} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The connections to every provider and feed. */
export class Transport {
  readonly #agent: Dispatcher;

  constructor(private readonly settings: TransportSettings) {
    this.#agent = new EnvHttpProxyAgent({
      // Plain HTTP is only ever for this machine, and must stay on it.
      httpProxy: '',
      httpsProxy: settings.HTTPS_PROXY ?? '',
      noProxy: settings.NO_PROXY ?? '',
      // Node gives each of a host's addresses 250 ms, too little for another continent.
      autoSelectFamily: true,
      autoSelectFamilyAttemptTimeout: SECOND,
    });
  }

  async send(address: URL, call: Call, signal: AbortSignal): Promise<Reply> {
    const { status, headers, url, body } = await fetch(
      address.origin + address.pathname + address.search,
      {
        method: call.body ? 'POST' : 'GET',
        headers: {
          'user-agent': this.settings.USER_AGENT,
          ...authorizationIn(address),
          ...call.headers,
        },
        body: call.body && JSON.stringify(call.body),
        dispatcher: this.#agent.compose(overHops(address, call)),
        signal,
      },
    ).catch((error: Error) => {
      throw error.cause ?? error;
    });
    if (body && isForAdapter(status)) {
      return { status, headers, url, body: await readAtMost(body, call) };
    }
    await body?.cancel();
    return { status, headers, url, body: Buffer.alloc(0) };
  }

  close() {
    return this.#agent.destroy();
  }
}

interface TransportSettings {
  USER_AGENT: string;
  HTTPS_PROXY?: string;
  NO_PROXY?: string;
}
