import type { ModuleState, WithData } from '@Types/moduleState';

/** Null in the states that have no data. */
export const payloadOf = <Payload>(state: ModuleState<Payload>) =>
  'payload' in state ? state.payload : null;

/** With nothing to show: loading while a reply can still come, and otherwise why it cannot. */
export const withoutData = ({
  cause,
  retry,
}: Pick<WithData<unknown>, 'cause' | 'retry'>): ModuleState<never> =>
  // The spec's words follow any failure, so the real cause goes on a second line.
  cause
    ? { status: 'error', message: 'Offline — no data yet', cause, retry }
    : { status: 'loading' };

/** When the provider last answered, if every item is a last good value. */
export const allStaleSince = (items: { stale?: boolean; fetchedAt?: string }[]) =>
  items.every(({ stale }) => stale) ? items[0]?.fetchedAt : undefined;
