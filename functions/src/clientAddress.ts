import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the /64 network of `address`: one subscriber can use every address in it. */
function getIpv6Prefix(address: string): string {
  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedGroupCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const omittedGroups = Array.from({ length: omittedGroupCount }, () => '0');
  const groups = [...leadingGroups, ...omittedGroups, ...trailingGroups];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the address that Cloud Run's front end appended to X-Forwarded-For. The entries before
 * it, and therefore `request.ip`, are whatever the client sent.
 */
export function getCloudRunClientAddress({ headers }: Pick<IncomingMessage, 'headers'>): string {
  const address = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  if (!address) throw new Error('Request has no X-Forwarded-For header');
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
