import fc from 'fast-check';

import { plot } from '@Utils/chart';

import { changeSince, describeChange, priceText } from './figures';

const kinds = fc.constantFrom('index', 'fx', 'commodity', 'share', 'crypto');
const between = (limit) =>
  fc.integer({ min: -limit, max: limit }).map((millionths) => millionths / 1e6);
const prices = fc.oneof(between(10_000), between(2_000_000_000), fc.integer());

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const valueOf = (text) => Number(text.replace('−', '-').replaceAll(',', ''));

test('a price has its decimals, reads back as itself and is never a negative zero', () => {
  holds(prices, kinds, (price, kind) => {
    const text = priceText(price, kind);
    const decimals = text.split('.')[1].length;
    const isSmall = price !== 0 && Math.abs(valueOf(text)) < (kind === 'fx' ? 0.1 : 1);
    if (isSmall) expect(text).toMatch(/^−?0\.0*[1-9]\d{3}$/);
    else expect(decimals).toBe(kind === 'fx' ? 4 : 2);
    expect(Math.abs(valueOf(text) - price)).toBeLessThan(0.51 * 10 ** -decimals);
    expect(valueOf(text)).not.toBe(-0);
  });
});

test.each([
  ['fx', 0.0066, 0.00663, '0.006630', '▲ +0.000030 (+0.45%)'],
  ['fx', 0.86, 0.8612, '0.8612', '▲ +0.0012 (+0.14%)'],
  ['fx', 0.099, 0.099999, '0.1000', '▲ +0.0010 (+1.01%)'],
  ['crypto', 0.000009, 0.00000871, '0.000008710', '▼ −0.000000290 (−3.22%)'],
  ['share', 0.9, 0.99999, '1.00', '▲ +0.10 (+11.11%)'],
])('a small %s price, from %p to %p, reads %s %s', (kind, baseline, price, text, change) => {
  expect(priceText(price, kind)).toBe(text);
  expect(describeChange(changeSince(baseline, price), kind).full).toBe(change);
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
