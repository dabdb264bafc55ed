// Gestures run through the real libraries. Jest lays nothing out, so sizes are supplied here.
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { idsAfter, labelOf, perform, wait } from './app';

const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });

function closest(element, matches) {
  return matches(element) ? element : closest(element.parent, matches);
}

export function layOutPager() {
  const pages = screen.getByTestId('carousel-content-container');
  const sizeOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
  const { width, height } = sizeOf(closest(pages, (node) => sizeOf(node).width > 0));
  return perform(() => layOut(pages, width, height));
}

/** The sheet moves only once it knows its sizes. */
export async function layOutSheet() {
  const sheet = screen.root.find(({ type, props }) => type === 'View' && props.role === 'dialog');
  const [container, ...parts] = sheet.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  const scroller = sheet.find(({ type }) => type === 'RCTScrollView');
  await perform(() => {
    layOut(container, 390, 844);
    parts.forEach((part) => layOut(part, 390, 44));
    fireEvent(scroller, 'contentSizeChange', 390, 300);
  });
  await wait(500);
}

export async function swipe(direction) {
  await layOutPager();
  const sign = direction === 'left' ? -1 : 1;
  const moved = (distance) => ({ translationX: sign * distance, velocityX: sign * 300 });
  await perform(() =>
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, ...moved(0) },
      { state: State.ACTIVE, ...moved(20) },
      { state: State.ACTIVE, ...moved(250) },
      { state: State.END, ...moved(250) },
    ]),
  );
  await wait(500);
}

/** The symbols of the pages that a screen reader can reach, and the selected dots. */
export const marketsPosition = () => ({
  pages: idsAfter('markets-page-'),
  dots: screen
    .getAllByTestId(/^markets-dot-/)
    .map(({ props }) => props.accessibilityState.selected),
});

export const pageSentence = () => labelOf(screen.getByTestId(/^markets-page-/));

const ROW_HEIGHT = 66;

/** The list's pan has no test id, so it is found from a row. */
const detectorAround = (row) => closest(row, ({ type }) => type === GestureDetector);

function layOutList(rows) {
  rows.forEach((row, index) => {
    View.prototype.measureLayout.mockImplementationOnce((_parent, report) =>
      report(0, index * ROW_HEIGHT, 370, ROW_HEIGHT),
    );
    const slot = closest(row, ({ props }) => props.onLayout);
    const cell = closest(slot.parent, ({ props }) => props.onLayout && props.pointerEvents);
    [slot, cell].forEach((view) => layOut(view, 370, ROW_HEIGHT));
  });
  fireEvent(rows[0], 'contentSizeChange', 370, 800);
  layOut(
    detectorAround(rows[0]).find(({ type }) => typeof type === 'string'),
    370,
    800,
  );
}

/** Drags a row by its handle, or after a long press on its title, half a row at a time. */
export async function drag(list, key, rowsDown, { longPress = '', ending = State.END } = {}) {
  const handle = screen.getByTestId(`${list}-handle-${key}`);
  const pan = () => detectorAround(handle).props.gesture.handlers;
  await perform(() => layOutList(screen.getAllByTestId(new RegExp(`^${list}-row-`))));

  await perform(() => {
    pan().onTouchesDown({});
    pan().onBegin({ state: State.BEGAN });
  });
  if (longPress) fireEvent(screen.getByText(longPress), 'longPress');
  else fireEvent(handle, 'responderGrant');
  await wait();

  const distance = rowsDown * ROW_HEIGHT;
  const steps = Math.abs(rowsDown) * 2;
  for (let step = 1; step <= steps; step++) {
    const translationY = (distance * step) / steps;
    await perform(() => pan().onUpdate({ state: State.ACTIVE, translationY }));
  }
  const { onEnd, onTouchesUp } = pan();
  await perform(() => {
    if (steps > 0) onEnd({ state: ending, translationY: distance });
    if (ending === State.END) onTouchesUp({});
  });
  await wait(150);
}
