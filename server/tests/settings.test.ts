import { parse } from 'dotenv';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { envExample } from '../src/startup/files';
import { readSettings } from '../src/startup/settings';
import { folderWith, pick } from './harness';

test('the defaults are loopback, no provider and the built-in publishers', () => {
  const settings = readSettings({ PORT: '', YAHOO_URL: ' ' });
  assert.deepEqual(pick(settings, 'HOST', 'PORT', 'RATE_LIMIT_PER_MINUTE', 'YAHOO_URL'), [
    '127.0.0.1',
    8080,
    600,
    undefined,
  ]);
  assert.ok(settings.newsSources.every(({ url }) => url.startsWith('https://')));
});

test('the example file is valid, and mentions every setting', () => {
  const example = envExample();
  const settings = readSettings(parse(example));
  assert.ok(settings.OPEN_METEO_URL && settings.YAHOO_URL && settings.VALHALLA_URL);
  for (const name of Object.keys(settings).filter((key) => key === key.toUpperCase())) {
    assert.ok(example.includes(`${name}=`), name);
  }
});

test('a bad setting is refused by name, without its value', () => {
  for (const [name, value] of [
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '-5'],
    ['YAHOO_URL', 'quotes.example'],
    ['YAHOO_URL', 'http://quotes.example'],
    ['YAHOO_URL', 'http://127.0.0.1.quotes.example'],
    ['OPEN_METEO_URL', 'https://weather.example/v1/forecast'],
    ['VALHALLA_URL', 'https://me:secret@routes.example'],
    ['TOMTOM_KEY', 'secret'],
    ['REDIS_URL', 'https://me:secret@cache.example'],
    ['TRUST_PROXY', 'maybe'],
    ['TLS_CERT', 'lonely.pem'],
    ['NEWS_SOURCES_FILE', 'missing.json'],
    ['HOST', '0.0.0.0'],
    ['HOST', '::'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes(value),
      `${name}=${value}`,
    );
  }
});

test('another host needs TLS or a declared proxy, and "false" declares none', () => {
  assert.equal(readSettings({ HOST: '0.0.0.0', TRUST_PROXY: 'true' }).HOST, '0.0.0.0');
  for (const TRUST_PROXY of ['false', '0', 'No']) {
    assert.throws(() => readSettings({ HOST: '0.0.0.0', TRUST_PROXY }), /HOST is not loopback/);
  }
});

test('an origin may be typed with spaces, capitals and a slash', () => {
  assert.equal(
    readSettings({ YAHOO_URL: ' HTTP://LocalHost:9000/ ' }).YAHOO_URL,
    'http://localhost:9000',
  );
});

const SOURCE = { id: 'cafe', name: 'Café', category: 'world', url: 'https://news.example/rss' };
const sourcesIn = (t, content) =>
  readSettings({ NEWS_SOURCES_FILE: join(folderWith(t, { list: content }), 'list') }).newsSources;

test('a sources file is read as editors save it', (t) => {
  const json = JSON.stringify([{ ...SOURCE, id: ' Cafe', category: 'WORLD ' }], null, 2);
  for (const content of [json, `\ufeff${json}`, Buffer.from(`\ufeff${json}`, 'utf16le')]) {
    assert.deepEqual(sourcesIn(t, content), [SOURCE]);
  }
});

test('a bad sources file is refused with the entry and the field', (t) => {
  for (const [sources, complaint] of [
    [[SOURCE, SOURCE], /entry 2: id repeats/],
    [[{ ...SOURCE, url: 'http://news.example/rss' }], /entry 1: url must be an https address/],
    [[{ ...SOURCE, name: undefined }], /entry 1: name/],
    [[{ ...SOURCE, name: 'Two\nlines' }], /entry 1: name must be one line/],
    [{ sources: [SOURCE] }, /must hold a JSON array/],
  ]) {
    assert.throws(() => sourcesIn(t, JSON.stringify(sources)), complaint);
  }
  assert.throws(() => sourcesIn(t, '[{'), /NEWS_SOURCES_FILE must hold valid JSON/);
});
