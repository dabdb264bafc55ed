import { healthSchema } from '@morning-board/contract';

import { savedAddress } from '@Services/Backend/address';
import { sendTo } from '@Services/Backend/client';
import { usePresence } from '@Services/Device/presence';
import { forgetCaches } from '@Services/Engine/cache';

import { readTypedAddress } from './typedAddress';

async function faultAt(address: string, signal: AbortSignal) {
  if (!usePresence.getState().online) return 'You are offline. Connect and try again.';
  const reply = await sendTo(address, { url: '/health', signal }).catch(() => undefined);
  if (!reply) {
    return 'Nothing answered there. Check the address, and that this phone trusts its certificate.';
  }
  if (reply.status >= 500) return 'The server there is not working. Try again later.';
  if (!healthSchema.safeParse(reply.data).success) return 'That is not a Morning Board server.';
}

/** Moves the app to the server at that address if one answers. Otherwise says what is wrong. */
export async function connect(typed: string, signal: AbortSignal): Promise<string | undefined> {
  const { address, fault } = readTypedAddress(typed);
  if (address === undefined) return fault;
  const refusal = await faultAt(address, signal);
  if (refusal || signal.aborted || address === savedAddress.get()) return refusal;

  // First, so that the new server's cards find nothing of the old one's to show.
  forgetCaches();
  savedAddress.set(address);
}
