import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { Packed } from '../src/cache/packed';

setFlagsFromString('--expose-gc');

async function collectGarbage() {
  await nextTurn();
  runInNewContext('gc()');
}

const READING = { title: 'Café “€” 😀', hours: [{ temp: -0.5 }, { temp: null }] };

test('a cached value is one object for as long as it is held', async () => {
  const packed = new Packed(READING);
  const held = packed.value;
  await collectGarbage();
  assert.equal(packed.value, held);
});

test('once let go, its objects are freed and it reads the same from its bytes', async () => {
  const packed = new Packed(READING);
  const first = new WeakRef(packed.value);
  await collectGarbage();
  assert.equal(first.deref(), undefined);
  assert.deepEqual(packed.value, READING);
});
