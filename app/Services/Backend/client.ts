import { DEMO_HEADER, PARTIAL_HEADER } from '@morning-board/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';

import { CALL_TIMEOUT } from '@Constants/durations';

import { backendAddress } from './address';
import { inDemo, noteBackendKind } from './demo';
import { BackendError, failureOf, isJson } from './failure';

const DEFAULTS = {
  timeout: CALL_TIMEOUT,
  validateStatus: null,
  // The backend sets no cookies, and looking for one would hold each call back until after a paint.
  withXSRFToken: false,
};

export const sendTo = (baseURL: string, request: AxiosRequestConfig) =>
  axios.request<unknown>({ ...request, baseURL, ...DEFAULTS });

export async function callBackend(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const baseURL = backendAddress();
  if (!baseURL) throw new BackendError('refused', 'The server address must be https.');

  const askedOfDemo = inDemo();
  // A live server may have taken the demo's address, and must not be sent the demo's places.
  if (askedOfDemo && request.url !== '/health') await callBackend({ url: '/health' });

  const response = await sendTo(baseURL, request).catch(() => undefined);
  // The user may have chosen another server meanwhile.
  if (!response || baseURL !== backendAddress()) throw new BackendError('serverSilent');

  if (response.headers[DEMO_HEADER]) noteBackendKind(true);
  else if (isJson(response) && response.status === 200) noteBackendKind(false);
  // What one board asked for is no answer for the other, which asks for itself.
  if (!request.method && askedOfDemo !== inDemo()) throw new BackendError('serverSilent');

  if (response.status >= 300 || (response.data && !isJson(response))) throw failureOf(response);
  return response;
}

/** Whether the backend left out something slow, which it goes on loading. */
export const isPartial = ({ headers }: AxiosResponse) => headers[PARTIAL_HEADER] !== undefined;

export function readReply<Reply>(schema: z.ZodMiniType<Reply>, { data }: AxiosResponse): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw new BackendError('serverSilent');
  return reply.data;
}

export const getFromBackend = async <Reply>(
  url: string,
  schema: z.ZodMiniType<Reply>,
  request: Pick<AxiosRequestConfig, 'params' | 'signal'>,
) => readReply(schema, await callBackend({ url, ...request }));
