import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND } from '@Constants/durations';
import { rememberTap } from '@Services/taps';

import {
  backToBoard,
  cardOrder,
  find,
  launch,
  openBoard,
  openSettings,
  perform,
  restart,
  tap,
  texts,
  wait,
} from './support/app';
import { HOME, MODULE_IDS, WORK } from './support/data';
import { recorded, saved } from './support/phone';

const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });

/** A press as a phone reports it, with the time at which the finger left the glass. */
const press = (name, timestamp, pageY = 700) =>
  perform(() => fireEvent.press(find(name), { nativeEvent: { pageX: 200, pageY, timestamp } }));

afterEach(() => perform(() => rememberTap(undefined)));

describe('a second tap that a busy phone delivers past the shield', () => {
  test.each([100, 300])('does not delete the data after %d ms', async (gap) => {
    await openBoard({ modules: [] });
    await openSettings();
    await press('settings-delete', 0);
    await press('confirm-delete', gap, 708);
    expect(saved('places')).toEqual([HOME, WORK]);
    await press('confirm-delete', SECOND);
    expect(saved('places')).toBeUndefined();
  });

  test('counts on another spot, and from a screen reader', async () => {
    await launch();
    await press('onboarding-skip', 0);
    await press('onboarding-skip', 100, 744);
    await perform(() => fireEvent(find('onboarding-skip'), 'accessibilityTap'));
    expect(cardOrder()).toEqual(MODULE_IDS);
  });
});

test('the shield stays for a moment, or for as long as a second finger rests on it', async () => {
  await launch();
  await press('onboarding-skip', 0);
  expect(shield()).toHaveStyle({ left: 180, top: 680, width: 40, height: 40 });
  await wait(400);
  expect(shield()).toBeNull();

  await press('onboarding-skip', SECOND);
  await perform(shield().props.onResponderGrant);
  await wait(SECOND);
  await perform(shield().props.onResponderRelease);
  expect(shield()).toBeNull();
});

test('the tap that focuses a field is shielded, since the keyboard moves things under it', async () => {
  await openBoard({ modules: [] });
  await openSettings('Places');
  const field = find('Search for your home');
  fireEvent(field, 'touchStart', { nativeEvent: { touches: [{ pageX: 120, pageY: 420 }] } });
  await perform(() => fireEvent(field, 'focus'));
  expect(shield()).toHaveStyle({ left: 100, top: 400 });
});

describe('notices', () => {
  async function removeBothPlaces() {
    await openBoard({ modules: [] });
    await openSettings('Places');
    await tap('Remove Work');
    await wait(7 * SECOND);
    await tap('Remove Home');
  }

  test('each Undo offers the one before it afresh, on whichever screen is in front', async () => {
    await removeBothPlaces();
    await backToBoard();
    await wait(7 * SECOND);
    expect(texts('notice')).toEqual(['Removed Home', '1 more to undo', 'Undo']);
    await tap('Undo');
    await wait(7 * SECOND);
    await tap('Undo');
    expect(saved('places')).toEqual([HOME, WORK]);
    expect(recorded('announcement')).toEqual(['Removed Work', 'Removed Home', 'Removed Work']);
  });

  test.each([
    ['Dismiss', () => tap('Dismiss')],
    ['time', () => wait(8 * SECOND)],
  ])('%s ends the offer and undoes nothing', async (_name, end) => {
    await removeBothPlaces();
    await end();
    expect(screen.queryByTestId('notice')).toBeNull();
    expect(saved('places')).toEqual([]);
  });
});

test('after the theme switch, Settings makes the theme follow the system again', async () => {
  await openBoard({ modules: [] });
  await tap('Dark theme');
  await restart();
  await openSettings('Theme');
  expect(screen.getByRole('radio', { name: 'System' })).not.toBeChecked();
  await tap('System');
  expect(saved('preferences').theme).toBe('system');
});
