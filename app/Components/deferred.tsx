import { type ComponentType, startTransition, useEffect, useReducer, useState } from 'react';

import { useOnline } from '@Services/Device/presence';
import { loadSharedCode } from '@Services/Device/sharedCode';

import { StateView } from './StateView';

const wantedOffline: (() => Promise<unknown>)[] = [];

/** Fetches the code of every deferred part, so that it is there when the network is not. */
export const fetchDeferredParts = () => Promise.allSettled(wantedOffline.map((load) => load()));

export interface DeferredOptions<Props> {
  /** False leaves the code unfetched until the part is shown. */
  prefetch?: boolean;
  /** Stands in for as long as the code is missing, in place of a blank and then an error. */
  Meanwhile?: ComponentType<Props>;
}

/**
 * A component whose code stays out of start-up. Unlike `lazy`, it draws at once when its code
 * has already arrived, and can try again after a failed fetch.
 */
export function deferred<Props extends object>(
  fetchCode: () => Promise<ComponentType<Props>>,
  { prefetch = true, Meanwhile }: DeferredOptions<Props> = {},
) {
  let Loaded: ComponentType<Props> | undefined;
  const load = async () => (Loaded ??= await loadSharedCode().then(fetchCode));
  if (prefetch) wantedOffline.push(load);

  return function Deferred(props: Props) {
    const online = useOnline();
    const [attempt, retry] = useReducer((count: number) => count + 1, 0);
    const [outcome, setOutcome] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      load().then(
        () => startTransition(() => setOutcome('loaded')),
        () => setOutcome('failed'),
      );
    }, [attempt, online]);

    if (Loaded) return <Loaded {...props} />;
    if (Meanwhile) return <Meanwhile {...props} />;
    if (outcome !== 'failed') return null;
    return (
      <StateView
        height={0}
        state={{ status: 'error', message: 'This needs a connection the first time.', retry }}
      />
    );
  };
}
