import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cleanText } from '../src/util/text';
import { SEEDED, startBoard } from './harness';

test('what could hide or reverse text is removed, and what words need is kept', () => {
  for (const [text, clean] of [
    ['Read\u202eing\u0000', 'Reading'],
    ['\u2067Rates\u2069 \u2066rise', 'Rates rise'],
    ['One\r\n\ttwo\u0085three\u2028four', 'One two three four'],
    ['Half \ud83d', 'Half'],
    ['\u200d\u200e\u2060 \u3164\u2800\ufe0f\u{e0041}', ''],
    ['می\u200cخواهم', 'می\u200cخواهم'],
    ['👩\u200d🚀 lands', '👩\u200d🚀 lands'],
  ]) {
    assert.equal(cleanText(text), clean);
  }
});

test('any text becomes one short, well-formed line that cleaning leaves alone', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
      const line = cleanText(text);
      assert.ok(line.length <= 200 && line.isWellFormed());
      assert.doesNotMatch(line, /[\p{Cc}\u202a-\u202e\u2066-\u2069]|^\s|\s$/u);
      assert.equal(cleanText(line), line);
    }),
    SEEDED,
  );
});

test("a provider's place names are cleaned and cut", async (t) => {
  const { providers, get } = await startBoard(t);
  const names = ['Read\u202eing\u0007', 'x'.repeat(500_000), '\u2060\u200e'];
  const results = names.map((freeformAddress, lat) => ({
    address: { freeformAddress },
    position: { lat, lon: 0 },
  }));
  providers.set('places', { body: { results } });
  assert.deepEqual(
    (await get('/places?q=reading')).body.map(({ addressText }) => addressText),
    ['Reading', `${'x'.repeat(199)}…`],
  );

  providers.set('places', { body: { results: Array(4).fill(results[1]) } });
  assert.equal((await get('/places?q=reading')).status, 502);
});
