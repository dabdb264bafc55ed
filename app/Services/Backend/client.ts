import { PARTIAL_HEADER, problemSchema, DEMO_HEADER } from '@morning-board/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { CALL_TIMEOUT } from '@Constants/durations';

import { backendAddress } from './address';
import { getDataSource, useDataSource } from './dataSource';

const SAFE_ADDRESS = /^(https:\/\/.|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$))/i;

const DEFAULTS = {
  timeout: CALL_TIMEOUT,
  validateStatus: null,
  // The backend sets no cookies, and looking for one would hold each call back until after a paint.
  withXSRFToken: false,
};

/** `refused` comes with the backend's reason; the rest mean that nothing usable came back. */
export class BackendError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'notFound' | 'refused',
    readonly reason?: string,
  ) {
    super(reason ?? kind);
  }
}

const isJson = ({ headers }: AxiosResponse) => String(headers['content-type']).includes('json');

function failureOf(response: AxiosResponse): BackendError {
  const reason = problemSchema.safeParse(response.data).data?.message;
  // A portal's or proxy's error page says nothing about the place or symbol asked for.
  if (response.data && !isJson(response)) return new BackendError('unreachable');
  if (response.status === 404) return new BackendError('notFound', reason);
  if (response.status === 400) return new BackendError('refused', reason);
  return new BackendError('unreachable', response.status === 503 ? reason : undefined);
}

export async function callBackend(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const baseURL = backendAddress()?.trim();
  if (!baseURL || !SAFE_ADDRESS.test(baseURL)) {
    throw new BackendError('refused', 'The server address (EXPO_PUBLIC_API_URL) must be https.');
  }

  const askedOf = getDataSource();
  const response = await axios
    .request({ ...request, baseURL, ...DEFAULTS })
    .catch(() => Promise.reject(new BackendError('unreachable')));

  if (response.headers[DEMO_HEADER]) useDataSource.setState('sample', true);
  else if (isJson(response) && response.status === 200) useDataSource.setState('live', true);
  // A read is filed under the source it was asked of; the switch makes its caller ask again.
  if (!request.method && askedOf !== getDataSource()) throw new BackendError('unreachable');

  if (response.status >= 300 || (response.data && !isJson(response))) throw failureOf(response);
  return response;
}

/** Whether the backend left out something slow, which it goes on loading. */
export const isPartial = ({ headers }: AxiosResponse) => headers[PARTIAL_HEADER] !== undefined;

export function readReply<Reply>(schema: z.ZodMiniType<Reply>, { data }: AxiosResponse): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw new BackendError('unreachable');
  return reply.data;
}

export const getFromBackend = async <Reply>(
  url: string,
  schema: z.ZodMiniType<Reply>,
  request: Pick<AxiosRequestConfig, 'params' | 'signal'>,
) => readReply(schema, await callBackend({ url, ...request }));

/** For routes where 404 is an answer, such as "no route". */
export function nullIfNotFound(error: unknown): null {
  if (error instanceof BackendError && error.kind === 'notFound') return null;
  throw error;
}
