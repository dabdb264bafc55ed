import { MINUTE } from '@Constants/durations';

import { ago, iso, quote } from '../../tests/support/data';
import { describeInEachZone } from '../../tests/support/phone';
import { isDelayed, sessionOf } from './rules';

describeInEachZone(() => {
  test('a quote is delayed once it is more than 30 minutes old', () => {
    const delayed = (age) => isDelayed(quote('SPX', { quotedAt: ago(age) }), 'index', Date.now());
    expect([30 * MINUTE, 30 * MINUTE + 1].map(delayed)).toEqual([false, true]);
  });

  test('a trading day is Monday to Friday at the exchange, unless it has no session', () => {
    const inTokyo = {
      quotedAt: '2026-03-13T06:00:00Z',
      utcOffsetMin: 540,
      noSessionOn: '2026-03-20',
    };
    const cases = [
      ['2026-03-13T23:59+09:00', true],
      ['2026-03-14T00:00+09:00', false],
      ['2026-03-15T23:59+09:00', false],
      ['2026-03-16T00:00+09:00', true],
      ['2026-03-20T10:00+09:00', false],
    ];
    expect(
      cases.map(([now]) => [now, isDelayed(quote('N225', inTokyo), 'index', Date.parse(now))]),
    ).toEqual(cases);
  });
});

test('for a coin, Sunday is a trading day', () => {
  const old = quote('CRYPTO:BTC-USD', { quotedAt: '2026-03-15T06:00:00Z', utcOffsetMin: 0 });
  expect(isDelayed(old, 'crypto', Date.parse('2026-03-15T07:00:00Z'))).toBe(true);
});

test("a market's state holds only until its next change", () => {
  const now = Date.now();
  const stateOf = (fields) => sessionOf(quote('SPX', fields), now)?.open;
  expect(stateOf({ marketState: 'open', closesAt: iso(now + 1) })).toBe(true);
  expect(stateOf({ marketState: 'open', closesAt: iso(now) })).toBeUndefined();
  expect(stateOf({ marketState: 'closed', opensAt: iso(now + 1) })).toBe(false);
  expect(stateOf({ marketState: 'closed', opensAt: iso(now) })).toBeUndefined();
  expect(stateOf({})).toBeUndefined();
});
