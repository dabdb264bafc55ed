import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { MINUTE, SECOND } from '@Constants/durations';

import {
  actionsOf,
  backToBoard,
  card,
  cardOrder,
  chooseAction,
  find,
  idsAfter,
  launch,
  leaveFor,
  openBoard,
  openSettings,
  perform,
  pullToRefresh,
  restart,
  setUpBoard,
  tap,
  texts,
  wait,
} from './support/app';
import { after, backend, callCounts, callsTo, hang } from './support/backend';
import { HOME, MODULE_IDS } from './support/data';
import { drag, layOutSheet, marketsPosition, swipe } from './support/gestures';
import { phone, recorded, saved } from './support/phone';

const rowOrder = () => idsAfter('module-row-');

async function fromCardMenu(title, item) {
  await perform(() => fireEvent(find(`heading-${title.toLowerCase()}`), 'accessibilityTap'));
  await tap(item);
}

describe('in Settings', () => {
  async function openList(modules = []) {
    await openBoard({ modules });
    await openSettings();
    phone.log = [];
  }

  test('each row has a one-line status', async () => {
    setUpBoard({ modules: ['commute', 'news', 'markets', 'calendar'], assets: 4 });
    phone.access.calendar = 'denied';
    await launch();
    await openSettings();
    expect(MODULE_IDS.map((id) => texts(`module-row-${id}`))).toEqual([
      ['Weather', 'Off'],
      ['Commute', 'Home to Work'],
      ['News', 'World'],
      ['Markets', '4 assets'],
      ['Calendar', 'Needs setup'],
    ]);
  });

  test('a drop is one write of all positions, with haptics at pick-up, each slot and drop', async () => {
    await openList();
    await drag('module', 'weather', 2);
    const order = ['commute', 'news', 'weather', 'markets', 'calendar'];
    expect(rowOrder()).toEqual(order);
    expect(recorded('write')).toEqual(['modules']);
    expect(saved('modules')).toEqual(
      order.map((id, position) => ({ id, position, enabled: false })),
    );
    expect(recorded('haptic')).toEqual(['impact', 'selection', 'selection', 'impact']);
  });

  test('a long press starts a drag, and one past the end drops the row last', async () => {
    await openList();
    await drag('module', 'commute', 6, { longPress: 'Commute' });
    await drag('module', 'calendar', -3);
    expect(rowOrder()).toEqual(['calendar', 'weather', 'news', 'markets', 'commute']);
  });

  test('drags in a row each start from the order that the last one left', async () => {
    await openList();
    for (const id of ['weather', 'commute', 'news']) await drag('module', id, 4);
    expect(rowOrder()).toEqual(['markets', 'calendar', 'weather', 'commute', 'news']);
  });

  test('a cancelled drag, a row put back and a switch move nothing', async () => {
    await openList();
    await drag('module', 'weather', 2, { ending: State.CANCELLED });
    await drag('module', 'news', 0);
    expect(recorded('write')).toEqual([]);

    phone.log = [];
    await tap('module-switch-news');
    expect(recorded('haptic')).toEqual([]);
    expect(rowOrder()).toEqual(MODULE_IDS);
    await drag('module', 'news', -1);
    expect(rowOrder().indexOf('news')).toBe(1);
  });

  test('a module that is off can be dragged, and comes back on in its new place', async () => {
    await openList(['weather', 'news']);
    await drag('module', 'calendar', -3);
    await tap('module-switch-calendar');
    await restart();
    expect(cardOrder()).toEqual(['weather', 'calendar', 'news']);
  });

  test('a screen reader moves rows by actions, and hears each new position', async () => {
    await openList();
    expect(actionsOf('module-handle-weather')).toEqual(['Move down']);
    expect(actionsOf('module-handle-calendar')).toEqual(['Move to top', 'Move up']);
    await chooseAction('module-handle-calendar', 'Move up');
    await chooseAction('module-handle-news', 'Move to top');
    await chooseAction('module-handle-news', 'Move down');
    expect(rowOrder()).toEqual(['weather', 'news', 'commute', 'calendar', 'markets']);
    expect(recorded('announcement')).toEqual([
      'Calendar, position 4 of 5',
      'News, position 1 of 5',
      'News, position 2 of 5',
    ]);
  });

  test('Reset restores the default, and Undo what was there', async () => {
    await openList(['news']);
    await chooseAction('module-handle-news', 'Move to top');
    const before = saved('modules');
    await tap('Reset');
    await tap('Reset');
    expect(texts('notice')).toEqual(['Modules are already at the default']);
    await tap('Dismiss');
    expect(saved('modules')).toEqual(
      MODULE_IDS.map((id, position) => ({ id, position, enabled: true })),
    );
    await tap('Undo');
    expect(saved('modules')).toEqual(before);
    expect(rowOrder()[0]).toBe('news');
  });
});

