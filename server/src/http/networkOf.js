import ipaddr from 'ipaddr.js';

/** The network address that limits count by. One IPv6 customer owns a whole /64, so that is one address. */
export function networkOf({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}
