import { decodeBuffer } from 'encoding-sniffer';
import ipaddr from 'ipaddr.js';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import * as z from 'zod';

import { version } from '../../package.json';
import publishers from '../news/publishers.json';
import { sourcesSchema } from '../news/sources';
import { isLoopback, isPrivateInTransit } from '../util/addresses';

export type Environment = Record<string, string | undefined>;

/** Something that the operator can put right. It names the setting and never its value. */
export class StartError extends Error {}

const DEFAULT_PER_MINUTE = 600;

/** Limits that have no setting of their own grow by this much when a rate is raised. */
export const timesDefault = (perMinute: number) => Math.max(1, perMinute / DEFAULT_PER_MINUTE);

const text = z.string().optional();

const count = (fallback: number, min = 1, max = Number.MAX_SAFE_INTEGER) =>
  z
    .string()
    .refine(
      (digits) => /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max,
      `must be a whole number ${max < Number.MAX_SAFE_INTEGER ? `up to ${max}` : `from ${min}`}`,
    )
    .transform(Number)
    .default(fallback);

const origin = z
  .url({ error: 'must be an origin such as https://example.org', abort: true })
  .transform((address) => new URL(address))
  .refine(isPrivateInTransit, 'must use https (http only on loopback)')
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, with no path or password')
  .transform((url) => url.origin)
  .optional();

const isProxyAddress = (address: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(address) ||
  ipaddr.isValid(address) ||
  ipaddr.isValidCIDR(address);

/** Believing only the nearest hop means that a client cannot choose its own address. */
const nearestHop = (_address: string, hop: number) => hop === 0;

const proxies = z
  .union(
    [
      z.stringbool().transform((isOn) => isOn && nearestHop),
      z
        .string()
        .transform((list) => list.split(',').map((address) => address.trim()))
        .pipe(z.array(z.string().refine(isProxyAddress, { abort: true }))),
    ],
    "must be true, or the proxies' addresses or ranges between commas",
  )
  .optional();

const schema = z.object({
  PORT: count(8080, 0, 65535),
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT: text,
  TLS_KEY: text,
  TRUST_PROXY: proxies,
  OPEN_METEO_URL: origin,
  OPEN_METEO_GEOCODING_URL: origin,
  OPEN_METEO_KEY: text,
  YAHOO_URL: origin,
  TOMTOM_URL: origin,
  TOMTOM_KEY: text,
  VALHALLA_URL: origin,
  NEWS_SOURCES_FILE: text,
  RATE_LIMIT_PER_MINUTE: count(DEFAULT_PER_MINUTE),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' })
    .optional(),
  OPEN_METEO_CALLS_PER_MINUTE: count(DEFAULT_PER_MINUTE),
  YAHOO_CALLS_PER_MINUTE: count(DEFAULT_PER_MINUTE),
  TOMTOM_CALLS_PER_SECOND: count(5),
  VALHALLA_CALLS_PER_SECOND: count(1),
  HTTPS_PROXY: z
    .string()
    // Other programs take a proxy with no scheme, so it is often set like that.
    .transform((address) => (address.includes('://') ? address : `http://${address}`))
    .pipe(z.url({ protocol: /^(https?|socks5)$/, error: 'must be an http, https or socks5 URL' }))
    .optional(),
  NO_PROXY: text,
  USER_AGENT: z
    .string()
    .regex(/^[ -~]+$/, 'must be plain ASCII')
    .default(`Mozilla/5.0 (compatible; morning-board/${version})`),
});

export const readText = (path: string) =>
  decodeBuffer(readFileSync(path), { defaultEncoding: 'utf-8' });

function attempt<Value>(complaint: string, read: () => Value) {
  try {
    return read();
  } catch {
    throw new StartError(complaint);
  }
}

function readTls(certPath?: string, keyPath?: string) {
  if (!certPath && !keyPath) return undefined;
  if (!certPath || !keyPath) throw new StartError('TLS_CERT and TLS_KEY must be set together.');
  const cert = attempt('TLS_CERT must name a readable file.', () => readFileSync(certPath));
  const key = attempt('TLS_KEY must name a readable file.', () => readFileSync(keyPath));
  attempt('TLS_CERT and TLS_KEY must be a PEM certificate and its key.', () =>
    createSecureContext({ cert, key }),
  );
  return { cert, key };
}

function readNewsSources(path?: string) {
  const json =
    path && attempt('NEWS_SOURCES_FILE must name a readable file.', () => readText(path));
  const { data, error } = sourcesSchema.safeParse(
    json === undefined
      ? publishers
      : attempt(
          'NEWS_SOURCES_FILE must hold valid JSON, with no comments or trailing commas.',
          (): unknown => JSON.parse(json),
        ),
  );
  if (data) return data;
  const complaints = error.issues.map(({ path: [index, ...field], message }) => {
    const entry = typeof index === 'number' ? `, entry ${index + 1}:` : '';
    return [`NEWS_SOURCES_FILE${entry}`, ...field, `${message}.`].join(' ');
  });
  throw new StartError(complaints.join('\n'));
}

/** A name with nothing after its equals sign is not set. */
export const withoutBlanks = (environment: Environment): Environment =>
  Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );

export function readSettings(environment: Environment) {
  const { https_proxy: HTTPS_PROXY, no_proxy: NO_PROXY, ...given } = withoutBlanks(environment);
  const { data, error } = schema.safeParse({ HTTPS_PROXY, NO_PROXY, ...given });
  if (!data) {
    const complaints = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new StartError(complaints.join('\n'));
  }
  const tls = readTls(data.TLS_CERT, data.TLS_KEY);
  if (!isLoopback(data.HOST) && !tls && !data.TRUST_PROXY) {
    throw new StartError(
      'HOST is not loopback, so set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a TLS proxy.',
    );
  }
  if (data.TOMTOM_KEY && !data.TOMTOM_URL) {
    throw new StartError('TOMTOM_KEY needs TOMTOM_URL. See .env.example for the public address.');
  }
  return { ...data, tls, newsSources: readNewsSources(data.NEWS_SOURCES_FILE) };
}

export type Settings = ReturnType<typeof readSettings>;
