import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import * as z from 'zod/mini';

const STORE_ID = 'morning-board';
const FORMAT_VERSION = 1;

const entrySchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

let store = createMMKV({ id: STORE_ID });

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

/** Deletes the file itself, because cleared values stay readable in it. */
export function eraseDisk() {
  deleteMMKV(STORE_ID);
  store = createMMKV({ id: STORE_ID });
}
