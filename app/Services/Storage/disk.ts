import { createMMKV, type MMKV } from 'react-native-mmkv';
import * as z from 'zod/mini';

const STORE_ID = 'morning-board';
/** More than a memory page on any phone. */
const FILLER_LENGTH = 65_536;

const entrySchema = z.object({ version: z.number(), data: z.optional(z.unknown()) });
export type Entry = z.infer<typeof entrySchema>;

let opened: MMKV | undefined;
const file = () => (opened ??= createMMKV({ id: STORE_ID }));

/** Undefined when the entry is missing or damaged. */
export function readEntry(key: string): Entry | undefined {
  try {
    const text = file().getString(key);
    return text ? entrySchema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

/** False when the device refused the write, as it does when it is full. */
export function writeEntry(key: string, entry: Entry | undefined): boolean {
  try {
    if (entry) file().set(key, JSON.stringify(entry));
    else file().remove(key);
    return true;
  } catch {
    return false;
  }
}

export const entryKeys = () => file().getAllKeys();

/**
 * Clearing cuts the file back to its first page, which stays readable until it is overwritten.
 * `deleteMMKV` would crash the app on its next return to the foreground:
 * https://github.com/margelo/react-native-mmkv/issues/1082
 */
export function eraseDisk() {
  file().clearAll();
  writeEntry('filler', { version: 0, data: ' '.repeat(FILLER_LENGTH) });
  file().clearAll();
}
