import { type ComponentType, useEffect, useReducer, useState } from 'react';

import { useOnline } from '@Services/Device/presence';

import { StateView } from './StateView';

const wantedOffline: (() => Promise<unknown>)[] = [];

/** Fetches the code of every deferred part, so that it is there when the network is not. */
export const fetchDeferredParts = () => Promise.allSettled(wantedOffline.map((load) => load()));

export interface DeferredOptions {
  /** False leaves the code unfetched until the part is shown. */
  prefetch?: boolean;
  /** Draws nothing, instead of an error, when the fetch fails. */
  silent?: boolean;
}

/**
 * A component whose code stays out of start-up. Unlike `lazy`, it draws at once when its code
 * has already arrived, and can try again after a failed fetch.
 */
export function deferred<Props extends object>(
  fetchCode: () => Promise<ComponentType<Props>>,
  { prefetch = true, silent = false }: DeferredOptions = {},
) {
  let Loaded: ComponentType<Props> | undefined;
  const load = async () => (Loaded ??= await fetchCode());
  if (prefetch) wantedOffline.push(load);

  return function Deferred(props: Props) {
    const online = useOnline();
    const [attempt, retry] = useReducer((count: number) => count + 1, 0);
    const [outcome, setOutcome] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      load().then(
        () => setOutcome('loaded'),
        () => setOutcome('failed'),
      );
    }, [attempt, online]);

    if (Loaded) return <Loaded {...props} />;
    if (silent || outcome !== 'failed') return null;
    return (
      <StateView
        height={0}
        state={{ status: 'error', message: 'This needs a connection the first time.', retry }}
      />
    );
  };
}
