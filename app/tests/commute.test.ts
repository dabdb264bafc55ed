import { DAY, MINUTE } from '@Constants/durations';

import {
  card,
  launch,
  leaveFor,
  openBoard,
  restart,
  setUpBoard,
  tap,
  texts,
  wait,
} from './support/app';
import { backend, callsTo, hang, reply } from './support/backend';
import { ago, HOME, pastTrips, WORK } from './support/data';
import { save, saved, setClock } from './support/phone';

const openCommute = () => openBoard({ modules: ['commute'] });
const samples = () => saved('commuteSamples') ?? [];

test('each drive time is kept as a sample, and old samples are pruned', async () => {
  save('commuteSamples.live', pastTrips([900], { recordedAt: ago(57 * DAY) }));
  await openCommute();
  expect(card('commute')).toContain('Arrive 07:28');
  expect(samples()).toMatchObject([
    { direction: 'toWork', durationSec: 1680, weekday: 2, hour: 7 },
  ]);
});

test('the arrival time follows the clock, not the fetch', async () => {
  await openCommute();
  await wait(2 * MINUTE);
  expect(card('commute')).toContain('Arrive 07:30');
  expect(callsTo('/route')).toHaveLength(1);
});

test('a trip faster than usual is Clear', async () => {
  save('commuteSamples.live', pastTrips([1860, 1860, 1860]));
  await openCommute();
  expect(card('commute')).toEqual(expect.arrayContaining(['Clear', '−3 min']));
});

test('without live traffic there is no badge', async () => {
  save('commuteSamples.live', pastTrips([1200, 1200, 1200]));
  backend.answers['/route'] = { durationSec: 1680, liveTraffic: false };
  await openCommute();
  expect(card('commute')).toEqual([
    'Commute',
    'to work',
    '28 min',
    'No live traffic',
    'Arrive 07:28',
  ]);
  expect(samples().at(-1).liveTraffic).toBe(false);
});

test('no route is its own message, and no sample', async () => {
  backend.answers['/route'] = reply(404);
  await openCommute();
  expect(card('commute')).toContain('No route found');
  expect(samples()).toEqual([]);
});

test("a swap asks for the way back, and never shows the other direction's time", async () => {
  await openCommute();
  backend.answers['/route'] = hang;
  await tap('to work, swap direction');
  expect(card('commute')).toEqual(['Commute', 'to home']);
  expect(callsTo('/route').map(({ params }) => params)).toEqual([
    { from: '51.461312,-0.303742', to: '51.5155,-0.0922' },
    { from: '51.5155,-0.0922', to: '51.461312,-0.303742' },
  ]);
});

test('the direction turns at noon, and a swap lasts until the next turn', async () => {
  setClock('2026-03-10T11:59:30');
  setUpBoard({ modules: ['commute'] });
  save('places', [HOME, { ...WORK, label: 'School' }]);
  await launch();
  expect(card('commute')).toContain('to school');
  await wait(MINUTE);
  await tap('to home, swap direction');
  await restart();
  expect(card('commute')).toContain('to school');
  await leaveFor(DAY);
  expect(card('commute')).toContain('to home');
});

test('with one place missing, the card leads to Places', async () => {
  setUpBoard({ modules: ['commute'] });
  save('places', [HOME]);
  await launch();
  expect(card('commute')).toContain('Set home and destination');
  await tap('Set places');
  expect(texts()).toContain('Use current location');
});
