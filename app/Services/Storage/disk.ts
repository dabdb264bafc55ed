import { createMMKV } from 'react-native-mmkv';
import * as z from 'zod/mini';

const STORE_ID = 'morning-board';
const FORMAT_VERSION = 1;
/** More than a memory page on any phone. */
const FILLER_LENGTH = 65_536;

const entrySchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

const store = createMMKV({ id: STORE_ID });

/** Undefined when the entry is missing or damaged. */
export function readEntry(key: string): unknown {
  try {
    const text = store.getString(key);
    return text && entrySchema.parse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** False when the device refused the write, as it does when it is full. */
export function writeEntry(key: string, data: unknown): boolean {
  try {
    if (data === undefined) store.remove(key);
    else store.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
    return true;
  } catch {
    return false;
  }
}

/**
 * Clearing cuts the file back to its first page, which stays readable until it is overwritten.
 * `deleteMMKV` would crash the app on its next return to the foreground:
 * https://github.com/margelo/react-native-mmkv/issues/1082
 */
export function eraseDisk() {
  store.clearAll();
  writeEntry('filler', ' '.repeat(FILLER_LENGTH));
  store.clearAll();
}
