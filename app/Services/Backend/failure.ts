import { BackendError } from './client';

/** What to tell the user when a call left nothing to show. */
export function explainFailure(error: Error | null): { message: string; cause?: string } {
  const { kind, reason } = error instanceof BackendError ? error : new BackendError('unreachable');
  return {
    message: kind === 'refused' ? 'Could not load this' : 'Offline — no data yet',
    cause: reason,
  };
}
