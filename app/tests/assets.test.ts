import { fireEvent, screen } from '@testing-library/react-native';

import {
  backToBoard,
  card,
  idsAfter,
  openBoard,
  openSettings,
  perform,
  restart,
  setOnline,
  tap,
  texts,
  type,
  wait,
} from './support/app';
import { backend, callsTo, hang, reply } from './support/backend';
import { CATALOGUE } from './support/data';
import { drag, marketsPosition } from './support/gestures';
import { saved } from './support/phone';

const watched = () => saved('assets').map(({ symbol }) => symbol);

const share = (ticker, displayName) => ({ symbol: `SHARE:${ticker}`, displayName, kind: 'share' });
const offered = () =>
  screen.getAllByRole('checkbox').map((row) => row.findAllByType('Text')[0].props.children);

async function tick(name) {
  await perform(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}

async function search(text) {
  await type('Search assets', text);
  await wait();
}

async function openAssets(assets) {
  await openBoard({ modules: ['markets'], assets });
  await openSettings('Assets');
}

test('the catalogue is grouped by kind, and says that commodities are futures', async () => {
  await openBoard({ modules: ['markets'], assets: 0 });
  await tap('Choose assets');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Assets',
    'Watching 0 of 10',
    'Indices',
    'Currency pairs',
    'Commodities',
  ]);
  expect(screen.getByRole('checkbox', { name: 'Wheat' })).toHaveTextContent(/Futures/);
});

test("a search lists the backend's best match first, and a tap watches it", async () => {
  await openAssets(1);
  backend.answers['/assets'] = [CATALOGUE[6], CATALOGUE[3], CATALOGUE[7]];
  await type('Search assets', ' oil ');
  expect(callsTo('/assets').at(-1).params.q).toBe('oil');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Crude oil/);

  await tap('Crude oil');
  expect(screen.getByRole('checkbox', { name: 'Crude oil' })).toBeChecked();
  expect(texts()).toContain('Watching 2 of 10');
  expect(callsTo('/quotes').at(-1).params).toEqual({ symbols: 'SPX,WTI' });
});

test('a search without a match says what to try', async () => {
  await openAssets(0);
  await type('Search assets', 'tulips');
  expect(texts()).toContain('Nothing matches “tulips”');
});

test('the eleventh asset is refused with a reason', async () => {
  await openAssets(10);
  await tap('Silver');
  expect(texts()).toContain('You can watch up to 10 assets. Remove one to add Silver.');
  expect(watched()).toHaveLength(10);
});

test('Undo puts a removed asset back in its place', async () => {
  await openAssets(3);
  await tap('Remove EUR/USD');
  expect(idsAfter('asset-row-')).toEqual(['SPX', 'GOLD']);
  await tap('Undo');
  expect(idsAfter('asset-row-')).toEqual(['SPX', 'EURUSD', 'GOLD']);
  expect(saved('assets').map(({ position }) => position)).toEqual([0, 1, 2]);
});

test('offline, assets are dragged and removed, and the rest keep their quotes', async () => {
  await openBoard({ modules: ['markets'], assets: 3 });
  await setOnline(false);
  await openSettings('Assets');
  await drag('asset', 'GOLD', -2);
  await tap('Remove S&P 500');
  await restart();
  expect(watched()).toEqual(['GOLD', 'EURUSD']);
  expect(marketsPosition()).toEqual({ pages: ['GOLD'], dots: [true, false] });
  expect(card('markets')).toEqual(expect.arrayContaining(['102.00', 'Updated 07:00']));
});

test('while a new asset loads, the others keep their quotes', async () => {
  await openAssets(1);
  backend.answers['/quotes'] = hang;
  await tap('Wheat');
  await backToBoard();
  expect(card('markets')).toContain('102.00');
  expect(
    screen.getByTestId('markets-page-WHEAT', { includeHiddenElements: true }),
  ).toHaveAccessibleName(/Loading/);
});

describe("the provider's search", () => {
  const answer = (provider) =>
    (backend.answers['/assets'] = ({ scope }) =>
      scope === 'provider' ? provider : [share('AAPL', 'Apple'), CATALOGUE[2]]);

  test('adds its matches below, once each, and leaves out an unknown kind', async () => {
    await openAssets(0);
    const bond = { symbol: 'BOND:X', displayName: 'Apple 2045', kind: 'bond' };
    answer([share('AAPL', 'Apple Inc.'), bond, share('APLE', 'Apple Hospitality')]);
    await search('apple');
    expect(offered()).toEqual(['Apple', 'Gold', 'Apple Hospitality']);
  });

  test('holds up no match of the catalogue', async () => {
    await openAssets(0);
    answer(hang());
    await search('apple');
    expect(offered()).toEqual(['Apple', 'Gold']);
    expect(texts()).toContain('Searching for more…');
  });

  test('says when it fails, and can be tried again', async () => {
    await openAssets(0);
    answer(reply(502, { message: 'Down.' }));
    await search('apple');
    expect(texts()).toContain('The search for shares, funds and coins is not answering');
    answer([share('APLE', 'Apple Hospitality')]);
    await tap('Retry');
    expect(offered()).toContain('Apple Hospitality');
  });

  test('is not sent a word that is still being typed', async () => {
    await openAssets(0);
    for (const text of ['ap', 'app', 'appl']) {
      fireEvent.changeText(screen.getByLabelText('Search assets'), text);
      await wait(200);
    }
    await search('apple');
    const sent = callsTo('/assets').filter(({ params }) => params.scope === 'provider');
    expect(sent.map(({ params }) => params.q)).toEqual(['apple']);
  });
});

test('a long group shows its first eight, and the rest on request', async () => {
  backend.answers['/assets'] = Array.from({ length: 12 }, (_, at) => share(at, `Firm ${at}`));
  await openAssets(0);
  expect(offered()).toHaveLength(8);
  await tap('Show all 12');
  expect(offered()).toHaveLength(12);
});

test('ticks while browsing are saved at once, and leave the list above as it is', async () => {
  await openAssets(2);
  await tick('Wheat');
  await tick('S&P 500');
  expect([watched(), idsAfter('asset-row-')]).toEqual([
    ['EURUSD', 'WHEAT'],
    ['SPX', 'EURUSD'],
  ]);
  expect(screen.getByLabelText('Add S&P 500')).toBeOnTheScreen();
  await tap('Show watched assets');
  expect(idsAfter('asset-row-')).toEqual(['EURUSD', 'WHEAT']);
});

test('a drag after such ticks loses no asset and brings none back', async () => {
  await openAssets(3);
  await tick('Wheat');
  await tick('EUR/USD');
  await drag('asset', 'GOLD', -2);
  expect(watched()).toEqual(['GOLD', 'SPX', 'WHEAT']);
  expect(idsAfter('asset-row-')).toEqual(watched());
});

test('several removals in a row are all undone, each to its place', async () => {
  await openAssets(6);
  const before = watched();
  for (const name of ['Gold', 'S&P 500', 'USD/JPY', 'DAX']) await tap(`Remove ${name}`);
  expect(watched()).toEqual(['EURUSD', 'FTSE100']);
  for (let undone = 0; undone < 4; undone++) await tap('Undo');
  expect(watched()).toEqual(before);
});
