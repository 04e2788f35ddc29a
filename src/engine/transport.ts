import type { OutputConfig, Protocol } from '../model/types';

/** `busy`: the send buffer is full. `blocked`: the system refuses local network access. `dead`: there is no socket. */
export type SendResult = 'ok' | 'busy' | 'unreachable' | 'blocked' | 'dead';

export interface NetworkInterface {
  name: string;
  kind: 'wifi' | 'ethernet';
  address: string;
  broadcast: string;
  mac: string;
}

/** What the platform knows of the network. It is found off the engine's thread, since asking can be slow. */
export interface NetworkView {
  interfaces: NetworkInterface[];
  /** The user refused local network access. */
  blocked: boolean;
}

export interface TransportSettings {
  /** While false, nothing leaves the device: no discovery and no poll reply. */
  active: boolean;
  sourceName: string;
  output: OutputConfig;
  listen: { protocol: Protocol; universes: number[] };
  network: NetworkView;
}

/** A universe's incoming levels, merged over its sources. The object is reused: read it during the call. */
export interface IncomingLevels {
  universe: number;
  levels: Uint8Array;
  /** Slots from here on are absent, not 0. */
  length: number;
  sourceName: string;
  /** How many sources are sending the universe, at any priority. */
  sources: number;
}

export interface TransportHealth {
  /** The interface in use. */
  nic: NetworkInterface | null;
  /** Each is a line for the user with the cause and the remedy. A fault stops packets; a warning does not. */
  sendFault: string | null;
  receiveFault: string | null;
  warning: string | null;
  /** Targets whose latest sends failed. */
  unreachable: string[];
}

/** sACN and Art-Net, in Dapple's own universe numbers. No call blocks or throws; times are monotonic milliseconds. */
export interface DmxTransport {
  /** Ends the streams that the new settings no longer cover. */
  configure(settings: TransportSettings): void;
  /** Sends to every destination, copying the levels, and returns the worst result. */
  send(universe: number, data512: Uint8Array): SendResult;
  /** Ends a universe's stream, if it has one. */
  end(universe: number): void;
  onPacket(listener: (incoming: IncomingLevels) => void): void;
  /** Before sending: hands what has arrived to the listener. */
  receive(now: number): void;
  /** After sending: discovery, poll replies, expiring sources and reopening sockets. */
  maintain(now: number): void;
  destinations(universe: number): string[];
  health(): TransportHealth;
  /** Where each stream's sequence numbers stand, in a form that only `resume` reads. */
  sequences(): Uint32Array;
  /** Before the first send: carries on from a transport that failed, with numbers that its receivers accept. */
  resume(sequences: Uint32Array): void;
  close(): void;
}
