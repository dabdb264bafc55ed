import type { ModuleState } from '@Types/moduleState';

import { BackendError } from './client';

interface Attempt {
  online: boolean;
  failed: boolean;
  error?: Error | null;
  retry?: () => void;
}

/** With nothing to show yet: loading while a reply can still come, and otherwise why it cannot. */
export function awaitingReply({ online, failed, error, retry }: Attempt): ModuleState<never> {
  if (online && !failed) return { status: 'loading' };
  const { kind, reason } = error instanceof BackendError ? error : new BackendError('unreachable');
  const message = kind === 'refused' ? 'Could not load this' : 'Offline — no data yet';
  return { status: 'error', message, cause: reason, retry };
}
