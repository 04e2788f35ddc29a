import { RANGES } from './limits';
import type { OutputConfig, Protocol, WrittenTarget } from './types';

const LAST_PORT_ADDRESS = 32767;

/** Each protocol's word for every receiver on the interface. A target can have it as its address. */
export const EVERYONE = { sacn: 'multicast', artnet: 'broadcast' } as const;

export const ADDRESS_HINT =
  'must be an IPv4 address such as 10.0.0.20, or 10.0.0.20:6454 with a port, or multicast or broadcast';

export interface Target {
  /** `ADDRESS`, `ADDRESS:PORT` or one of EVERYONE. */
  address: string;
  name: string;
  /** Null for the project's. */
  protocol: Protocol | null;
  /** Null for all. */
  universes: number[] | null;
}

export interface Endpoint {
  address: string;
  /** Null for the protocol's own port. */
  port: number | null;
}

type Numbering = Pick<OutputConfig, 'protocol' | 'artnetFirstUniverse'>;
type Routing = Numbering & Pick<OutputConfig, 'targets'>;

/** Reads `ADDRESS` or `ADDRESS:PORT`. Octets are decimal even when padded, as nodes print them: 002.000.000.010. */
export function parseEndpoint(text: string): Endpoint | null {
  const match = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})\.(\d{1,3})(?::(\d{1,5}))?$/.exec(text.trim());
  if (!match) return null;
  const octets = match.slice(1, 5).map(Number);
  const port = match[5] === undefined ? null : Number(match[5]);
  if (octets[0] === 0 || octets.some((octet) => octet > 255)) return null;
  if (port !== null && (port < 1 || port > 65535)) return null;
  return { address: octets.join('.'), port };
}

/** The protocol that `multicast` or `broadcast` stands for. Any other address gives null. */
export function impliedProtocol(address: string): Protocol | null {
  const word = address.trim().toLowerCase();
  if (word === EVERYONE.sacn) return 'sacn';
  return word === EVERYONE.artnet ? 'artnet' : null;
}

/** A target's address in its usual spelling, or null if it is none. */
export function tidyAddress(text: string): string | null {
  const implied = impliedProtocol(text);
  if (implied) return EVERYONE[implied];
  const endpoint = parseEndpoint(text);
  return endpoint && (endpoint.port === null ? endpoint.address : `${endpoint.address}:${endpoint.port}`);
}

export const readTarget = (written: WrittenTarget): Target =>
  typeof written === 'string' ? { address: written, name: '', protocol: null, universes: null } : written;

/** A target that is only an address is stored as that address. */
export const writeTarget = (target: Target): string | Target =>
  target.name || target.protocol || target.universes ? target : target.address;

export const titleOf = ({ name, address }: Pick<Target, 'name' | 'address'>): string =>
  name ? `${name} (${address})` : address;

/** The project's protocol. While that is Off, universes are counted as for sACN. */
export const usualProtocol = ({ protocol }: Pick<OutputConfig, 'protocol'>): Protocol =>
  protocol === 'off' ? 'sacn' : protocol;

export const protocolOf = (
  target: Pick<Target, 'address' | 'protocol'>,
  output: Pick<OutputConfig, 'protocol'>,
): Protocol => impliedProtocol(target.address) ?? target.protocol ?? usualProtocol(output);

/** Where levels go. With no targets, that is to everyone. */
export const targetsInForce = (output: Routing): Target[] =>
  (output.targets.length > 0 ? output.targets : [EVERYONE[usualProtocol(output)]]).map(readTarget);

/** A universe's number in the packet, or null where the protocol cannot address it. */
export function wireUniverse(universe: number, { protocol, artnetFirstUniverse }: Numbering): number | null {
  if (protocol !== 'artnet') return universe <= RANGES.universe.max ? universe : null;
  const portAddress = universe - 1 + artnetFirstUniverse;
  return portAddress <= LAST_PORT_ADDRESS ? portAddress : null;
}

/** The reverse, for Art-Net. A port-address below the first universe's gives 0. */
export const universeAtPort = (
  portAddress: number,
  { artnetFirstUniverse }: Pick<OutputConfig, 'artnetFirstUniverse'>,
): number => portAddress + 1 - artnetFirstUniverse;

export const takes = ({ universes }: Pick<Target, 'universes'>, universe: number): boolean =>
  universes === null || universes.includes(universe);

export const hasTarget = (universe: number, output: Routing): boolean =>
  targetsInForce(output).some((target) => takes(target, universe));

/** The protocols of the targets that take a universe, or the project's if none does. */
export function protocolsFor(universe: number, output: Routing): Protocol[] {
  const takers = targetsInForce(output).filter((target) => takes(target, universe));
  return takers.length > 0 ? [...new Set(takers.map((target) => protocolOf(target, output)))] : [usualProtocol(output)];
}

export const isAddressable = (universe: number, output: Routing): boolean =>
  universe <= LAST_PORT_ADDRESS ||
  protocolsFor(universe, output).some((protocol) => wireUniverse(universe, { ...output, protocol }) !== null);
