import { screen } from '@testing-library/react-native';

import {
  backToBoard,
  card,
  idsAfter,
  openBoard,
  openSettings,
  restart,
  setOnline,
  tap,
  texts,
  type,
} from './support/app';
import { backend, callsTo, hang } from './support/backend';
import { CATALOGUE } from './support/data';
import { drag, marketsPosition } from './support/gestures';
import { saved } from './support/phone';

const watched = () => saved('assets').map(({ symbol }) => symbol);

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
  expect(callsTo('/assets').at(-1).params).toEqual({ q: 'oil' });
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
  ).toHaveAccessibleName(/loading/);
});
