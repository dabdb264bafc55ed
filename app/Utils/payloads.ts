import type { ModuleState } from '@Types/moduleState';

/** Null in the states that have no data. */
export const payloadOf = <Payload>(state: ModuleState<Payload>) =>
  'payload' in state ? state.payload : null;

/** When the provider last answered, if every item is a last good value. */
export const allStaleSince = (items: { stale?: boolean; fetchedAt?: string }[]) =>
  items.every(({ stale }) => stale) ? items[0]?.fetchedAt : undefined;
