import { CommonActions } from '@react-navigation/native';
import * as z from 'zod/mini';

import { navigatorRef } from '@Services/navigator';
import { closeSheet, useSheet } from '@Services/sheets';

/** What lies over the first screen, from the bottom up: screens by name, and then a sheet. */
type Trail = string[];
const SHEET = 'sheet';

const entrySchema = z.object({ trail: z.array(z.string()) });
const trailInHistory = (): Trail => entrySchema.safeParse(history.state).data?.trail ?? [];

const stack = () => (navigatorRef.isReady() ? navigatorRef.getRootState() : undefined);

function trailOnScreen(): Trail {
  const screens = stack()?.routes.slice(1) ?? [];
  return [...screens.map(({ name }) => name), ...(useSheet.getState() ? [SHEET] : [])];
}

function sharedLength(one: Trail, other: Trail) {
  const parting = one.findIndex((name, depth) => name !== other[depth]);
  return parting < 0 ? one.length : parting;
}

/** A closed sheet stays closed, and so does a screen that the stack does not have now. */
function show(trail: Trail) {
  const state = stack();
  if (!state) return;
  closeSheet();
  const kept = sharedLength(trailOnScreen(), trail);
  const added = trail.slice(kept).filter((name) => state.routeNames.includes(name));
  const routes = [
    ...state.routes.slice(0, kept + 1).map(({ key, name }) => ({ key, name })),
    ...added.map((name) => ({ name })),
  ];
  navigatorRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/**
 * Gives each screen and sheet an entry in the browser's history, for Back and Forward. The
 * address stays the same, because paths such as /places are the API's, and a reload opens the Board.
 */
export function followHistory() {
  let goingBack = false;
  let due: ReturnType<typeof setTimeout> | undefined;

  function record() {
    if (goingBack) return;
    const [recorded, shown] = [trailInHistory(), trailOnScreen()];
    const shared = sharedLength(recorded, shown);
    if (shared < recorded.length) {
      goingBack = true;
      return history.go(shared - recorded.length);
    }
    for (let depth = shared + 1; depth <= shown.length; depth++) {
      history.pushState({ trail: shown.slice(0, depth) }, '');
    }
  }

  // One tap can close a sheet and open a screen.
  function recordSoon() {
    clearTimeout(due);
    due = setTimeout(record);
  }

  function arrive() {
    if (!goingBack) show(trailInHistory());
    goingBack = false;
    recordSoon();
  }

  history.replaceState({ trail: [] }, '');
  window.addEventListener('popstate', arrive);
  const stops = [
    navigatorRef.addListener('state', recordSoon),
    useSheet.subscribe(recordSoon),
    () => window.removeEventListener('popstate', arrive),
    () => clearTimeout(due),
  ];
  return () => stops.forEach((stop) => stop());
}
