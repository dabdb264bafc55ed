import * as z from 'zod/mini';

import { callBackend } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import { deviceValue } from '@Services/Storage/store';
import { lenientList } from '@Utils/schemas';

export const deviceId = deviceValue({
  key: 'pushDevice',
  version: 1,
  schema: z.optional(z.string()),
});

/** Registrations that the backend has yet to remove. */
const abandonedIds = deviceValue({
  key: 'pushRemovals',
  version: 1,
  schema: z.optional(lenientList(z.string())),
  outlivesDeleteData: true,
});

export const devicePath = (id: string) => `/push/devices/${encodeURIComponent(id)}`;

export const abandon = (id: string) => abandonedIds.set([...(abandonedIds.get() ?? []), id]);

export async function removeAbandoned() {
  for (const id of abandonedIds.get() ?? []) {
    await callBackend({ method: 'DELETE', url: devicePath(id) }).catch(nullIfNotFound);
    const rest = abandonedIds.get()?.filter((other) => other !== id);
    abandonedIds.set(rest?.length ? rest : undefined);
  }
}
