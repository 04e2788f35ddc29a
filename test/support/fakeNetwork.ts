import { createDmxTransport } from '../../modules/dmx-transport/src';
import type { Binding, DatagramListener, OpenFailure, Sockets } from '../../modules/dmx-transport/src/socket';
import type { NetworkInterface, SendResult, TransportSettings } from '../../src/engine/transport';
import { outputSchema } from '../../src/model/schema/project';
import type { OutputConfig } from '../../src/model/types';
import { decodeLevels, type DecodedLevels } from './packets';

const adapter = (name: string, address: string, netmask: string, broadcast: string): NetworkInterface => ({
  name,
  kind: name.startsWith('wl') ? 'wifi' : 'ethernet',
  address,
  netmask,
  broadcast,
  mac: '02:11:22:33:44:55',
});

export const LO = adapter('lo', '127.0.0.1', '255.0.0.0', '127.255.255.255');
export const WIFI = adapter('wlan0', '192.168.1.5', '255.255.255.0', '192.168.1.255');
export const ETHERNET = adapter('eth0', '10.0.0.5', '255.0.0.0', '10.255.255.255');

const CID = '01234567-89ab-4def-8123-456789abcdef';

type FakeSocket = Binding & { groups: string[]; listener: DatagramListener; sendBuffer?: number };
type Sent = Partial<DecodedLevels> & { to: string; port: number; bytes: Buffer; from: FakeSocket };
type Change = Partial<Omit<TransportSettings, 'output'>> & { output?: Partial<OutputConfig> };

/** The transport over sockets that only take notes, on a clock that moves when it is told to. */
export function fakeNetwork(first: Change = {}, { sharesGroups = true } = {}) {
  const sockets: Sockets = {
    sharesGroups,
    isPortTaken: (port) => net.othersListen || net.sockets.some((socket) => socket.port === port),
    open(binding, listener) {
      const refusal = net.refuseOpen(binding);
      if (refusal) return refusal;
      const from: FakeSocket = { ...binding, groups: [], listener };
      net.sockets.push(from);
      return {
        send(to, port, packet) {
          const result = net.resultFor(to);
          const bytes = Buffer.from(packet);
          if (result === 'ok') net.sent.push({ to, port, bytes, from, ...decodeLevels(bytes) });
          return result;
        },
        join: (group) => from.groups.length < net.groupLimit && from.groups.push(group) > 0,
        setSendBuffer: (bytes) => (from.sendBuffer = bytes),
        close: () => net.sockets.splice(net.sockets.indexOf(from), 1),
      };
    },
  };
  const transport = createDmxTransport(sockets, CID);
  // As on a phone, every packet arrives in one buffer, after which lie the remains of longer ones.
  const inbox = new Uint8Array(2048).fill(0xee);
  let settings: TransportSettings = {
    active: true,
    sourceName: 'Dapple',
    output: outputSchema.parse({}),
    listen: { protocol: 'sacn', universes: [] },
    network: { interfaces: [LO, WIFI, ETHERNET], blocked: false },
  };
  let now = 0;

  const net = {
    transport,
    sockets: [] as FakeSocket[],
    sent: [] as Sent[],
    othersListen: false,
    groupLimit: 20,
    refuseOpen: (() => null) as (binding: Binding) => OpenFailure | null,
    resultFor: (() => 'ok') as (address: string) => SendResult,

    configure(change: Change): void {
      settings = { ...settings, ...change, output: { ...settings.output, ...change.output } };
      transport.configure(settings);
    },
    arrive(packet: Uint8Array, sender = '10.0.0.9'): void {
      inbox.set(packet);
      net.sockets.find(({ port }) => port !== 0)?.listener(inbox, packet.length, sender);
    },
    /** One tick, `ms` later, that sends these universes. Returns what was heard and sent in it. */
    tick({ ms = 25, universes = [] as number[], levels = new Uint8Array(512) } = {}) {
      const heard: { universe: number; levels: number[]; sourceName: string }[] = [];
      const sentBefore: number = net.sent.length;
      now += ms;
      transport.onPacket(({ universe, levels: all, length, sourceName }) =>
        heard.push({ universe, levels: [...all.subarray(0, length)], sourceName }),
      );
      transport.receive(now);
      const results = universes.map((universe) => transport.send(universe, levels));
      transport.maintain(now);
      const sent: Sent[] = net.sent.slice(sentBefore);
      return { heard, results, sent, frames: sent.filter((packet) => packet.levels) };
    },
  };
  net.configure(first);
  return net;
}
