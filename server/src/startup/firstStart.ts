import { parse } from 'dotenv';
import { existsSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { envExample } from './files';
import { readText, withoutBlanks, type Environment } from './settings';

const ENV_FILE = '.env';
const PROVIDER_ADDRESSES = [
  'OPEN_METEO_URL',
  'OPEN_METEO_GEOCODING_URL',
  'YAHOO_URL',
  'TOMTOM_URL',
  'VALHALLA_URL',
  'NEWS_SOURCES_FILE',
];

const envFileText = () => (existsSync(ENV_FILE) ? readText(ENV_FILE) : '');

export const readEnvironment = (): Environment => ({
  ...withoutBlanks(parse(envFileText())),
  ...withoutBlanks(process.env),
});

export const hasProvider = (environment: Environment) =>
  PROVIDER_ADDRESSES.some((name) => environment[name]);

/** Each address in the example file, with the comment above it that sums up its terms. */
const publicProviders = () => [...envExample().matchAll(/^# (.+)\r?\n\w+_URL=(.+)/gm)];

/** Adds to a `.env` that exists, because it may hold the operator's other settings. */
export function savePublicProviders() {
  const existing = envFileText();
  const text = existing.trim()
    ? [existing.trimEnd(), ...publicProviders().map(([lines]) => lines)].join('\n\n') + '\n'
    : envExample();
  // Keys are likely to be added to it.
  writeFileSync(ENV_FILE, text, { mode: 0o600 });
  console.log(`Saved the public providers' addresses in ${ENV_FILE}.`);
}

export async function askToGoLive() {
  console.log('No provider is set yet. Morning Board can use these public ones:\n');
  for (const [, terms, address] of publicProviders()) console.log(`  ${address}\n    ${terms}`);
  console.log("  The built-in news publishers' feeds\n    Headlines and links, on their terms.\n");
  if (!process.stdin.isTTY) return false;

  process.stdout.write(`Use them, and save that in ${ENV_FILE}? [y/N] `);
  const lines = createInterface({ input: process.stdin });
  const answer = await new Promise<string>((resolve) => {
    lines.once('line', resolve).once('close', () => resolve(''));
  });
  lines.close();
  return /^y(es)?$/i.test(answer.trim());
}
