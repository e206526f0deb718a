import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** One subscriber holds a whole /64 prefix, so its addresses count as one client. */
function getIpv6Prefix(address: string): string {
  const [leadingGroups, trailingGroups = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill('0');
  return [...leadingGroups, ...zeroGroups, ...trailingGroups]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/**
 * Returns the client's address from an X-Forwarded-For header. Google's front end appends the address
 * of its peer to whatever the client sent, so only the last entry can be trusted.
 */
export function parseClientAddress(forwardedFor: string | undefined): string | undefined {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  if (!address) return undefined;
  const isMappedIpv4 = address.includes('.');
  return isIPv6(address) && !isMappedIpv4 ? getIpv6Prefix(address) : address;
}
