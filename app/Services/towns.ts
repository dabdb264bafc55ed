import packedBands from '@Assets/Map/towns.json';
import { metresBetween, type Point } from '@Utils/geo';

export interface Town extends Point {
  name: string;
  /** 0 for a thousand people or fewer, and one more for each doubling. */
  size: number;
}

const NEAR_METRES = 50_000;
const METRES_PER_DEGREE = 111_000;

const bands: Partial<Record<number, string>> = packedBands;

/**
 * Towns are packed by whole degree of latitude, so a lookup unpacks only a few hundred. A band has
 * four lines of `|`-separated values: names, hundredths of a degree east of the previous town,
 * hundredths north of the band's edge, and sizes.
 */
function unpackBand(degree: number): Town[] {
  const [names = [], steps = [], norths = [], sizes = []] =
    bands[degree]?.split('\n').map((line) => line.split('|')) ?? [];
  let east = 0;
  return names.map((name, index) => {
    east += Number(steps[index]);
    return {
      name,
      latitude: degree + Number(norths[index]) / 100,
      longitude: east / 100,
      size: Number(sizes[index]),
    };
  });
}

export function townsWithin(metres: number, point: Point): Town[] {
  const reach = metres / METRES_PER_DEGREE;
  const towns: Town[] = [];
  for (
    let degree = Math.floor(point.latitude - reach);
    degree <= point.latitude + reach;
    degree++
  ) {
    towns.push(...unpackBand(degree).filter((town) => metresBetween(point, town) <= metres));
  }
  return towns;
}

/** The town that a local would name: a city reaches further from its centre than a village. */
export function townNear(point: Point): Town | undefined {
  const remoteness = (town: Town) => metresBetween(point, town) / 2 ** (town.size / 4);
  return townsWithin(NEAR_METRES, point).sort((a, b) => remoteness(a) - remoteness(b))[0];
}

export function describePoint(point: Point): string {
  const town = townNear(point);
  return town ? `Near ${town.name}` : `${point.latitude.toFixed(4)}, ${point.longitude.toFixed(4)}`;
}