describe("a card's menu", () => {
  test('moves the card over hidden modules, and the tiles follow', async () => {
    await openBoard({ modules: ['weather', 'markets', 'calendar'] });
    await fromCardMenu('Markets', 'Move up');
    expect(cardOrder()).toEqual(['markets', 'weather', 'calendar']);
    await fromCardMenu('Calendar', 'Move to top');
    await fromCardMenu('Markets', 'Move down');
    expect(cardOrder()).toEqual(['calendar', 'weather', 'markets']);
    expect(idsAfter('glance-')).toEqual(cardOrder());
    expect(recorded('announcement').at(-1)).toBe('Markets, position 3 of 3');
  });

  test("opens by accessibility action, and leads to the module's settings", async () => {
    await openBoard({ modules: ['commute', 'news'] });
    await chooseAction('heading-commute', 'Open menu');
    expect(texts()).toEqual(['Commute', 'Show more', 'Move down', 'Hide', 'Places']);
    await tap('Places');
    expect(texts()).toContain(HOME.addressText);
  });

  test.each([
    ['its handle', () => tap('Close sheet')],
    ['the back button', () => perform([...phone.backListeners].at(-1))],
  ])('is closed by %s', async (_name, close) => {
    await openBoard({ modules: ['news'] });
    await chooseAction('heading-news', 'Open menu');
    await layOutSheet();
    await close();
    await wait(SECOND);
    expect(cardOrder()).toEqual(['news']);
  });

  test('hides the card, with Undo', async () => {
    await openBoard();
    await fromCardMenu('News', 'Hide');
    expect(cardOrder()).not.toContain('news');
    await tap('Undo');
    expect(cardOrder()).toEqual(MODULE_IDS);
  });

  test('a move neither loads nor remounts a card', async () => {
    await openBoard();
    await tap('Cloudy');
    await swipe('left');
    await leaveFor(5 * MINUTE);
    const calls = callCounts();
    await fromCardMenu('Markets', 'Move to top');
    await fromCardMenu('Weather', 'Move down');

    expect(cardOrder()).toEqual(['markets', 'commute', 'weather', 'news', 'calendar']);
    expect(callCounts()).toEqual(calls);
    expect(marketsPosition().pages).toEqual(['EURUSD']);
    expect(screen.getAllByTestId('weather-hour')).toHaveLength(12);
  });
});

describe('off means off', () => {
  const activity = () => ({
    weather: callCounts().weather + recorded('location').length,
    commute: callCounts().route,
    news: callCounts().news,
    markets: callCounts().quotes,
    calendar: recorded('calendar').length,
  });

  test.each(MODULE_IDS)('%s makes no call on open, foreground or pull-to-refresh', async (off) => {
    phone.access.location = 'granted';
    phone.lastFix = HOME;
    await openBoard({ modules: MODULE_IDS.filter((id) => id !== off) });
    await leaveFor(20 * MINUTE);
    jest.setSystemTime(Date.now() + 20 * MINUTE);
    await pullToRefresh();
    expect(MODULE_IDS.filter((id) => activity()[id] === 0)).toEqual([off]);
  });

  test('modules that are switched off leave no timer and read nothing, even in Settings', async () => {
    await openBoard({ modules: [] });
    await openSettings();
    await wait(SECOND);
    const idleTimers = jest.getTimerCount();
    expect(Object.values(activity())).toEqual([0, 0, 0, 0, 0]);

    for (const id of [...MODULE_IDS, ...MODULE_IDS]) await tap(`module-switch-${id}`);
    await wait(SECOND);
    expect(jest.getTimerCount()).toBe(idleTimers);
  });

  test('a call in flight is cancelled, and its reply stores nothing', async () => {
    backend.answers['/route'] = after(5 * SECOND, { durationSec: 600 });
    await openBoard({ modules: ['commute'] });
    await fromCardMenu('Commute', 'Hide');
    expect(callsTo('/route')[0].signal.aborted).toBe(true);
    phone.log = [];
    await wait(10 * SECOND);
    expect(recorded('write')).toEqual([]);
  });

  test('back on, a module shows its cache at once and loads only if due', async () => {
    await openBoard({ modules: ['commute', 'news'] });
    await openSettings();
    await tap('module-switch-commute');
    await tap('module-switch-news');
    await wait(5 * MINUTE);
    backend.answerAll(hang);
    await tap('module-switch-commute');
    await tap('module-switch-news');
    await backToBoard();
    expect(card('commute')).toContain('28 min');
    expect(card('news')).toContain('Bridge reopens');
    expect(callCounts()).toMatchObject({ route: 2, news: 1 });
  });
});
