import { healthSchema } from '@morning-board/contract';

import { getFromBackend } from '@Services/Backend/client';

import { useBackendQuery } from './useBackendQuery';

/** What the backend can do, once it has said so. */
export function useHealth() {
  const state = useBackendQuery(['health'], (signal) =>
    getFromBackend('/health', healthSchema, { signal }),
  );
  return 'payload' in state ? state.payload : undefined;
}
