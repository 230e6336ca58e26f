import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The address that limits count. IPv6 counts by /64, since one device can use any address in its own. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  // Some proxies forward the client's port too.
  const host = /^\[(.+)\]:\d+$|^([\d.]+):\d+$/.exec(ip);
  const bare = host?.[1] ?? host?.[2] ?? ip;
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
