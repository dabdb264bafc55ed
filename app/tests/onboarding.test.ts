import { screen } from '@testing-library/react-native';

import { SECOND } from '@Constants/durations';

import { card, launch, restart, tap, texts, type, wait } from './support/app';
import { backend, callCounts } from './support/backend';
import { at, calendarEvent, HOME, WORK } from './support/data';
import { swipe } from './support/gestures';
import { phone, recorded } from './support/phone';

async function press(name) {
  await tap(name);
  await wait(SECOND);
}

test('each step says why before the system asks, and the board is then ready', async () => {
  phone.lastFix = HOME;
  phone.events = [calendarEvent('Stand-up', at('09:30'))];
  await launch();
  expect(texts().join()).toContain('Your location picks the forecast');
  expect(recorded('prompt')).toEqual([]);

  await press('Allow location');
  expect(texts().join()).toContain('They are only read, and never leave it');
  expect(recorded('prompt')).toEqual(['location']);

  await press('Allow calendar');
  expect(recorded('prompt')).toEqual(['location', 'calendar']);
  backend.answers['/places'] = [HOME, WORK];
  await type('Search for your home', 'example');
  await tap(HOME.addressText);
  await type('Search for your destination', 'sample');
  await tap(WORK.addressText);
  expect(callCounts()).toEqual({ weather: 0, route: 0, news: 0, quotes: 0 });

  await press('Done');
  expect(texts()).toEqual(expect.arrayContaining(['7°', '28 min', 'Stand-up']));
});

test('Done says that a typed address is not saved, and only then goes without it', async () => {
  await launch();
  await press('onboarding-skip');
  await press('onboarding-skip');
  await type('Search for your home', '12 Example Street');
  await press('Done');
  expect(texts().join()).toContain('Your home is not saved yet');
  expect(screen.getByDisplayValue('12 Example Street')).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByTestId('board')).toBeOnTheScreen();
});

test('skipping asks for nothing, and onboarding is shown only once', async () => {
  await launch();
  for (const title of ['Weather where you are', 'Your day at a glance', 'Know your drive']) {
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await press('onboarding-skip');
  }
  await restart();
  expect(screen.queryByTestId('onboarding-skip')).toBeNull();
  expect(recorded('prompt')).toEqual([]);
});

test('a refusal moves on, and leaves its card in need of setup', async () => {
  phone.answer = 'denied';
  await launch();
  for (const action of ['Allow location', 'Allow calendar', 'Done']) await press(action);
  expect(card('weather')).toContain('Use my location');
  expect(card('calendar')).toContain('Allow calendar access');
  expect(recorded('systemSettings')).toEqual([]);
});

test('a swipe turns the step, and an unfinished onboarding starts again', async () => {
  await launch();
  await swipe('left');
  expect(texts()).toContain('Allow calendar');
  await restart();
  expect(texts()).toContain('Allow location');
});
