import type { Point } from '@Utils/geo';

/** The closest view at which the bundled coasts still look like coasts. */
export const MAP_ZOOM = 6.75;

const WORLD_WIDTH = 512 * 2 ** MAP_ZOOM;
const EQUATOR_METRES = 40_075_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const northing = (latitude: number) => Math.asinh(Math.tan(radians(latitude))) / (2 * Math.PI);

/** Where MapLibre's Mercator draws `point`, in screen points right of and below `centre`. */
export function offsetFrom(centre: Point, point: Point) {
  const turns = (point.longitude - centre.longitude) / 360;
  return {
    x: (turns - Math.round(turns)) * WORLD_WIDTH, // the short way round, across the date line
    y: (northing(centre.latitude) - northing(point.latitude)) * WORLD_WIDTH,
  };
}

export const metresPerScreenPoint = ({ latitude }: Point) =>
  (EQUATOR_METRES * Math.cos(radians(latitude))) / WORLD_WIDTH;
