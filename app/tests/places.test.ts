import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND } from '@Constants/durations';
import { commuteSamples } from '@Modules/Commute/samples';

import {
  backToBoard,
  card,
  launch,
  openSettings,
  setOnline,
  setUpBoard,
  tap,
  texts,
  type,
  wait,
} from './support/app';
import { after, backend, callsTo } from './support/backend';
import { HOME, pastTrips, WORK } from './support/data';
import { phone, recorded, save, saved } from './support/phone';

const HOME_SEARCH = 'Search for your home';
const READING = { latitude: 51.45, longitude: -0.97 };

const suggestion = (addressText) => ({ addressText, ...READING });
const northOfHome = (metres) =>
  `${(HOME.latitude + metres / 111_195).toFixed(6)}, ${HOME.longitude}`;

async function openPlaces(places = [], modules = []) {
  setUpBoard({ modules });
  save('places', places);
  save('commuteSamples.live', pastTrips([1200, 1200, 1200]));
  await launch();
  await openSettings('Places');
}

describe('search', () => {
  test('waits for a pause in typing, and saves the chosen suggestion with a map', async () => {
    backend.answers['/places'] = [suggestion('Reading, England')];
    await openPlaces();
    for (const text of ['r', 're', 'rea', 'read']) {
      fireEvent.changeText(screen.getByLabelText(HOME_SEARCH), text);
      await wait(200);
    }
    await wait(SECOND);
    expect(callsTo('/places').map(({ params }) => params.q)).toEqual(['read']);

    await tap('Reading, England');
    expect(saved('places')).toEqual([
      { kind: 'home', label: 'Home', ...suggestion('Reading, England') },
    ]);
    expect(screen.getByRole('img', { name: 'Map of Home' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for your destination')).toHaveDisplayValue('');
  });

  test('a late reply never replaces a newer one', async () => {
    backend.answers['/places'] = ({ q }) =>
      q === 'red' ? after(3 * SECOND, [suggestion('Redhill')])() : [suggestion('Reading')];
    await openPlaces();
    await type(HOME_SEARCH, 'red');
    await type(HOME_SEARCH, 'reading');
    await wait(5 * SECOND);
    expect(texts()).toContain('Reading');
    expect(texts()).not.toContain('Redhill');
  });

  test('says when nothing matches, and when it is offline', async () => {
    await openPlaces();
    await type(HOME_SEARCH, 'nowhere');
    expect(texts()).toContain('No places match “nowhere”. Check the spelling.');
    await setOnline(false);
    await type(HOME_SEARCH, 'elsewhere');
    expect(texts()).toContain('No network');
  });

  test.each([
    ['towns', true],
    ['addresses', false],
  ])('on a server that finds %s, the note on exact spots shows: %s', async (placeSearch, shows) => {
    backend.answers['/health'] = { status: 'ok', placeSearch };
    await openPlaces();
    expect(/towns and postcodes only.*current location or paste/.test(texts().join())).toBe(shows);
  });

  test('a server that finds only towns does not blame the spelling of a street', async () => {
    backend.answers['/health'] = { status: 'ok', placeSearch: 'towns' };
    await openPlaces();
    await type(HOME_SEARCH, '10 Downing Street');
    expect(texts().join()).toMatch(/cannot find streets.*Use current location/);
    expect(texts().join()).not.toContain('spelling');
  });

  test("has room for a whole map link, and saves the link's pin", async () => {
    const link = `https://maps.example/${'Big+Ben,'.repeat(30)}/@51.49,-0.15,14z/!3d51.5007!4d-0.1246`;
    await openPlaces();
    await type(HOME_SEARCH, link.slice(0, screen.getByLabelText(HOME_SEARCH).props.maxLength));
    await tap('Use these coordinates');
    expect(saved('places')).toMatchObject([{ latitude: 51.5007, longitude: -0.1246 }]);
  });

  test('takes pasted coordinates without a request, and refuses impossible ones', async () => {
    await openPlaces();
    await type(HOME_SEARCH, '151.21, -33.87');
    expect(texts().join()).toContain('Latitude comes first');
    await type(HOME_SEARCH, '51.45, -0.97');
    await tap('Use these coordinates');
    expect(saved('places')).toMatchObject([suggestion('Near Reading')]);
    expect(callsTo('/places')).toEqual([]);
  });
});

describe('current location', () => {
  test('asks first, and names the place without a request', async () => {
    phone.currentFix = READING;
    await openPlaces();
    await tap('Use current location');
    expect(recorded('prompt')).toEqual(['location']);
    expect(saved('places')).toMatchObject([suggestion('Near Reading')]);
    expect(callsTo('/places')).toEqual([]);
  });

  test('says what to do after a refusal, and when no fix arrives', async () => {
    phone.answer = 'denied';
    await openPlaces();
    await tap('Use current location');
    expect(texts()).toContain('Location access is off. Allow it, or search instead.');

    phone.access.location = 'granted';
    await tap('Use current location');
    await wait(10 * SECOND);
    expect(texts()).toContain('Could not find your location. Try again, or search instead.');
  });

  test('a late fix never replaces an address that was chosen meanwhile', async () => {
    phone.currentFix = after(3 * SECOND, { latitude: 52, longitude: 0 })();
    backend.answers['/places'] = [suggestion('Reading')];
    await openPlaces();
    await tap('Use current location');
    await type(HOME_SEARCH, 'reading');
    await tap('Reading');
    await wait(5 * SECOND);
    expect(saved('places')).toMatchObject([{ kind: 'home', ...suggestion('Reading') }]);
    expect(texts()).toContain('Use current location');
  });

  test('a fix that arrives after the screen has closed saves nothing', async () => {
    phone.currentFix = after(3 * SECOND, READING)();
    await openPlaces();
    await tap('Use current location');
    await tap('Back');
    await wait(5 * SECOND);
    expect(saved('places')).toEqual([]);
  });
});

test('places under 200 m apart are refused, and the text is kept', async () => {
  await openPlaces([HOME]);
  await type('Search for your destination', northOfHome(199));
  await tap('Use these coordinates');
  expect(texts().join()).toContain('Places are too close');
  expect(screen.getByDisplayValue(northOfHome(199))).toBeOnTheScreen();
  expect(saved('places')).toHaveLength(1);

  await type('Search for your destination', northOfHome(201));
  await tap('Use these coordinates');
  expect(saved('places')).toHaveLength(2);
});

test('a new label keeps the samples, and a new spot clears them and loads at once', async () => {
  await openPlaces([HOME, WORK], ['commute']);
  await tap('School');
  expect(saved('commuteSamples')).toHaveLength(4);

  await type(HOME_SEARCH, '51.45, -0.97');
  await tap('Use these coordinates');
  await backToBoard();
  expect(card('commute')).toEqual(
    expect.arrayContaining(['to school', 'Learning your usual time']),
  );
  expect(callsTo('/route').map(({ params }) => params.from)).toEqual([
    '51.461312,-0.303742',
    '51.45,-0.97',
  ]);
});

describe('learned drives', () => {
  const drives = () => commuteSamples.get();

  test('go with a removed place, and both come back by Undo', async () => {
    await openPlaces([HOME, WORK]);
    const learned = drives();
    await tap('Remove Work');
    await tap('Remove Home');
    expect([saved('places'), drives()]).toEqual([[], []]);
    await tap('Undo');
    await tap('Undo');
    expect([saved('places'), drives()]).toEqual([[HOME, WORK], learned]);
  });

  test.each([
    [4, 3],
    [199, 3],
    [201, 0],
  ])('after Home moves %d m, %d are left, and Undo restores all', async (metres, left) => {
    await openPlaces([HOME, WORK]);
    const learned = drives();
    await type(HOME_SEARCH, northOfHome(metres));
    await tap('Use these coordinates');
    expect(drives()).toHaveLength(left);
    await tap('Undo');
    expect([saved('places'), drives()]).toEqual([[HOME, WORK], learned]);
  });
});

test('after the destination is removed, the card asks for one and a search sets it', async () => {
  backend.answers['/places'] = [suggestion('Reading')];
  await openPlaces([HOME, WORK], ['commute']);
  await tap('Remove Work');
  await type('Search for your destination', 'reading');
  await tap('Reading');
  expect(saved('places')).toEqual([HOME, { ...WORK, ...suggestion('Reading') }]);

  await tap('Remove Work');
  await backToBoard();
  expect(card('commute')).toContain('Set home and destination');
});
