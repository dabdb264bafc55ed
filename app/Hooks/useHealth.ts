import { healthSchema } from '@morning-board/contract';

import { getFromBackend } from '@Services/Backend/client';
import { payloadOf } from '@Utils/payloads';

import { useBackendQuery } from './useBackendQuery';

/** What the backend can do, once it has said so. */
export function useHealth() {
  const state = useBackendQuery(['health'], (signal) =>
    getFromBackend('/health', healthSchema, { signal }),
  );
  return payloadOf(state);
}
