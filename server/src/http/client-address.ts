import type { IncomingMessage } from 'node:http';

/**
 * Returns the IP address that connected to the outermost trusted proxy. Each proxy appends its peer to
 * `X-Forwarded-For`, so entries further left are the client's own claims and are ignored.
 */
export function getClientAddress(incoming: IncomingMessage, trustedProxyCount: number): string {
  const forwarded = incoming.headersDistinct['x-forwarded-for']?.join().split(',') ?? [];
  const hops = [...forwarded, incoming.socket.remoteAddress ?? ''];
  return hops[Math.max(0, hops.length - 1 - trustedProxyCount)]?.trim() ?? '';
}
