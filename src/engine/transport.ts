import type { OutputConfig, Protocol } from '../model/types';

/** `busy`: the send buffer is full. `blocked`: the system refuses local network access. `dead`: there is no socket. */
export type SendResult = 'ok' | 'busy' | 'unreachable' | 'blocked' | 'dead';

export interface NetworkInterface {
  name: string;
  kind: 'wifi' | 'ethernet';
  address: string;
  netmask: string;
  broadcast: string;
  mac: string;
}

/** What the platform knows of the network. It is found off the engine's thread, since asking can be slow. */
export interface NetworkView {
  interfaces: NetworkInterface[];
  /** The user refused local network access. */
  blocked: boolean;
  /** Set where the system needs advice or rules of its own. */
  system?: 'ios' | 'android' | 'macos';
  /** An iOS build without Apple's multicast entitlement can neither send nor hear multicast and broadcast. */
  unicastOnly?: boolean;
}

export interface TransportSettings {
  /** While false, nothing leaves the device but the polls of `findNodes`. */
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

export interface TargetHealth {
  /** Its name and address. */
  title: string;
  /**
   * `ok`: packets leave. `answering`: it also answers polls. `silent`: it used to. `unused`: it takes no universe in use.
   * The rest say why sends fail.
   */
  state: Exclude<SendResult, 'busy'> | 'answering' | 'silent' | 'unused';
}

/** Where a universe goes in one protocol. */
export interface Delivery {
  protocol: Protocol;
  wireUniverse: number;
  to: string[];
}

export interface FoundNode {
  address: string;
  name: string;
  /** Those that it takes, as the project numbers them. */
  universes: number[];
  /** Why levels may not reach it, and the remedy. */
  advice: string | null;
}

export interface FoundNodes {
  nodes: FoundNode[];
  /** Why the list is empty or short, and the remedy. */
  advice: string | null;
}

export interface TransportHealth {
  /** The interface in use. */
  nic: NetworkInterface | null;
  /** Each is a line for the user with the cause and the remedy. A fault stops packets; a warning does not. */
  sendFault: string | null;
  receiveFault: string | null;
  warning: string | null;
  /** Whether `sendFault` is that only unicast can leave, and no target has an address. */
  needsTarget: boolean;
  /** In the order of the project's. */
  targets: TargetHealth[];
}

export const NO_HEALTH: TransportHealth = {
  nic: null,
  sendFault: null,
  receiveFault: null,
  warning: null,
  needsTarget: false,
  targets: [],
};

/** sACN and Art-Net, in Dapple's own universe numbers. No call blocks or throws; times are monotonic milliseconds. */
export interface DmxTransport {
  /** Ends the streams that the new settings no longer cover. */
  configure(settings: TransportSettings): void;
  /** Sends to every target that takes the universe, copying the levels, and returns the worst result. */
  send(universe: number, data512: Uint8Array): SendResult;
  /** After Art-Net was renumbered: sends to the universe's old port-address, at the targets that no longer get that. */
  sendToFormer(universe: number, data512: Uint8Array): void;
  /** Ends a universe's stream, if it has one. */
  end(universe: number): void;
  onPacket(listener: (incoming: IncomingLevels) => void): void;
  /** Before sending: hands what has arrived to the listener. */
  receive(now: number): void;
  /** Straight after sending: sync packets, discovery, polls and their answers, and reopening sockets. */
  maintain(now: number): void;
  /** Polls for Art-Net nodes on the chosen adapter, and calls back from `maintain` a few seconds later. */
  findNodes(onFound: (found: FoundNodes) => void): void;
  deliveries(universe: number): Delivery[];
  health(): TransportHealth;
  /** Where each stream's sequence numbers stand, in a form that only `resume` reads. */
  sequences(): Uint32Array;
  /** Before the first send: carries on from a transport that failed, with numbers that its receivers accept. */
  resume(sequences: Uint32Array): void;
  close(): void;
}
