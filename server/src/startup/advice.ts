import { Problem } from '../util/problem';

/** The settings behind one provider or feed. */
export interface Knobs {
  address: string;
  key?: string;
  rate?: string;
}

function afterStatus(status: number, { address, key, rate }: Knobs) {
  if (status === 429) return `It has had too many calls. Wait${rate ? `, or lower ${rate}` : ''}.`;
  if (status === 401 || status === 403) {
    return key
      ? `Check ${key}, and that its allowance is not used up.`
      : 'It refuses this server. Try another USER_AGENT or network.';
  }
  return status >= 500 ? 'The fault is at its end. Try again later.' : `Check ${address}.`;
}

function afterCode(code: string, { address }: Knobs) {
  if (/ENOTFOUND|EAI_AGAIN/.test(code)) {
    return `Its name was not found (${code}). Check ${address} and DNS, or set HTTPS_PROXY.`;
  }
  if (/CERT|SELF_SIGNED|UNABLE_TO_VERIFY/.test(code)) {
    return `Its certificate is not trusted (${code}). Check the clock, or set NODE_EXTRA_CA_CERTS.`;
  }
  return `The connection failed (${code}). Check ${address}, the firewall and HTTPS_PROXY.`;
}

/** What went wrong and what to change. Like a log line, it holds no key and no provider's words. */
export function explain(error: unknown, knobs: Knobs) {
  if (!(error instanceof Problem)) return `The reply was unreadable. Check ${knobs.address}.`;
  const { message, cause, status } = error;
  if (typeof cause === 'number') return `${message} ${afterStatus(cause, knobs)}`;
  if (typeof cause === 'string') return `${message} ${afterCode(cause, knobs)}`;
  return `${message} Check ${knobs.address}${status === 504 ? ', the firewall and HTTPS_PROXY' : ''}.`;
}
