import { AsyncLocalStorage } from 'node:async_hooks';

/** A request that a provider call is made for. */
export interface Caller {
  /** Its network: a household is one client. */
  client: string;
  /** On the monotonic clock. */
  arrivedAt: number;
  /** It hung up before its reply. */
  hasLeft: boolean;
}

/** Who waits for a piece of work. Shared work gains waiters while it is under way. */
export type Waiters = (Caller | Waiters)[];

const storage = new AsyncLocalStorage<Waiters>();

/** Provider calls that `work` leads to are made for `waiters`, without adapters having to know. */
export const onBehalfOf = <Result>(waiters: Waiters, work: () => Result) =>
  storage.run(waiters, work);

/** Outside any request, the server itself is the caller. */
export const currentWaiters = (): Waiters =>
  storage.getStore() ?? [{ client: 'server', arrivedAt: performance.now(), hasLeft: false }];

export const stillWaiting = (waiters: Waiters): Caller[] =>
  waiters.flatMap((waiter) =>
    Array.isArray(waiter) ? stillWaiting(waiter) : waiter.hasLeft ? [] : waiter,
  );
