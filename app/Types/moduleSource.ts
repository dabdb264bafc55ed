import type { Credit } from '@morning-board/contract';

/** Where some of a module's data comes from. The engine does the rest. */
export interface ModuleSource<Payload> {
  name: string;
  /** What there is to load, going by stored values and the time. Null while setup is missing. */
  request(now: number): SourceRequest<Payload> | null;
  /** The time between loads while the board is in front. Older data is stale. */
  interval(payload: Payload, context: { now: number; untouchedFor: number }): number;
  /** Absent for data from the device, which is also read each time the user comes back. */
  remote?: {
    /** Who the backend asks, as the subject of "… is not answering". */
    provider: string;
    /** Not even a pull loads sooner. */
    minInterval: number;
    /** When the provider last answered, if the backend could only send a last good value. */
    staleSince?(payload: Payload): string | undefined;
    /** For the board's footer. */
    creditOf?(payload: Payload): Credit | undefined;
  };
}

export interface SourceRequest<Payload> {
  /** All that the data depends on, as text. A change loads at once. */
  inputs: string;
  /** Absent for data that is never stored. */
  cache?: Cache<Payload>;
  load(context: LoadContext<Payload>): Promise<Answer<Payload>>;
  /** What may show meanwhile of a payload that was saved for other inputs. */
  standIn?(saved: Payload): Payload | undefined;
  /** The source that must confirm these inputs before they are sent. */
  dependsOn?(previous: Loaded<Payload> | undefined): ModuleSource<unknown> | undefined;
}

export interface LoadContext<Payload> {
  signal: AbortSignal;
  previous: Loaded<Payload> | undefined;
  /** This load follows a partial answer. */
  followUp: boolean;
}

export interface Answer<Payload> {
  payload: Payload;
  /** Something slow was left out, so the engine asks once more. */
  partial?: boolean;
  /** Runs with the cache write, which a cancelled load never reaches. */
  onKept?(): void;
}

export interface Loaded<Payload> {
  inputs: string;
  payload: Payload;
  fetchedAt: number;
  /** The follow-up to a partial answer is still to come. */
  awaitsRest?: boolean;
}

export interface Cache<Payload> {
  get(): Loaded<Payload> | undefined;
  set(loaded: Loaded<Payload>): void;
}
