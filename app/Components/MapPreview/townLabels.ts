import { type Town, townNear, townsWithin } from '@Services/towns';
import type { Point } from '@Utils/geo';

import { metresPerScreenPoint, offsetFrom } from './projection';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface TownLabel {
  name: string;
  /** Right or left of the town's dot, or below the pin when that would hide the dot. */
  side: 'right' | 'left' | 'below';
  box: Box;
}

export const DOT_SIZE = 4;
export const LINE_HEIGHT = 16;

const MOST_LABELS = 7;
const LETTER_WIDTH = 7.5; // generous, since text cannot be measured before it is drawn
const OWN_TOWN_SCALE = 1.2;
const MARGIN = 6;
const AT_PIN_DISTANCE = 24;

const overlap = (a: Box, b: Box) =>
  a.left < b.left + b.width + MARGIN &&
  b.left < a.left + a.width + MARGIN &&
  a.top < b.top + b.height + MARGIN &&
  b.top < a.top + a.height + MARGIN;

const fits = ({ left, top, width, height }: Box, frame: Size) =>
  Math.min(left, top, frame.width - left - width, frame.height - top - height) >= MARGIN;

const boxFor = ({ name }: Town, scale = 1) => ({
  width: name.length * LETTER_WIDTH * scale + 4 * DOT_SIZE,
  height: LINE_HEIGHT * scale,
});

function besideDot(town: Town, centre: Point, frame: Size): TownLabel[] {
  const offset = offsetFrom(centre, town);
  const x = frame.width / 2 + offset.x;
  const box = { ...boxFor(town), top: frame.height / 2 + offset.y - LINE_HEIGHT / 2 };
  return [
    { name: town.name, side: 'right', box: { ...box, left: x - DOT_SIZE / 2 } },
    { name: town.name, side: 'left', box: { ...box, left: x + DOT_SIZE / 2 - box.width } },
  ];
}

function belowPin(town: Town, frame: Size): TownLabel {
  const box = boxFor(town, OWN_TOWN_SCALE);
  const corner = { left: (frame.width - box.width) / 2, top: frame.height / 2 + DOT_SIZE };
  return { name: town.name, side: 'below', box: { ...box, ...corner } };
}

/** The pin's own town, then the largest towns in view whose names stay clear of everything else. */
export function placeTownLabels(centre: Point, frame: Size, reserved: Box[]): TownLabel[] {
  const labels: TownLabel[] = [];
  const findRoom = (town: Town) => {
    const taken = [...reserved, ...labels.map(({ box }) => box)];
    return besideDot(town, centre, frame).find(
      ({ box }) => fits(box, frame) && !taken.some((other) => overlap(box, other)),
    );
  };

  const ownTown = townNear(centre);
  if (ownTown) {
    const { x, y } = offsetFrom(centre, ownTown);
    const isAtPin = Math.hypot(x, y) < AT_PIN_DISTANCE;
    const label = isAtPin ? belowPin(ownTown, frame) : findRoom(ownTown);
    if (label) labels.push(label);
  }

  const reach = (Math.hypot(frame.width, frame.height) / 2) * metresPerScreenPoint(centre);
  for (const town of townsWithin(reach, centre).sort((a, b) => b.size - a.size)) {
    if (labels.length === MOST_LABELS) break;
    const label = labels.some(({ name }) => name === town.name) ? undefined : findRoom(town);
    if (label) labels.push(label);
  }
  return labels;
}
