// The state of the stand-in phone. It outlives a restart of the app, and is new for each test.

/** A Tuesday, half a minute off the minute tick so that the two can be told apart from polls. */
export const MORNING = '2026-03-10T07:00:30';

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland'];

const newPhone = () => ({
  online: true,
  appState: 'active',
  appStateListeners: new Set(),
  backListeners: new Set(),
  reducedMotion: false,
  /** Jest lays nothing out, so each view that is measured has this height. 400 brings the tiles. */
  viewHeight: 400,
  locale: { languageTag: 'en-GB', temperatureUnit: 'celsius', uses24hourClock: true },
  /** Each is undetermined, granted or denied. The calendar can also be writeOnly. */
  access: { location: 'undetermined', calendar: 'undetermined', notifications: 'undetermined' },
  /** What the user will answer to the system's next prompt. */
  answer: 'granted',
  lastFix: null,
  /** Null while no fix arrives. */
  currentFix: null,
  calendars: [{ id: 'own', color: '#30A9FF', ownerAccount: 'me@example.com' }],
  events: [],
  channels: new Set(),
  reminders: new Map(),
  schedulingFails: false,
  tapListeners: new Set(),
  store: new Map(),
  /** The bytes of the store's file, which keep what was overwritten or cleared. */
  storeFile: '',
  storeIsFull: false,
  /** What the app has asked of the phone, in order, as [kind, detail]. */
  log: [],
});

export const phone = newPhone();

export const resetPhone = () => Object.assign(phone, newPhone());

export const record = (kind, detail = undefined) => void phone.log.push([kind, detail]);

export const recorded = (kind) =>
  phone.log.filter(([other]) => other === kind).map(([, detail]) => detail);

export const timeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const travelTo = (zone) => globalThis.setProcessTimeZone(zone);

/** Without an offset, the time is the phone's own. */
export const setClock = (time) => jest.setSystemTime(new Date(time));

/** Runs the tests once in each zone, starting at the same local time. */
export const describeInEachZone = (tests) =>
  describe.each(ZONES)('in %s', (zone) => {
    beforeEach(() => {
      travelTo(zone);
      setClock(MORNING);
      const thereNow = new Date().toLocaleTimeString('en-GB', { timeZone: zone });
      expect(thereNow).toBe('07:00:30');
    });
    tests(zone);
  });

export const save = (key, data) => phone.store.set(key, JSON.stringify({ version: 1, data }));

export const saved = (key) => JSON.parse(phone.store.get(key) ?? '{}').data;
