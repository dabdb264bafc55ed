import type * as z from 'zod/mini';

/** Where a module's data comes from. The engine does the rest. */
export interface ModuleSource<Payload> {
  /** Names the cache entry. */
  slot: string;
  /** What the data depends on, as text: a change loads at once. Null while setup is missing. */
  inputs: string | null;
  load: (signal: AbortSignal, previous: Loaded<Payload> | undefined) => Promise<Payload>;
  /** Absent for data from the device, which is read on every load and never stored. */
  remote?: {
    schema: z.ZodMiniType<Payload>;
    minInterval: number;
    /** Loads at that interval by itself while the board is in front. */
    polls?: boolean;
    /** Whether a payload loaded for other inputs may show until the new one arrives. */
    standsIn?: (payload: Payload) => boolean;
    /** When the provider last answered, if the backend could only send a last good value. */
    staleSince?: (payload: Payload) => string | undefined;
    /** Whether the payload is incomplete, and the rest is worth asking for in a few seconds. */
    awaitsRest?: (payload: Payload) => boolean;
  };
  /** Runs with the cache write, which a cancelled load never reaches. */
  onLoaded?: (payload: Payload) => void;
}

export interface Loaded<Payload> {
  inputs: string | null;
  payload: Payload;
  fetchedAt: number;
}
