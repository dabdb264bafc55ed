import type { Route } from '@morning-board/contract';
import type { Point } from '@morning-board/contract/requests';

/** Resolves with null when no road joins the two points. */
export type RouteProvider = (from: Point, to: Point) => Promise<Route | null>;
