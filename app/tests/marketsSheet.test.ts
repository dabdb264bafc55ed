import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE, SECOND } from '@Constants/durations';

import { launch, openBoard, perform, setOnline, setUpBoard, tap, texts, wait } from './support/app';
import { backend, callsTo, eachSymbol, hang, reply } from './support/backend';
import { at, quote } from './support/data';
import { describeInEachZone, save } from './support/phone';

const openMarkets = (assets) => openBoard({ modules: ['markets'], assets });
const scrub = () => getByGestureTestId('chart-scrub').handlers;
const line = () => screen.getByTestId('asset-chart').find(({ props }) => props.values).props.values;

const BASELINES = { '1D': 100, '1M': 80 };
const readout = () => texts('asset-readout');

async function openSheet(history = undefined) {
  const points = [101, 99, 102].map((price, index) => ({ time: at(`0${index + 4}:00`), price }));
  backend.answers['/history'] =
    history ?? (({ symbol, range }) => ({ symbol, range, points, baseline: BASELINES[range] }));
  await openMarkets(3);
  await tap('markets-page-SPX');
}

test("shows the day's figures, and the change over each range", async () => {
  backend.answers['/quotes'] = eachSymbol((symbol) =>
    quote(symbol, { previousClose: 100, dayLow: 99, dayHigh: 103 }),
  );
  await openSheet();
  expect(texts()).toEqual(
    expect.arrayContaining(['100.00', '99.00 – 103.00', '1D', '1W', '1M', '6M', '1Y']),
  );
  expect(readout()).toEqual(['102.00', '▲ +2.00 (+2.00%) today']);
  await tap('1M');
  expect(readout()).toEqual(['102.00', '▲ +22.00 (+27.50%) past month']);
  await tap('1Y');
  expect(readout()).toEqual(['102.00', 'Change unknown past year']);
});

test('a finger on the chart reads out time and price', async () => {
  await openSheet();
  await perform(() => scrub().onBegin({ x: 175 }));
  expect(readout()).toEqual(['99.00', '▼ −1.00 (−1.00%) 05:00']);
  await perform(() => scrub().onUpdate({ x: -50 }));
  expect(readout()).toEqual(['101.00', '▲ +1.00 (+1.00%) 04:00']);
  await perform(() => scrub().onFinalize({}));
  expect(readout()).toContain('102.00');
});

test('a tap on another watched asset switches the sheet and the page', async () => {
  await openSheet();
  await tap('markets-row-GOLD');
  expect(callsTo('/history').at(-1).params).toEqual({ symbol: 'GOLD', range: '1D' });
  expect(screen.getByRole('radio', { name: /Gold/ })).toBeChecked();
  expect(screen.getByTestId('markets-dot-2', { includeHiddenElements: true })).toBeSelected();
});

test('has its own loading, error and offline states', async () => {
  await openSheet(hang);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await wait(10 * SECOND);
  expect(texts()).toEqual(expect.arrayContaining(['102.00', 'The server is not answering']));

  backend.answers['/history'] = reply(404);
  await tap('Retry');
  expect(texts()).toContain('Symbol unavailable');

  await setOnline(false);
  await tap('1W');
  expect(texts()).toEqual(expect.arrayContaining(['Updated 07:00', 'No network']));
  expect(callsTo('/history')).toHaveLength(2);
});

test('the line follows the price above it, in every range', async () => {
  await openSheet();
  expect(line()).toEqual([101, 99, 102]);
  backend.answers['/quotes'] = eachSymbol((symbol) => quote(symbol, { price: 90.1234 }));
  await wait(MINUTE + SECOND);
  expect([readout()[0], line().at(-1)]).toEqual(['90.12', 90.1234]);
  expect(callsTo('/history')).toHaveLength(2);
  await tap('1Y');
  expect(line().at(-1)).toBe(90.1234);
});

test('a chart that is newer than the quote stops at the quote', async () => {
  const points = [at('05:00'), at('06:00'), at('07:00')].map((time) => ({ time, price: 95 }));
  await openSheet(({ symbol, range }) => ({ symbol, range, points }));
  expect(line()).toEqual([95, 95, 102]);
});

describeInEachZone(() => {
  test("a daily point is named by the exchange's day", async () => {
    const points = [
      { time: '2026-03-01T23:00:00Z', day: '2026-03-02', price: 101 },
      { time: '2026-03-02T23:00:00Z', day: '2026-03-03', price: 99 },
    ];
    await openSheet(({ symbol, range }) => ({ symbol, range, points, baseline: 100 }));
    await tap('1M');
    await perform(() => scrub().onBegin({ x: 0 }));
    expect(readout()[1]).toBe('▲ +1.00 (+1.00%) 2 Mar 2026');
  });
});

test("a fund's charts start at a month, and its day's change stands below", async () => {
  backend.answers['/quotes'] = eachSymbol((symbol) =>
    quote(symbol, { marketState: 'closed', day: '2026-03-09' }),
  );
  setUpBoard({ modules: ['markets'] });
  save('assets', [{ symbol: 'FUND:VFIAX', displayName: 'Index Fund', kind: 'fund' }]);
  await launch();
  await tap('markets-page-FUND:VFIAX');
  expect(callsTo('/history').map(({ params }) => params.range)).toEqual(['1M']);
  expect(texts().filter((text) => /^\d[DWMY]$/.test(text))).toEqual(['1M', '6M', '1Y']);
  expect(texts('asset-figures').slice(-2)).toEqual(['On Monday', '▲ +2.00 (+2.00%)']);
});
