import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { notify } from '@Services/notices';

import { readEntry, writeEntry } from './disk';

const reloaders: (() => void)[] = [];

/**
 * A value that is read from disk before the first frame and written through on every change.
 * `repair` turns whatever was stored, or nothing, into a valid value.
 */
export function savedValue<Value>(key: string, repair: (stored: unknown) => Value) {
  const read = () => repair(readEntry(key));
  const store = createStore(read);
  reloaders.push(() => store.setState(read(), true));

  return {
    get: store.getState,
    use: () => useStore(store),
    useSelected: <Part>(select: (value: Value) => Part) => useStore(store, select),
    set(value: Value) {
      store.setState(value, true);
      if (!writeEntry(key, value)) notify('Could not save that. Free some storage and try again.');
    },
  };
}

export const reloadSavedValues = () => reloaders.forEach((reload) => reload());

/** The valid items of a stored list: a damaged one costs only itself. */
export const validItems = <Item>(schema: z.ZodMiniType<Item>, stored: unknown): Item[] =>
  Array.isArray(stored)
    ? stored.map((item) => schema.safeParse(item).data).filter((item) => item !== undefined)
    : [];

export const storedPosition = z.catch(z.optional(z.number()), undefined);
