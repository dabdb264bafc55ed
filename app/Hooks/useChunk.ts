import { useEffect, useReducer, useState } from 'react';

import { type Chunks, loadChunk, useChunks } from '@Services/chunks';
import { useOnline } from '@Services/Device/presence';

/** A chunk's code, fetched if it is `wanted`. `retry` is there once a fetch has failed. */
export function useChunk<Name extends keyof Chunks>(name: Name, wanted = true) {
  const code = useChunks((chunks) => chunks[name]);
  const fetches = wanted && !code;
  const online = useOnline();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (fetches) loadChunk(name).catch(() => setFailed(true));
  }, [name, fetches, attempt, online]);
  return { code, retry: failed ? retry : undefined };
}
