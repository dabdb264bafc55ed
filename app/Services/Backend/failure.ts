import { problemSchema } from '@morning-board/contract';
import type { AxiosResponse } from 'axios';

import { SECOND } from '@Constants/durations';

type FailureKind =
  | 'serverSilent'
  | 'serverBusy'
  | 'providerFailing'
  | 'providerBusy'
  | 'notFound'
  /** Asking again will not help. Comes with the backend's reason. */
  | 'refused';

export class BackendError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly reason?: string,
    /** How long the backend asked to be left alone, in milliseconds. */
    readonly retryAfter = 0,
  ) {
    super(reason ?? kind);
  }
}

export const isJson = ({ headers }: AxiosResponse) =>
  String(headers['content-type']).includes('json');

/** The header holds seconds, or a date. */
function retryAfterOf({ headers }: AxiosResponse) {
  const { 'retry-after': after, date } = headers;
  const wait = Number(after) * SECOND || Date.parse(after) - (Date.parse(date) || Date.now());
  return wait > 0 ? wait : 0;
}

export function failureOf(response: AxiosResponse): BackendError {
  const { status, data } = response;
  const retryAfter = retryAfterOf(response);
  const failure = (kind: FailureKind) =>
    new BackendError(kind, problemSchema.safeParse(data).data?.message, retryAfter);

  if (status === 429) return failure('serverBusy');
  // A portal's or proxy's error page says nothing about the provider, the place or the symbol.
  if (data && !isJson(response)) return failure('serverSilent');
  if (status === 404) return failure('notFound');
  if (status === 502 || status === 504) return failure('providerFailing');
  if (status === 503 && retryAfter) return failure('providerBusy');
  return failure([400, 403, 503].includes(status) && data ? 'refused' : 'serverSilent');
}

export const NO_NETWORK = 'No network';

/** Why a call failed, in the user's words. `provider` names who the backend asked: "Traffic". */
export function causeOf(error: unknown, provider = 'The provider'): string {
  const { kind, reason } = error instanceof BackendError ? error : new BackendError('serverSilent');
  if (kind === 'providerFailing') return `${provider} is not answering`;
  if (kind === 'providerBusy') return `${provider} is busy`;
  if (kind === 'serverBusy') return 'The server is busy';
  return (kind === 'refused' && reason) || 'The server is not answering';
}

/** For routes where 404 is an answer, such as "no route". */
export function nullIfNotFound(error: unknown): null {
  if (error instanceof BackendError && error.kind === 'notFound') return null;
  throw error;
}
