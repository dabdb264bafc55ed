import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

const WEB = new URL('../dist/web/', import.meta.url);
const SCRIPTS = '_expo/static/js/web/';
const read = (path) => readFileSync(new URL(path, WEB), 'utf8');

const scriptsInPage = () => read('index.html').match(/_expo[^"]+\.js/g);
const allScripts = () =>
  readdirSync(new URL(SCRIPTS, WEB))
    .filter((name) => name.endsWith('.js'))
    .map((name) => SCRIPTS + name);

/** A text that each has, and that minifying leaves alone. */
const DEFERRED = {
  Reanimated: '[Reanimated]',
  'Gesture Handler': 'onGestureHandlerStateChange',
  'React Navigation': "Couldn't find a navigation object",
  'the map': 'maplibregl-canvas',
  'the town table': 'Ouagadougou',
};

for (const [name, mark] of Object.entries(DEFERRED)) {
  test(`${name} is in one script, which the first frame does not wait for`, () => {
    const holders = allScripts().filter((path) => read(path).includes(mark));
    expect(holders).toHaveLength(1);
    expect(scriptsInPage()).not.toContain(holders[0]);
  });
}

test('deferred chunks share no code, which the page would have to load first', () => {
  expect(scriptsInPage()).toEqual([expect.stringContaining('/index-')]);
});

test("zod's translations, like all of it that the app does not use, are left out", () => {
  const mark = 'Ungültige';
  expect(read('../../node_modules/zod/v4/locales/de.js')).toContain(mark);
  const spellings = [mark, 'Ung\\xfcltige', 'Ung\\u00fcltige'];
  const holders = allScripts().filter((path) =>
    spellings.some((word) => read(path).includes(word)),
  );
  expect(holders).toEqual([]);
});
