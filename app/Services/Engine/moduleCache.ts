import * as z from 'zod/mini';

import { getDataSource, rememberDataSource } from '@Services/Backend/dataSource';
import { readEntry, writeEntry } from '@Services/Storage/disk';

import type { Loaded, ModuleSource } from './moduleSource';

const cacheSchema = z.object({
  inputs: z.string(),
  payload: z.unknown(),
  fetchedAt: z.iso.datetime(),
});

const keyOf = (slot: string) => `cache.${getDataSource()}.${slot}`;

export function readCache<Payload>({
  slot,
  inputs,
  remote,
}: ModuleSource<Payload>): Loaded<Payload> | undefined {
  if (!remote || inputs === null) return undefined;
  const saved = cacheSchema.safeParse(readEntry(keyOf(slot))).data;
  const payload = remote.schema.safeParse(saved?.payload);
  if (!saved || !payload.success) return undefined;
  if (saved.inputs !== inputs && !remote.standsIn?.(payload.data)) return undefined;
  return { inputs: saved.inputs, payload: payload.data, fetchedAt: Date.parse(saved.fetchedAt) };
}

export function writeCache(slot: string, loaded: Loaded<unknown>) {
  rememberDataSource();
  writeEntry(keyOf(slot), { ...loaded, fetchedAt: new Date(loaded.fetchedAt).toISOString() });
}
