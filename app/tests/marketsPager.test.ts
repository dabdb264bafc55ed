import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MINUTE, SECOND } from '@Constants/durations';

import {
  actionsOf,
  backToBoard,
  card,
  chooseAction,
  openBoard,
  openSettings,
  perform,
  pullToRefresh,
  setWindow,
  tap,
  wait,
} from './support/app';
import { backend, callCounts, eachSymbol } from './support/backend';
import { CATALOGUE, quote } from './support/data';
import { layOutPager, marketsPosition, swipe } from './support/gestures';
import { recorded } from './support/phone';

const openMarkets = (assets) => openBoard({ modules: ['markets'], assets });

function expectPage(symbol, index, count) {
  const dots = Array.from({ length: count }, (_, dot) => dot === index);
  expect(marketsPosition()).toEqual({ pages: [symbol], dots });
}

/** In dots from the first. */
function markerPosition() {
  const { transform, width: pitch } = getAnimatedStyle(screen.getByTestId('page-marker'));
  return transform[0].translateX / pitch;
}

async function showPage(index) {
  await tap(`markets-dot-${index}`);
  await wait(SECOND);
}

describe('paging', () => {
  test('with no assets, one button adds three', async () => {
    await openMarkets(0);
    expect(screen.queryByTestId('markets-pager')).toBeNull();
    await tap('markets-starter');
    expectPage('SPX', 0, 3);
  });

  test.each([
    [1, 'SPX'],
    [2, 'EURUSD'],
  ])('with %i, three swipes left stop on the last page', async (count, last) => {
    await openMarkets(count);
    for (let swipes = 0; swipes < 3; swipes++) await swipe('left');
    expectPage(last, count - 1, count);
  });

  test('with ten, swipes and dots reach every page', async () => {
    await openMarkets(10);
    for (let index = 1; index < 10; index++) {
      await swipe('left');
      expectPage(CATALOGUE[index].symbol, index, 10);
    }
    await swipe('right');
    expectPage('GBPUSD', 8, 10);
    await showPage(2);
    expectPage('GOLD', 2, 10);
  });

  test('a tapped dot lands squarely on its page on a screen of fractional width', async () => {
    setWindow(411.43);
    await openMarkets(10);
    await layOutPager();
    await showPage(8);
    expect(markerPosition()).toBe(8);
  });

  test('the pager leaves vertical drags to the board', async () => {
    await openMarkets(3);
    expect(getByGestureTestId('rnrc-gesture-handler').config).toMatchObject({
      activeOffsetXStart: -10,
      activeOffsetXEnd: 10,
      failOffsetYStart: -10,
      failOffsetYEnd: 10,
    });
  });

  test('the dots follow the finger, and an update does not interrupt the swipe', async () => {
    const pan = () => getByGestureTestId('rnrc-gesture-handler').handlers;
    await openMarkets(3);
    await layOutPager();
    const held = { state: State.ACTIVE, translationX: -150, velocityX: -300 };
    await perform(() => {
      pan().onStart({ ...held, translationX: 0 });
      pan().onUpdate(held);
    });
    const midway = markerPosition();
    expect(midway).toBeGreaterThan(0);
    expect(midway).toBeLessThan(1);

    backend.answers['/quotes'] = eachSymbol((symbol) => quote(symbol, { price: 103 }));
    await wait(MINUTE);
    expect(markerPosition()).toBe(midway);
    await perform(() => pan().onEnd(held, true));
    await wait(SECOND);
    expectPage('EURUSD', 1, 3);
  });

  test('a screen reader turns the page by actions, and hears where it is', async () => {
    await openMarkets(3);
    expect(actionsOf('markets-page-SPX')).toEqual(['Next asset']);
    await chooseAction('markets-page-SPX', 'Next asset');
    await wait(SECOND);
    await chooseAction('markets-page-EURUSD', 'Next asset');
    await wait(SECOND);
    expectPage('GOLD', 2, 3);
    expect(actionsOf('markets-page-GOLD')).toEqual(['Previous asset']);
    expect(recorded('announcement')).toEqual(['EUR/USD, 2 of 3', 'Gold, 3 of 3']);
  });
});

describe('the page stays on its asset', () => {
  test('through a poll, a refresh and a change of width', async () => {
    await openMarkets(3);
    await swipe('left');
    await wait(MINUTE);
    await pullToRefresh();
    expectPage('EURUSD', 1, 3);

    await perform(() => setWindow(320));
    await layOutPager();
    await wait(SECOND);
    expectPage('EURUSD', 1, 3);
    await swipe('left');
    expectPage('GOLD', 2, 3);
  });

  test('through a reorder, which loads nothing, and the removal of another', async () => {
    await openMarkets(3);
    await swipe('left');
    await openSettings('Assets');
    await chooseAction('asset-handle-EURUSD', 'Move down');
    await backToBoard();
    expectPage('EURUSD', 2, 3);
    expect(callCounts().quotes).toBe(1);

    await openSettings('Assets');
    await tap('Remove S&P 500');
    await backToBoard();
    expectPage('EURUSD', 1, 2);
    await swipe('right');
    expectPage('GOLD', 0, 2);
  });

  test('or falls to a real page when the list shrinks under it', async () => {
    await openMarkets(6);
    await showPage(5);
    await openSettings('Assets');
    for (const { displayName } of CATALOGUE.slice(2, 6)) await tap(`Remove ${displayName}`);
    await backToBoard();
    expectPage('EURUSD', 1, 2);
    expect(card('markets')).toContain('102.0000');
  });
});
