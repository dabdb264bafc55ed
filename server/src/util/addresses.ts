import ipaddr from 'ipaddr.js';

export function isLoopback(host: string) {
  const bare = host.replace(/^\[(.*)\]$/, '$1').toLowerCase();
  return (
    bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}

/** Plain HTTP is private only while it stays on this machine. */
export const isPrivateInTransit = ({ protocol, hostname }: URL) =>
  protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));

/** One household holds a whole IPv6 /64, so that counts as one client. */
export function clientNetwork(address: string) {
  if (!address.includes(':')) return address;
  // Some proxies append the client's port, which changes with each connection.
  const bare = address.replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return bare;
  const parsed = ipaddr.process(bare);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
