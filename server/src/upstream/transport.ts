// Node's own client, not fetch: fetch loads slowly on first use and doubles memory under load.
import { request as overHttp, type IncomingMessage, type RequestOptions } from 'node:http';
import { request as overHttps } from 'node:https';
import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { pipeline } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';

// Node gives each of a host's addresses 250 ms, too little for a provider on another continent.
setDefaultAutoSelectFamilyAttemptTimeout(1000);

const DECODERS = new Map([
  ['gzip', createUnzip],
  ['br', createBrotliDecompress],
]);

export const ACCEPTED_ENCODINGS = [...DECODERS.keys()].join(', ');

export const send = (url: URL, options: RequestOptions, body?: string) =>
  new Promise<IncomingMessage>((resolve, reject) => {
    const request = url.protocol === 'https:' ? overHttps : overHttp;
    request(url, options, resolve).on('error', reject).end(body);
  });

/** The decoded body, or nothing as soon as it passes `maxBytes`. */
export async function readBody(response: IncomingMessage, maxBytes: number) {
  // A 304 can name the encoding of the body that it does not have.
  const encoding = response.statusCode === 304 ? '' : response.headers['content-encoding'];
  const decoder = DECODERS.get(encoding?.toLowerCase() ?? '');
  // A failure on either side surfaces in the loop below.
  const stream = decoder ? pipeline(response, decoder(), () => undefined) : response;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > maxBytes) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
