import { useSyncExternalStore } from 'react';
import type * as z from 'zod/mini';

import { notify } from '@Services/notices';

import { type Entry, entryKeys, eraseDisk, readEntry, writeEntry } from './disk';

export interface Declaration<Value> {
  key: string;
  /** Raise it when the shape changes. An entry of a later version counts as missing. */
  version: number;
  schema: z.ZodMiniType<Value>;
  /** What the schema is given in place of a missing or damaged entry. */
  initial?: unknown;
  /** Turns the data of an earlier version into input for the schema. */
  migrate?: (data: unknown, version: number) => unknown;
  /** It can be loaded again, so a failed write is no news to the user. */
  replaceable?: boolean;
}

/** Where a value lies just now. */
export interface Location {
  key: string;
  /** Read while `key` has no entry. */
  former?: { key: string; shared: boolean };
}

export interface StoredValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  use: () => Value;
  /** `select` must return a primitive, or a part of the value itself. */
  useSelected: <Part>(select: (value: Value) => Part) => Part;
}

const inMemory = new Map<string, unknown>();
const listeners = new Set<() => void>();
const keptOnErase = new Set<string>();

const announceChange = () => listeners.forEach((listener) => listener());

export function onStoreChange(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Renders again when what `read` makes of stored values changes. */
export const useFromStore = <Result>(read: () => Result) =>
  useSyncExternalStore(onStoreChange, read);

/** Every value is read from the disk again when it is next needed. */
export function rereadStore() {
  inMemory.clear();
  announceChange();
}

export function eraseStore() {
  const kept = [...keptOnErase].map((key) => [key, readEntry(key)] as const);
  eraseDisk();
  for (const [key, entry] of kept) if (entry) writeEntry(key, entry);
  rereadStore();
}

export function removeEntries(pattern: RegExp) {
  for (const key of entryKeys()) if (pattern.test(key)) writeEntry(key, undefined);
  rereadStore();
}

function findEntry({ key, former }: Location): Entry | undefined {
  const entry = readEntry(key);
  if (entry || !former) return entry;
  const earlier = readEntry(former.key);
  return earlier?.version === 1 ? earlier : undefined;
}

function parse<Value>({ version, schema, initial, migrate }: Declaration<Value>, entry?: Entry) {
  if (entry && entry.version <= version) {
    const migrates = migrate && entry.version < version;
    const parsed = schema.safeParse(migrates ? migrate(entry.data, entry.version) : entry.data);
    if (parsed.success) return parsed.data;
  }
  return schema.parse(initial);
}

/** A value that is read when it is first needed, and written through on every change. */
export function valueAt<Value>(
  locate: () => Location,
  declaration: Declaration<Value>,
): StoredValue<Value> {
  function get() {
    const location = locate();
    if (!inMemory.has(location.key)) {
      inMemory.set(location.key, parse(declaration, findEntry(location)));
    }
    return inMemory.get(location.key) as Value;
  }

  function set(data: Value) {
    const { key, former } = locate();
    inMemory.set(key, data);
    // Without an entry of its own, the former one would come back.
    const entry =
      data === undefined && !former ? undefined : { version: declaration.version, data };
    const written = writeEntry(key, entry);
    if (written && former && !former.shared) writeEntry(former.key, undefined);
    announceChange();
    if (!written && !declaration.replaceable) {
      notify('Could not save that. Free some storage and try again.');
    }
  }

  return {
    get,
    set,
    use: () => useFromStore(get),
    useSelected: (select) => useFromStore(() => select(get())),
  };
}

/** A value about the device or its backend, which the demo and the live board share. */
export function deviceValue<Value>(
  declaration: Declaration<Value> & { outlivesDeleteData?: boolean },
): StoredValue<Value> {
  if (declaration.outlivesDeleteData) keptOnErase.add(declaration.key);
  return valueAt(() => ({ key: declaration.key }), declaration);
}
