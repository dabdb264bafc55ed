import { useQuery } from '@tanstack/react-query';

import { MINUTE } from '@Constants/durations';
import { backendAddress } from '@Services/Backend/address';
import { useInDemo } from '@Services/Backend/demo';
import { causeOf, NO_NETWORK } from '@Services/Backend/failure';
import { useOnline } from '@Services/Device/presence';
import { queryClient } from '@Services/Engine/queryClient';
import { retryWait } from '@Services/Engine/schedule';
import { useFromStore } from '@Services/Storage/store';
import type { ModuleState } from '@Types/moduleState';

interface LookUpOptions {
  /** Who the backend asks, as the subject of "… is not answering". */
  provider?: string;
  /** Loads again this often while it is shown. */
  interval?: number;
}

/** A look-up outside the board's cards, kept in memory only. `needsSetup` means no key yet. */
export function useBackendQuery<Reply>(
  key: string[] | null,
  load: (signal: AbortSignal) => Promise<Reply>,
  { provider, interval }: LookUpOptions = {},
): ModuleState<Reply> {
  const online = useOnline();
  const queryKey = ['lookUp', useFromStore(backendAddress), useInDemo(), key];
  const { data, failureReason, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => load(signal),
    enabled: online && key !== null,
    staleTime: MINUTE,
    refetchInterval: interval,
    retry: true,
    retryDelay: (earlierFailures, error) => retryWait(earlierFailures + 1, error),
  });

  if (key === null) return { status: 'needsSetup' };

  const cause = online
    ? (failureReason && causeOf(failureReason, provider)) || undefined
    : NO_NETWORK;
  // The pause before the next try has to be cut short first.
  const tryNow = () => void queryClient.cancelQueries({ queryKey }).then(() => refetch());
  const retry = online && failureReason ? tryNow : undefined;
  if (data === undefined)
    return cause ? { status: 'error', message: cause, retry } : { status: 'loading' };
  return {
    status: cause ? 'stale' : 'ready',
    payload: data,
    updatedAt: dataUpdatedAt,
    cause,
    retry,
  };
}
