export interface Target {
  address: string;
  /** Null for the protocol's own port. */
  port: number | null;
}

export const TARGET_HINT = 'must be an IPv4 address such as 10.0.0.20, or 10.0.0.20:6454 with a port';

/** Reads `ADDRESS` or `ADDRESS:PORT`. Octets are decimal even when padded, as nodes print them: 002.000.000.010. */
export function parseTarget(text: string): Target | null {
  const match = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})\.(\d{1,3})(?::(\d{1,5}))?$/.exec(text.trim());
  if (!match) return null;
  const octets = match.slice(1, 5).map(Number);
  const port = match[5] === undefined ? null : Number(match[5]);
  if (octets[0] === 0 || octets.some((octet) => octet > 255)) return null;
  if (port !== null && (port < 1 || port > 65535)) return null;
  return { address: octets.join('.'), port };
}
