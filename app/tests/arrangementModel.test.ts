import fc from 'fast-check';

import * as app from '@Modules/arrangement';
import { rereadStore } from '@Services/Storage/store';

import { cardOrder, idsAfter, launch, perform, quit, restart, tap } from './support/app';
import { MODULE_IDS } from './support/data';
import { phone, save, saved } from './support/phone';

const DEFAULT = MODULE_IDS.map((id) => ({ id, enabled: true }));

const shownIds = (settings) => settings.filter(({ enabled }) => enabled).map(({ id }) => id);
const numbered = (settings) => settings.map((setting, position) => ({ ...setting, position }));

/** The arrangement's code, as a new start of the app loads it. */
function reopen() {
  rereadStore();
  return app;
}

const plain = (settings) => settings.map(({ module, enabled }) => ({ id: module.id, enabled }));

test('any run of toggles, moves, resets, undos and restarts matches a simple model', async () => {
  const slot = fc.nat(4);
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(fc.constant('toggle'), slot) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('move'), slot, slot) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('hide'), slot) },
    { weight: 3, arbitrary: fc.constant(['undo']) },
    fc.constant(['reset']),
    fc.constant(['restart']),
  );

  async function playOut(steps) {
    await quit();
    phone.store.clear();
    save('preferences', { onboardingDone: true });
    save('arrangingHint', true);
    await launch();
    let model = DEFAULT;
    let undos = [];
    const switched = (id, enabled) =>
      model.map((other) => (other.id === id ? { id, enabled } : other));

    for (const [action, from, to] of steps) {
      const settings = app.getArrangement();
      if (action === 'toggle') {
        await perform(() => app.switchModule(settings[from].module, !settings[from].enabled));
        model = switched(model[from].id, !model[from].enabled);
      } else if (action === 'move') {
        const moved = (list) => list.toSpliced(from, 1).toSpliced(to, 0, list[from]);
        await perform(() => app.saveArrangement(moved(settings)));
        model = moved(model);
      } else if (action === 'hide') {
        const { id } = model[from];
        await perform(() => app.hideModule(settings[from].module));
        model = switched(id, false);
        undos.push(() => switched(id, true));
      } else if (action === 'reset') {
        const before = model;
        // With nothing to reset, a message would stand in front of the Undo.
        if (JSON.stringify(before) === JSON.stringify(DEFAULT)) continue;
        await perform(app.resetArrangement);
        model = DEFAULT;
        undos.push(() => before);
      } else if (action === 'restart') {
        await restart();
        undos = [];
      } else if (undos.length > 0) {
        await tap('Undo');
        model = undos.pop()();
      }
      expect(saved('modules') ?? numbered(DEFAULT)).toEqual(numbered(model));
      expect(cardOrder()).toEqual(shownIds(model));
      expect(idsAfter('glance-')).toEqual(shownIds(model));
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), playOut), {
    seed: 7,
    numRuns: 10,
    endOnFailure: true,
  });
});

test('a move among the shown cards leaves each hidden module at its position', () => {
  const switches = fc.array(fc.boolean(), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(switches, fc.nat(4), fc.nat(4), (on, from, to) => {
      const before = MODULE_IDS.map((id, position) => ({ id, enabled: on[position] }));
      const shown = shownIds(before);
      fc.pre(from < shown.length && to < shown.length);
      save('modules', numbered(before));
      reopen().moveShownModule(from, to);

      const hidden = (settings) => settings.filter(({ enabled }) => !enabled);
      expect(hidden(saved('modules'))).toEqual(hidden(numbered(before)));
      expect(shownIds(saved('modules'))).toEqual(
        shown.toSpliced(from, 1).toSpliced(to, 0, shown[from]),
      );
    }),
    { seed: 7 },
  );
});

const ordersOf = (ids) =>
  ids.length === 0
    ? [[]]
    : ids.flatMap((id) =>
        ordersOf(ids.filter((other) => other !== id)).map((rest) => [id, ...rest]),
      );

test('all 120 orders with all 32 on/off sets survive saving and loading', () => {
  const { getArrangement, saveArrangement } = reopen();
  const modules = Object.fromEntries(getArrangement().map(({ module }) => [module.id, module]));
  const survivors = new Set();

  for (const order of ordersOf(MODULE_IDS)) {
    for (let switches = 0; switches < 32; switches++) {
      const wanted = order.map((id, bit) => ({ id, enabled: Boolean(switches & (1 << bit)) }));
      saveArrangement(wanted.map(({ id, enabled }) => ({ module: modules[id], enabled })));
      rereadStore();
      const loaded = JSON.stringify(plain(getArrangement()));
      if (loaded === JSON.stringify(wanted)) survivors.add(loaded);
    }
  }
  expect(survivors.size).toBe(120 * 32);
});

describe('stored modules are repaired', () => {
  const row = (id, position, enabled = true) => ({ id, position, enabled });
  const loaded = () =>
    plain(reopen().getArrangement())
      .map(({ id, enabled }) => (enabled ? id : `(${id})`))
      .join(' ');

  test.each([
    [
      'a missing module',
      [row('news', 0, false), row('weather', 1)],
      '(news) weather commute markets calendar',
    ],
    [
      'a repeated one',
      [row('news', 0, false), row('news', 1)],
      '(news) weather commute markets calendar',
    ],
    [
      'an unknown one',
      [row('tides', 0), row('markets', 1)],
      'markets weather commute news calendar',
    ],
    [
      'gaps and ties',
      [row('news', 9), row('calendar', -2), row('commute', 9)],
      'calendar news commute weather markets',
    ],
    [
      'a broken position',
      [row('news', 'top', false), row('markets', 3)],
      'markets (news) weather commute calendar',
    ],
    ['a broken switch', [row('news', 0, 'no'), null, 7], 'news weather commute markets calendar'],
  ])('after %s', (_name, stored, expected) => {
    save('modules', stored);
    expect(loaded()).toBe(expected);
  });

  test('from anything at all, to each module once', () => {
    const { getArrangement } = reopen();
    const item = fc.record({
      id: fc.constantFrom(...MODULE_IDS, 'tides'),
      enabled: fc.jsonValue(),
      position: fc.jsonValue(),
    });
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), fc.array(item)), (stored) => {
        save('modules', stored);
        rereadStore();
        expect(
          plain(getArrangement())
            .map(({ id }) => id)
            .sort(),
        ).toEqual(MODULE_IDS.toSorted());
      }),
      { seed: 7 },
    );
  });
});
