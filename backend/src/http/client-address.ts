import { isIPv4 } from 'node:net';

import ipaddr from 'ipaddr.js';

const NETWORK_GROUP_COUNT = 4;

/** The address that limits count by. One IPv6 subscriber has a whole /64, so that is one address. */
export function normalizeClientAddress(ip: string | undefined = ''): string {
  if (isIPv4(ip)) {
    return ip;
  }
  if (!ipaddr.IPv6.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) {
    return address.toIPv4Address().toString();
  }
  const groups = address.parts.slice(0, NETWORK_GROUP_COUNT).map(group => group.toString(16));
  return `${groups.join(':')}::/64`;
}
