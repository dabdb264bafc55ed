import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { explain } from '../src/startup/advice';
import { Problem } from '../src/util/problem';
import { generateFeeds } from '../support/feeds';
import { startProviders } from '../support/providers';
import { startServer } from '../support/server';
import { rss } from './feeds';

/** The exit code and the output, as "Exited with 0:\n…". */
const runCheck = (environment, ...flags) =>
  startServer({ environment, flags: ['--check', ...flags] }).then(
    (server) => server.stop().then(() => assert.fail('It began to serve.')),
    ({ message }) => message,
  );

async function withProviders(t, options) {
  const providers = await startProviders({ feeds: generateFeeds(8, 3), ...options });
  t.after(providers.close);
  return providers;
}

describe('--check', { concurrency: 2 }, () => {
  test('calls each provider and feed once, and prints what it read', async (t) => {
    const providers = await withProviders(t, { keyless: true });
    providers.setPrice('SPX', 6123.5);
    const output = await runCheck(providers.environment);
    for (const line of [
      /^Exited with 0:/,
      /^ok +Weather +-?[\d.]+ °C in Reading: .+ \(\d+ ms\)$/m,
      /^ok +Route +\d+ min across Reading, without live traffic/m,
      /^ok +Places +.*Reading/m,
      /^ok +Quotes +S&P 500 at 6123.5, as of/m,
      /^ok +Asset search +\d+ found/m,
      /^ok +Feed feed-7 +".+", .+ UTC \(/m,
      /^13 working, 0 failed, 0 off\.$/m,
    ]) {
      assert.match(output, line);
    }
    assert.equal(providers.calls(), 13);
  });

  test('names each cause and what to change, shows no key, and exits with 1', async (t) => {
    const providers = await withProviders(t);
    providers.set('weather', 429);
    providers.set('route', ({ url }) => ({ status: 403, body: url.href }));
    providers.set('places', { body: { results: [] } });
    providers.set('news:feed-0', 'html');
    providers.set('news:feed-1', { body: rss() });
    providers.set('news:feed-2', 'reset');
    const environment = { ...providers.environment, TOMTOM_KEY: 'secret', YAHOO_URL: '' };
    const output = await runCheck({
      ...environment,
      REDIS_URL: providers.origin.replace('http', 'redis'),
    });
    for (const line of [
      /^Exited with 1:/,
      /^FAIL +Weather .* 429.* lower OPEN_METEO_CALLS_PER_MINUTE/m,
      /^FAIL +Route .* 403\. Check TOMTOM_KEY/m,
      /^FAIL +Places .* no place called Reading\. Check TOMTOM_URL/m,
      /^off +Quotes +Set YAHOO_URL/m,
      /^FAIL +Redis .* Check REDIS_URL/m,
      /^FAIL +Feed feed-0 .* not a readable feed.* NEWS_SOURCES_FILE/m,
      /^FAIL +Feed feed-1 .* no item/m,
      /^FAIL +Feed feed-2 .* connection failed \(\w+\)/m,
      /^5 working, 7 failed, 2 off\.$/m,
    ]) {
      assert.match(output, line);
    }
    assert.doesNotMatch(output, /secret/);
  });

  test('with no provider set, calls nobody; with --demo, says that it is the demo', async () => {
    assert.match(await runCheck({}), /^Exited with 1:\nNo provider is set/);
    assert.match(await runCheck({}, '--demo'), /^Exited with 0:\nChecking the demo[^]* 0 failed/);
  });

  test('tells an unknown name from an untrusted certificate', () => {
    const after = (cause) => explain(new Problem(502, 'No.', { cause }), { address: 'YAHOO_URL' });
    assert.match(after('ENOTFOUND'), /YAHOO_URL and DNS/);
    assert.match(after('DEPTH_ZERO_SELF_SIGNED_CERT'), /NODE_EXTRA_CA_CERTS/);
  });
});
