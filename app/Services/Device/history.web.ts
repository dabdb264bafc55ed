import { CommonActions } from '@react-navigation/native';
import * as z from 'zod/mini';

import { navigatorRef } from '@Services/navigator';
import { closeSheet, useSheet } from '@Services/sheets';

/** What lies over the first screen, from the bottom up: screens by name, and then a sheet. */
type Trail = string[];
const SHEET = 'sheet';

const entrySchema = z.object({ trail: z.array(z.string()) });
const trailInHistory = (): Trail => entrySchema.safeParse(history.state).data?.trail ?? [];

const stack = () =>
  navigatorRef.current?.isReady() ? navigatorRef.current.getRootState() : undefined;

function trailOnScreen(): Trail {
  const screens = stack()?.routes.slice(1) ?? [];
  return [...screens.map(({ name }) => name), ...(useSheet.getState() ? [SHEET] : [])];
}

/** A closed sheet stays closed, and so does a screen that the stack does not have now. */
function show(trail: Trail) {
  const state = stack();
  if (!state) return;
  closeSheet();
  const names = trail.filter((name) => state.routeNames.includes(name));
  // A screen that keeps its key keeps its state.
  const keyOf = (name: string) => state.routes.find((route) => route.name === name)?.key;
  const routes = [...state.routes.slice(0, 1).map(({ name }) => name), ...names].map((name) => ({
    name,
    key: keyOf(name),
  }));
  navigatorRef.current?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/**
 * Gives each depth of screens and sheets an entry in the browser's history, for Back and Forward.
 * The address stays the same, because paths such as /places are the API's.
 *
 * Closing something in the app leaves its entry for the next Back to skip. Going back at once
 * would cancel a reload, or a visit to another page, that starts in the same moment.
 */
export function followHistory() {
  let depth = trailInHistory().length;
  let leaving = false;

  function record() {
    const shown = trailOnScreen();
    const skipping = depth !== trailInHistory().length;
    if (skipping || shown.length < depth) return;
    history.replaceState({ trail: shown.slice(0, depth) }, '');
    while (depth < shown.length) history.pushState({ trail: shown.slice(0, ++depth) }, '');
  }

  function goBack(arrived: number) {
    const shown = trailOnScreen();
    leaving = shown.length === 0;
    depth = Math.max(0, Math.min(arrived, shown.length - 1));
    if (depth < arrived) history.go(depth - arrived);
    if (!leaving) show(shown.slice(0, depth));
  }

  function arrive() {
    const arrived = trailInHistory();
    if (arrived.length < depth) goBack(arrived.length);
    else if (arrived.length > depth) {
      depth = arrived.length;
      show(arrived);
    }
    if (leaving && arrived.length === 0) {
      leaving = false;
      history.back();
    }
    recordSoon();
  }

  // A turn later, because one tap can close a sheet and open a screen.
  let due: ReturnType<typeof setTimeout> | undefined;
  function recordSoon() {
    clearTimeout(due);
    due = setTimeout(record);
  }

  // A sheet may have opened before the stack came.
  recordSoon();
  window.addEventListener('popstate', arrive);
  const stops = [
    navigatorRef.current?.addListener('state', recordSoon),
    useSheet.subscribe(recordSoon),
    () => window.removeEventListener('popstate', arrive),
    () => clearTimeout(due),
  ];
  return () => stops.forEach((stop) => stop?.());
}
