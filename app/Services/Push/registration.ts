import * as z from 'zod/mini';

import { callBackend, nullIfNotFound } from '@Services/Backend/client';
import { savedValue, validItems } from '@Services/Storage/savedValue';

export const deviceId = savedValue('pushDevice', (stored) => z.string().safeParse(stored).data);

/** Registrations that the backend has yet to remove: all that outlives Delete data. */
export const abandonedIds = savedValue<string[] | undefined>('pushRemovals', (stored) =>
  validItems(z.string(), stored),
);

export const devicePath = (id: string) => `/push/devices/${encodeURIComponent(id)}`;

export const abandon = (id: string) => abandonedIds.set([...(abandonedIds.get() ?? []), id]);

export async function removeAbandoned() {
  for (const id of abandonedIds.get() ?? []) {
    await callBackend({ method: 'DELETE', url: devicePath(id) }).catch(nullIfNotFound);
    const rest = abandonedIds.get()?.filter((other) => other !== id);
    abandonedIds.set(rest?.length ? rest : undefined);
  }
}
