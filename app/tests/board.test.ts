import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { HOUR, MINUTE, SECOND } from '@Constants/durations';
import { switchModule } from '@Modules/arrangement';
import { MODULES } from '@Modules/registry';

import {
  actionsOf,
  card,
  cardOrder,
  chooseAction,
  drawFirstFrame,
  find,
  idsAfter,
  labelOf,
  launch,
  openBoard,
  perform,
  restart,
  setUpBoard,
  setWindow,
  tap,
  texts,
  tile,
  wait,
} from './support/app';
import { backend, reply } from './support/backend';
import { ago, forecast, headline, MODULE_IDS } from './support/data';
import { phone, recorded, save } from './support/phone';

const isOpen = (module) => find(`expand-${module}`).props.accessibilityState.expanded;
const openCards = () => cardOrder().filter(isOpen);

describe('the tiles', () => {
  test.each([
    [100, []],
    [400, MODULE_IDS],
  ])('with cards %i points tall, the first frame has %j', async (height, tiles) => {
    setUpBoard();
    phone.viewHeight = height;
    drawFirstFrame();
    expect(idsAfter('glance-')).toEqual(tiles);
    await wait();
    expect(idsAfter('glance-')).toEqual(tiles);
  });

  test('each scrolls to its card', async () => {
    await openBoard();
    await tap('glance-markets');
    // The banners and three cards lie above it.
    const y = 4 * phone.viewHeight;
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y, animated: true });
  });

  test('News counts what is new since the last look', async () => {
    await openBoard();
    const look = async () => wait(2 * SECOND).then(() => tile('news'));
    expect(await look()).toBe('News, 1 new, in 24 h');
    jest.setSystemTime(Date.now() + 2 * HOUR);
    backend.answers['/news'] = [10, 50, 130].map((minutes) =>
      headline(`${minutes}`, { publishedAt: ago(minutes * MINUTE) }),
    );
    await restart();
    expect(await look()).toBe('News, 2 new, since 07:00');
    await restart();
    expect(await look()).toBe('News, 2 new, since 07:00');
    jest.setSystemTime(Date.now() + HOUR);
    await restart();
    expect(await look()).toBe('News, No new, since 09:00');
  });
});

describe("a card's size", () => {
  test('starts closed, changes by its control or its menu, and is remembered', async () => {
    await openBoard();
    expect(openCards()).toEqual([]);
    await tap('expand-news');
    await chooseAction('heading-weather', 'Open menu');
    await tap('Show more');
    await restart();
    expect(openCards()).toEqual(['weather', 'news']);
    await tap('expand-news');
    expect(openCards()).toEqual(['weather']);
  });

  test('is open where a tablet has room, unless the user closed it', async () => {
    setWindow(820, 1, 1180);
    await openBoard();
    expect(openCards()).toEqual(MODULE_IDS);
    await tap('expand-news');
    await restart();
    expect(openCards()).toEqual(['weather', 'commute', 'markets', 'calendar']);
  });
});

describe("a card's heading", () => {
  test("gives a screen reader the card's answer and actions, and VoiceOver its menu", async () => {
    backend.answers['/route'] = reply(502);
    await openBoard();
    expect(labelOf(find('heading-news'))).toBe('News. Bridge reopens');
    expect(labelOf(find('heading-commute'))).toBe(
      'Commute. Offline — no data yet. Traffic is not answering',
    );
    expect(labelOf(find('heading-weather'))).toMatch(/^Weather\. .*7°.*Good conditions/);
    expect(labelOf(find('heading-markets'))).toMatch(/^Markets\. .*S&P 500.*102\.00/);
    expect(labelOf(find('heading-calendar'))).toMatch(/^Calendar\. .*Stand-up/);
    expect(actionsOf('heading-news')).toEqual([
      'Open menu',
      'Show more',
      'Move to top',
      'Move up',
      'Move down',
      'Hide',
      'News sources',
    ]);

    await perform(() => fireEvent(find('heading-news'), 'accessibilityTap'));
    expect(texts()).toEqual([
      'News',
      'Show more',
      'Move to top',
      'Move up',
      'Move down',
      'Hide',
      'News sources',
    ]);
  });

  test('has a menu that moves its own card, though the order changed meanwhile', async () => {
    await openBoard({ modules: MODULE_IDS.slice(1) });
    await chooseAction('heading-news', 'Open menu');
    await perform(() => switchModule(MODULES[0], true));
    await tap('Move down');
    expect(cardOrder()).toEqual(['weather', 'commute', 'markets', 'news', 'calendar']);
  });

  test('is hinted at once only', async () => {
    const hints = () =>
      recorded('announcement').filter((text) => /Hold a card's heading/.test(text));
    setUpBoard();
    save('arrangingHint', false);
    await launch();
    await wait(4 * SECOND);
    await restart();
    await wait(4 * SECOND);
    expect(hints()).toHaveLength(1);
  });
});

test('the credits share one line, for the modules that are on', async () => {
  const credit = (name) => ({ text: name, url: `https://${name}.example` });
  backend.answers['/weather'] = forecast({ credit: credit('skies') });
  backend.answers['/route'] = { durationSec: 600, credit: credit('roads') };
  await openBoard();
  expect(texts('credits')).toEqual(['skies', 'roads']);
  await chooseAction('heading-weather', 'Hide');
  expect(texts('credits')).toEqual(['roads']);
  await tap('roads');
  expect(recorded('browser')).toEqual(['https://roads.example']);
});

test.each([
  ['en-GB', 'Tue 10 March', '4,317.27'],
  ['en-US', 'Tue, March 10', '4,317.27'],
  ['de-DE', 'Tue 10 March', '4.317,27'],
  ['fa-IR', 'Tue, March 10', '4,317.27'],
])('in %s the date is "%s" and a price %s', async (languageTag, date, price) => {
  phone.locale.languageTag = languageTag;
  backend.answers['/quotes'] = [{ symbol: 'SPX', price: 4317.27, quotedAt: ago(0) }];
  await openBoard({ modules: ['markets'], assets: 1 });
  expect(texts()).toContain(date);
  expect(card('markets')).toContain(price);
});

test('with all modules off it leads to Settings', async () => {
  await openBoard({ modules: [] });
  expect(texts()).toContain('No modules on. Open Settings to add some.');
  await tap('Open Settings');
  expect(screen.getByTestId('module-switch-weather')).not.toBeChecked();
});

test('the theme switch is remembered', async () => {
  await openBoard({ modules: [] });
  await tap('Dark theme');
  await restart();
  expect(screen.getByLabelText('Dark theme')).toBeChecked();
});
