import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** The subject of per-address rate limits. An IPv6 subscriber controls a whole /64 prefix. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
