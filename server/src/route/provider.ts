import type { Route } from '@morning-board/contract';
import type { RouteQuery } from '@morning-board/contract/requests';

/** Resolves with null when no way joins the two points. */
export type RouteProvider = (trip: RouteQuery) => Promise<Route | null>;
