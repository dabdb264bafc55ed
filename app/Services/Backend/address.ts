import Constants from 'expo-constants';
import * as z from 'zod/mini';

import { deviceValue } from '@Services/Storage/store';

import { ifPrivateInTransit } from './transit';

/** It outlives Delete data, which has yet to remove the reminder's record from that server. */
export const savedAddress = deviceValue({
  key: 'serverAddress',
  version: 1,
  schema: z.optional(z.string()),
  outlivesDeleteData: true,
});

const compiledAddress = () => process.env.EXPO_PUBLIC_API_URL?.trim();

/** Whether the user names the server, as in a release build with no address compiled in. */
export const userChoosesServer = () => !__DEV__ && !compiledAddress();

/** The development server passes this path to the backend: see `devBackend.js`. */
function developmentAddress() {
  const host = Constants.expoConfig?.hostUri;
  return host ? `http://${host}/backend` : 'http://localhost:8080';
}

/** Undefined unless calls to it are safe. Only a debug build may use the network in the clear. */
export function backendAddress(): string | undefined {
  const address = userChoosesServer() ? savedAddress.get() : compiledAddress();
  if (address) return ifPrivateInTransit(address);
  return __DEV__ ? developmentAddress() : undefined;
}
