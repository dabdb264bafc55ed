// Keeps the sources of the modules that are on loaded. It runs outside React, so the first calls
// leave before the first frame is drawn, and cards only read.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { backendAddress } from '@Services/Backend/address';
import { inDemo } from '@Services/Backend/demo';
import { onEachMinute } from '@Services/Device/clock';
import { type Presence, usePresence } from '@Services/Device/presence';
import { onStoreChange } from '@Services/Storage/store';
import type { ModuleSource } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';

import { SourceLoader } from './SourceLoader';

type Source = ModuleSource<unknown>;

/** By the name of the source. */
export type SourceStates = Partial<Record<string, ModuleState<unknown>>>;

export const useSourceStates = create<SourceStates>(() => ({}));

const loaders = new Map<Source, SourceLoader<unknown>>();
let activeSources: () => Source[] = () => [];
let timer: ReturnType<typeof setTimeout> | undefined;

function drop(source: Source) {
  loaders.get(source)?.stop();
  loaders.delete(source);
}

/** Undefined while the source needs setup. */
function loaderFor(source: Source, now: number) {
  const request = source.request(now);
  const queryKey = request && ['source', source.name, backendAddress(), inDemo(), request.inputs];
  if (!shallow(queryKey, loaders.get(source)?.queryKey)) {
    drop(source);
    if (request && queryKey) loaders.set(source, new SourceLoader(source, request, queryKey, sync));
  }
  return loaders.get(source);
}

/** Starts the load if it is due. Returns when the loader next needs a look. */
function advance(loader: SourceLoader<unknown>, now: number, presence: Presence) {
  const { dependency } = loader;
  const held = dependency && loaders.get(dependency)?.checking;
  if (!held && loader.dueAt(now, presence) <= now) loader.load();
  const moments = [loader.dueAt(now, presence), loader.staleAt(now, presence)];
  return Math.min(...moments.filter((moment) => moment > now));
}

/** Brings loads and states in line with the settings, the time and the network. */
function sync() {
  const now = Date.now();
  const presence = usePresence.getState();
  const sources = activeSources();
  [...loaders.keys()].filter((source) => !sources.includes(source)).forEach(drop);

  const before = useSourceStates.getState();
  const states: SourceStates = {};
  let wakeAt = Infinity;
  for (const source of sources) {
    const loader = loaderFor(source, now);
    loader?.adoptCache();
    if (loader) wakeAt = Math.min(wakeAt, advance(loader, now, presence));
    const state = loader?.state(now, presence) ?? { status: 'needsSetup' };
    states[source.name] = shallow(state, before[source.name]) ? before[source.name] : state;
  }

  clearTimeout(timer);
  if (presence.foreground && wakeAt < Infinity) timer = setTimeout(sync, Math.ceil(wakeAt - now));
  if (!shallow(states, before)) useSourceStates.setState(states, true);
}

function followPresence(presence: Presence, before: Presence) {
  const regained = (['online', 'foreground', 'boardShown'] as const).some(
    (part) => presence[part] && !before[part],
  );
  if (regained) loaders.forEach((loader) => loader.resume());
  sync();
}

/** `sources` lists each after those that it depends on. Returns a function that stops the engine. */
export function startEngine(sources: () => Source[]) {
  activeSources = sources;
  // The minute also catches a clock that has jumped, of which no timer knows.
  const stops = [onStoreChange(sync), usePresence.subscribe(followPresence), onEachMinute(sync)];
  sync();
  return () => {
    stops.forEach((stop) => stop());
    activeSources = () => [];
    sync();
  };
}

async function pull(include: (source: Source) => boolean) {
  loaders.forEach((loader, source) => include(source) && loader.pull(Date.now()));
  sync();
  const inFlight = (remote: boolean) =>
    Promise.all(
      [...loaders.values()]
        .filter(({ source }) => include(source) && !!source.remote === remote)
        .map(({ loading }) => loading),
    );
  // The device first, since a load that waits for it starts only then.
  await inFlight(false);
  await inFlight(true);
}

/** Loads, side by side, every source whose minimum interval allows it. */
export const refreshBoard = () => pull(() => true);

/** Picks up a permission that was just granted or withdrawn. */
export const rereadDevice = () => pull(({ remote }) => !remote);

/** Loads now, whatever the interval: for a Retry that the engine does not offer itself. */
export const reload = (source: Source) => loaders.get(source)?.retry();

/** Settles once the source has nothing more on its way, a follow-up included. */
export async function settled(source: Source) {
  while (loaders.get(source)?.loading) await loaders.get(source)?.loading;
}

export async function allSettled() {
  // In turn, since a load that waits for an earlier source starts only then.
  for (const source of activeSources()) await settled(source);
}
