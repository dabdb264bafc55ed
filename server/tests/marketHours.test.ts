import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../src/util/time';
import { chart, session } from './charts';
import { fakeClock, pick, startBoard, unix } from './harness';

// July 2026: the 10th is a Friday and the 13th a Monday. Times are New York's.
const at = (time) => `2026-07-${time}-04:00`;
const iso = (time) => new Date(at(time)).toISOString();
const bell = (day) => session(at(`${day}T09:30`), at(`${day}T16:00`));
const allDay = (day) => session(at(`${day}T00:00`), at(`${day}T23:59`));

async function market(t, now, traded, currentTradingPeriod, symbol = 'SPX') {
  const clock = fakeClock(t, at(now));
  const { providers, get } = await startBoard(t);
  providers.set('quotes', chart({ regularMarketTime: unix(at(traded)), currentTradingPeriod }));
  return { clock, providers, poll: async () => (await get(`/quotes?symbols=${symbol}`)).body[0] };
}

const open = (closes) => ['open', undefined, closes && iso(closes), undefined];
const closed = (opens, holiday) => ['closed', opens && iso(opens), undefined, holiday];

for (const [name, given, expected] of [
  ['in session', ['13T11:00', '13T10:59', bell(13)], open('13T16:00')],
  ['just after the bell', ['13T09:33', '10T16:00', bell(13)], open('13T16:00')],
  ['before the bell', ['13T07:00', '10T16:00', bell(13)], closed('13T09:30')],
  ['before the bell, with the old session', ['13T07:00', '10T16:00', bell(10)], closed()],
  ['after the close', ['13T18:00', '13T16:20', bell(13)], closed()],
  [
    'after the close, with the next session',
    ['13T18:00', '13T16:00', bell(14)],
    closed('14T09:30'),
  ],
  ['on Sunday', ['12T08:00', '10T16:00', bell(13)], closed('13T09:30')],
  ['on a holiday', ['13T07:00', '10T16:00', bell(14)], closed('14T09:30', '2026-07-13')],
  ['on a holiday with a session', ['13T11:00', '10T16:00', bell(13)], closed(null, '2026-07-13')],
  ['on a holiday with the old one', ['13T11:00', '10T16:00', bell(10)], closed(null, '2026-07-13')],
  ['for a future just past midnight', ['14T00:10', '13T23:40', allDay(14), 'GOLD'], open()],
  ['for a future on Friday night', ['10T21:00', '10T16:59', allDay(10), 'GOLD'], closed()],
  ['for a pair quoted on Saturday', ['11T03:00', '11T02:59', allDay(10), 'EURUSD'], closed()],
  [
    'for a share before the bell',
    ['13T07:00', '10T16:00', bell(13), 'SHARE:KO'],
    closed('13T09:30'),
  ],
  ['for a coin on Sunday', ['12T08:00', '12T07:59', allDay(12), 'CRYPTO:BTC-USD'], open()],
  [
    'for a coin in the last minute of its day',
    ['12T23:59', '12T23:58', allDay(12), 'CRYPTO:BTC-USD'],
    open(),
  ],
  ['with no session given', ['13T11:00', '13T10:59', null], Array(4).fill(undefined)],
]) {
  test(`the market's state ${name}`, async (t) => {
    const quote = await (await market(t, ...given)).poll();
    assert.deepEqual(
      pick(quote, 'marketState', 'opensAt', 'closesAt', 'noSessionOn'),
      expected.map((value) => value ?? undefined),
    );
    assert.deepEqual(pick(quote, 'changePct', 'quotedAt', 'utcOffsetMin'), [
      2,
      iso(given[1]),
      -240,
    ]);
  });
}

for (const [name, given, calls] of [
  ['an open market each minute', ['13T11:00', '13T10:59', bell(13)], 4],
  ['a closed market less often', ['12T08:00', '10T16:00', bell(13)], 1],
  ['each minute from the opening bell', ['13T09:28', '10T16:00', bell(13)], 3],
  ['each minute until the closing price is in', ['13T16:01', '13T15:59', bell(13)], 4],
]) {
  test(`the provider is asked about ${name}`, async (t) => {
    const { clock, providers, poll } = await market(t, ...given);
    for (let minute = 0; minute < 4; minute += 1) {
      await poll();
      clock.advance(MINUTE);
    }
    assert.equal(providers.calls('quotes:SPX'), calls);
  });
}
