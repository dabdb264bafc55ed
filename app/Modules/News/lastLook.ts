import { useEffect } from 'react';
import * as z from 'zod/mini';

import { MINUTE, SECOND } from '@Constants/durations';
import { useBoardInFront } from '@Services/Device/presence';
import { storedValue } from '@Services/Storage/storedValue';

/** After a shorter break it is still the same look. */
const BREAK = 10 * MINUTE;
const SHORTEST_LOOK = SECOND;

const look = storedValue({
  key: 'newsLook',
  version: 1,
  schema: z.optional(
    z.object({
      /** When the card was last in front, and when the headlines on it had been loaded. */
      at: z.number(),
      loadedAt: z.number(),
      /** `loadedAt` of the look before. */
      before: z.optional(z.number()),
    }),
  ),
  replaceable: true,
});

const lastLookAt = (latest: ReturnType<typeof look.get>, now: number) =>
  latest && Math.abs(now - latest.at) > BREAK ? latest.loadedAt : latest?.before;

/** What was published later is new. Undefined on the first look. */
export const useLastLook = (now: number) => lastLookAt(look.use(), now);

export function useRecordLook(loadedAt: number | undefined, now: number) {
  const inFront = useBoardInFront();
  const at = now - (now % MINUTE);
  useEffect(() => {
    if (!inFront || !loadedAt) return;
    const record = () => look.set({ at, loadedAt, before: lastLookAt(look.get(), at) });
    const timer = setTimeout(record, SHORTEST_LOOK);
    return () => clearTimeout(timer);
  }, [inFront, loadedAt, at]);
}
