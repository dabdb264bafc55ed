import fc from 'fast-check';

import { plot } from '@Utils/chart';

import { changeSince, describeChange, priceText } from './figures';

const kinds = fc.constantFrom('index', 'fx', 'commodity');
const between = (limit) =>
  fc.integer({ min: -limit, max: limit }).map((millionths) => millionths / 1e6);
const prices = fc.oneof(between(10_000), between(2_000_000_000), fc.integer());

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const valueOf = (text) => Number(text.replace('−', '-').replaceAll(',', ''));

test('a price has its decimals, reads back as itself and is never a negative zero', () => {
  holds(prices, kinds, (price, kind) => {
    const decimals = kind === 'fx' ? 4 : 2;
    const text = priceText(price, kind);
    expect(text).toMatch(new RegExp(`^−?\\d{1,3}(,\\d{3})*\\.\\d{${decimals}}$`));
    expect(Math.abs(valueOf(text) - price)).toBeLessThan(0.51 * 10 ** -decimals);
    expect(valueOf(text)).not.toBe(-0);
  });
});

test('the percentage is change / (price − change) × 100', () => {
  holds(
    prices.filter((baseline) => Math.abs(baseline) >= 0.01),
    between(50_000_000),
    (baseline, move) => {
      const price = baseline + move;
      const { change, changePct } = changeSince(baseline, price);
      expect(changePct).toBeCloseTo((change / (price - change)) * 100, 4);
    },
  );
});

test('colour, arrow and sign agree, and no figure is NaN, infinite or a signed zero', () => {
  holds(prices, prices, kinds, (baseline, price, kind) => {
    const { tone, full, spoken, brief } = describeChange(changeSince(baseline, price), kind);
    expect([full, spoken, brief.text].join(' ')).not.toMatch(/NaN|∞|Infinity|[+−]0\.0+(?!\d)/);
    const direction = price > baseline ? ['up', '▲'] : ['down', '▼'];
    expect([tone, full[0]]).toEqual(/[1-9]/.test(full) ? direction : ['muted', '0']);
  });
});

test.each([
  [100, 102, '▲ +2.00 (+2.00%)', 'up'],
  [50, 49, '▼ −1.00 (−2.00%)', 'down'],
  [5000, 4999.999, '0.00 (0.00%)', 'muted'],
  [18.27, -37.63, '▼ −55.90 (−305.97%)', 'down'],
  [0, 3, '▲ +3.00', 'up'],
])('from %p to %p reads %s', (baseline, price, full, tone) => {
  expect(describeChange(changeSince(baseline, price), 'commodity')).toMatchObject({ full, tone });
});

test('without a baseline there is no change, not a change of zero', () => {
  expect(describeChange(changeSince(undefined, 49), 'index')).toBeUndefined();
});

test('a chart keeps its line and baseline inside its box', () => {
  holds(fc.array(prices, { minLength: 1 }), prices, (values, baseline) => {
    const { points, baselineY } = plot({ values, baseline, width: 100, height: 50 });
    const inside = ({ x, y }) => x >= 0 && x <= 100 && y >= 0 && y <= 50;
    expect([...points, { x: 0, y: baselineY }].every(inside)).toBe(true);
  });
});
