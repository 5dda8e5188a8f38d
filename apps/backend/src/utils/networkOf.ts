import ipaddr from 'ipaddr.js';

const GROUPS_IN_PREFIX = 4;

/** What names a client. On IPv6 it is the /64, within which a device takes any address it likes. */
export function networkOf(ip = '') {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.toNormalizedString().split(':', GROUPS_IN_PREFIX).join(':');
}
