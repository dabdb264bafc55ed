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
    /** Milliseconds until the rest of an incomplete payload is worth asking for. */
    followUpIn?: (payload: Payload) => number | undefined;
  };
  /** Runs with the cache write, which a cancelled load never reaches. */
  onLoaded?: (payload: Payload) => void;
}

export interface Loaded<Payload> {
  inputs: string | null;
  payload: Payload;
  fetchedAt: number;
}
