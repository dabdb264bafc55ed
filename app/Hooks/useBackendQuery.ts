import { useQuery } from '@tanstack/react-query';

import { MINUTE } from '@Constants/durations';
import { useDataSource } from '@Services/Backend/dataSource';
import { awaitingReply } from '@Services/Backend/failure';
import { useOnline } from '@Services/Device/presence';
import type { ModuleState } from '@Types/moduleState';

/** A look-up outside the board's cards, kept in memory only. `needsSetup` means no key yet. */
export function useBackendQuery<Reply>(
  key: string[] | null,
  load: (signal: AbortSignal) => Promise<Reply>,
): ModuleState<Reply> {
  const online = useOnline();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['lookUp', useDataSource(), key],
    queryFn: ({ signal }) => load(signal),
    enabled: online && key !== null,
    staleTime: MINUTE,
  });

  if (key === null) return { status: 'needsSetup' };

  const retry = error && online ? () => void refetch() : undefined;
  if (data !== undefined) {
    const status = online && !error ? 'ready' : 'stale';
    return { status, payload: data, updatedAt: dataUpdatedAt, retry };
  }
  return awaitingReply({ online, failed: error !== null, error, retry });
}
