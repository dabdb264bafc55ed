import { fireEvent, screen } from '@testing-library/react-native';

import { DAY, HOUR, MINUTE } from '@Constants/durations';

import {
  card,
  launch,
  leaveFor,
  openBoard,
  perform,
  labelOf,
  find,
  restart,
  setOnline,
  tile,
  setUpBoard,
  tap,
  texts,
  wait,
} from './support/app';
import { backend, callsTo, hang, reply } from './support/backend';
import { ago, at, HOME, pastTrips, WORK } from './support/data';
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
    'Set leave-by time',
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

test('samples of the first release are drives, and keep shaping the usual time', async () => {
  save('commuteSamples.live', pastTrips([1200, 1200, 1200]));
  await openCommute();
  expect(card('commute')).toContain('+8 min');
  expect(samples().map(({ mode }) => mode)).toEqual(['drive', 'drive', 'drive', 'drive']);
});

test('a jam stays a jam, and leaves next week as it was', async () => {
  save('commuteSamples.live', pastTrips([1800, 1800, 1800]));
  backend.answers['/route'] = { durationSec: 3600 };
  await openCommute();
  await wait(16 * MINUTE);
  expect(callsTo('/route')).toHaveLength(6);
  expect(card('commute')).toEqual(expect.arrayContaining(['Heavy', '+30 min']));
  expect(tile('commute')).toBe('Commute, 60 min, +30 min');
  expect(find('+30 min', 'glance-commute')).toHaveStyle({
    color: find('Heavy')
      .props.style.flat()
      .find((style) => style?.color).color,
  });

  backend.answers['/route'] = { durationSec: 1800 };
  await leaveFor(7 * DAY);
  expect(card('commute')).toEqual(expect.arrayContaining(['Clear', 'As usual']));
});

test("the first morning compares with the provider's typical time, without a badge", async () => {
  backend.answers['/route'] = { durationSec: 3000, typicalSec: 1800 };
  await openCommute();
  expect(card('commute').slice(2, 6)).toEqual([
    '50 min',
    '20 min over typical',
    'Learning your usual time',
    'Arrive 07:50',
  ]);
  await tap('expand-commute');
  expect(card('commute').join('|')).toContain(
    'Your usual time|Not yet known|Typical at this hour|30 min',
  );
});

describe('leave by', () => {
  const leaveBy = () =>
    card('commute')
      .filter((text) => /^Leave |late$|^for /.test(text))
      .join(' · ');
  const predictionsAsked = () => callsTo('/route').flatMap(({ params }) => params.arriveBy ?? []);

  async function pickTime(time) {
    await tap('Be there by');
    const picker = screen.getByTestId('arrive-by-picker');
    await perform(() => fireEvent(picker, 'valueChange', {}, new Date(at(time))));
  }

  function openWithPlan(fields = {}) {
    save('commutePlan', { arriveBy: '09:00', ...fields });
    return openCommute();
  }

  test('is offered, set in one sheet for one load, and remembered', async () => {
    await openCommute();
    await tap('Set leave-by time');
    await pickTime('08:00');
    await tap('Saturday');
    await tap('Monday');
    await tap('Done');
    expect(leaveBy()).toBe('Leave by 07:27 · for 08:00 · in 27 min');
    expect(predictionsAsked()).toEqual([at('08:00')]);
    expect(card('commute')).not.toContain('Set leave-by time');

    await restart();
    expect(labelOf(find('heading-commute'))).toBe(
      'Commute. 28 min to work, Learning your usual time, Arrive 07:28, Leave by 07:27 for 08:00, in 27 min',
    );
    expect(tile('commute')).toBe('Commute, 07:27, Leave by');
    await tap('expand-commute');
    expect(card('commute')).toContain('08:00, Tue Wed Thu Fri Sat');
  });

  test('once declined is not offered again, and a tap on the card still sets and removes it', async () => {
    await openCommute();
    await tap('No leave-by time');
    await restart();
    expect(card('commute')).not.toContain('Set leave-by time');
    await tap('Arrive 07:28');
    await pickTime('09:00');
    await tap('Done');
    expect(leaveBy()).toMatch(/^Leave by 08:27/);

    await tap('Arrive 07:28');
    await tap('Remove time');
    await tap('Done');
    expect(card('commute').at(-1)).toBe('Arrive 07:28');
  });

  test('follows the prediction, then the traffic, and never slows down meanwhile', async () => {
    backend.answers['/route'] = ({ arriveBy }) => ({
      durationSec: 2700,
      ...(arriveBy && { departAt: at('08:25') }),
    });
    await openWithPlan();
    expect(leaveBy()).toBe('Leave by 08:20 · for 09:00 · in 1 h 20 min');
    await wait(59 * MINUTE);
    expect(leaveBy()).toBe('Leave by 08:20 · for 09:00 · in 21 min');
    expect([callsTo('/route').length, predictionsAsked().length]).toEqual([20, 4]);
    await wait(MINUTE);
    expect(leaveBy()).toBe('Leave by 08:10 · for 09:00 · in 10 min');
    await wait(10 * MINUTE);
    expect(leaveBy()).toBe('Leave now · for 09:00');
    await wait(12 * MINUTE);
    expect(leaveBy()).toBe('7 min late · for 09:00 · if you go now');
    expect(predictionsAsked()).toHaveLength(4);
  });

  test('slows down untouched while leaving is more than 90 minutes off', async () => {
    await openWithPlan({ arriveBy: '11:00' });
    await wait(HOUR);
    expect(callsTo('/route').length).toBeLessThan(15);
  });

  test('is absent on other days and on the way home', async () => {
    await openWithPlan({ weekdays: [3] });
    expect([leaveBy(), predictionsAsked()]).toEqual(['', []]);
    await leaveFor(DAY);
    expect(leaveBy()).toMatch(/^Leave by 08:27/);
    await tap('to work, swap direction');
    expect([leaveBy(), predictionsAsked()]).toEqual(['', [at('09:00')]]);
  });

  test('goes with every other claim once the traffic is old', async () => {
    await openWithPlan();
    backend.answers['/route'] = reply(502);
    await wait(15 * MINUTE + 1000);
    expect(card('commute').slice(2)).toEqual([
      '28 min',
      'Updated 07:00',
      'Traffic is not answering · trying again',
      'Retry',
    ]);
    expect(tile('commute')).toBe('Commute, 28 min, 07:00, stale');
  });

  test.each([
    ['By bike', 'bike'],
    ['On foot', 'walk'],
  ])('%s has its own time and no badge, also offline the next day', async (title, mode) => {
    save('commuteSamples.live', pastTrips([1200, 1200, 1200]));
    await openWithPlan();
    backend.answers['/route'] = (params) => ({ durationSec: params.mode === mode ? 2400 : 60 });
    await tap('Heavy');
    await tap(title);
    await tap('Done');
    expect(card('commute').slice(2, 5)).toEqual(['40 min', title, 'Arrive 07:40']);
    expect(samples().at(-1)).toMatchObject({ mode, liveTraffic: false });
    await setOnline(false);
    await leaveFor(DAY);
    expect(leaveBy()).toBe('Leave by 08:15 · for 09:00 · in 1 h 15 min');
  });
});
