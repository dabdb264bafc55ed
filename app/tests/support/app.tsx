// Starts the real app on the stand-in phone, and does what a user does.
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { App } from '../../App';
import { startApp } from '../../startApp';
import './backend';
import { at, calendarEvent, firstAssets, HOME, MODULE_IDS, WORK } from './data';
import { networkState } from './nativeModules';
import { phone, save } from './phone';

/** Long enough for a reply, a deferred screen and the frames that follow. */
const MOMENT = 100;

/** Lets time pass one timer at a time, so that React renders in between as it does on a phone. */
export async function wait(ms = MOMENT) {
  let waiting = true;
  setTimeout(() => (waiting = false), ms);
  await act(async () => undefined);
  while (waiting) await act(async () => jest.advanceTimersToNextTimer());
}

export async function perform(action) {
  await act(async () => void action());
  await wait();
}

let running;
let stopApp;

/** Draws the first frame of an app that knows only what is on the phone. */
export function drawFirstFrame() {
  stopApp = startApp();
  running = render(<App />);
}

export async function launch() {
  drawFirstFrame();
  await wait();
}

export async function quit() {
  if (!running) return;
  running.unmount();
  running = undefined;
  stopApp();
  // The libraries stay loaded, and must not be left waiting for a frame.
  await wait();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function restart() {
  await quit();
  await launch();
}

export function setWindow(width, fontScale = 1, height = 844) {
  const size = { width, height, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => setWindow(390));
afterEach(quit);

/** A phone past onboarding on which every module has something to show. */
export function setUpBoard({ modules = MODULE_IDS, assets = 3, preferences = {} } = {}) {
  save('preferences', { onboardingDone: true, ...preferences });
  save(
    'modules',
    MODULE_IDS.map((id, position) => ({ id, position, enabled: modules.includes(id) })),
  );
  save('arrangingHint', true);
  save('places', [HOME, WORK]);
  save('assets', firstAssets(assets));
  phone.access.calendar = 'granted';
  phone.events = [calendarEvent('Stand-up', at('09:30'))];
}

export async function openBoard(setup = {}) {
  setUpBoard(setup);
  await launch();
}

const contentOf = (node) =>
  typeof node === 'string' ? node : node.children.map(contentOf).join('');

function textsIn(node) {
  if (node.type !== 'Text') return node.children.flatMap(textsIn);
  return contentOf(node) && !isHiddenFromAccessibility(node) ? [contentOf(node)] : [];
}

/** Each visible text of the screen, or of the element with that test id. */
export const texts = (testID = undefined) =>
  textsIn(testID ? screen.getByTestId(testID) : screen.root);

export const card = (module) => texts(`card-${module}`);

export const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

export const tile = (module) => labelOf(screen.getByTestId(`glance-${module}`));

/** What follows the prefix in each matching test id, in the order drawn. */
export const idsAfter = (prefix) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map(({ props }) => props.testID.slice(prefix.length));

export const cardOrder = () => idsAfter('card-');

export const staleCards = () =>
  cardOrder().filter((module) => card(module).some((text) => text.startsWith('Updated')));

/** Finds by test id, label or text. */
export function find(name, withinTestID = undefined) {
  const scope = withinTestID ? within(screen.getByTestId(withinTestID)) : screen;
  return scope.queryByTestId(name) ?? scope.queryByLabelText(name) ?? scope.getByText(name);
}

export async function tap(name, withinTestID = undefined) {
  fireEvent.press(find(name, withinTestID));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(500);
}

export async function openSettings(page = undefined) {
  await tap('open-settings');
  if (page) await tap(page);
}

export async function backToBoard() {
  while (!screen.queryByTestId('open-settings')) await tap('Back');
}

export const pullToRefresh = () =>
  perform(screen.getByTestId('board').props.refreshControl.props.onRefresh);

export const setOnline = (online) =>
  perform(() => {
    phone.online = online;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
  });

export const setAppState = (state) =>
  perform(() => {
    phone.appState = state;
    phone.appStateListeners.forEach((listener) => listener(state));
  });

/** No timer runs meanwhile: the system suspends an app in the background. */
export async function leaveFor(ms) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  await setAppState('active');
}

export const actionsOf = (name) => find(name).props.accessibilityActions.map(({ label }) => label);

/** Picks one of the actions that the element offers to a screen reader. */
export async function chooseAction(name, label, withinTestID = undefined) {
  const element = find(name, withinTestID);
  const action = element.props.accessibilityActions.find((offered) => offered.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await wait();
}
