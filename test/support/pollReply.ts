// An ArtPollReply written straight from the standard's table. Nothing here comes from Dapple's own codec.

export interface NodeFields {
  address: string;
  shortName?: string;
  longName?: string | Buffer;
  /** The port-addresses that it takes: up to four, of one net and sub-net. */
  takes?: number[];
  /** Those that it sends, after the ones that it takes. */
  sends?: number[];
}

export function pollReplyPacket({
  address,
  shortName = '',
  longName = '',
  takes = [],
  sends = [],
}: NodeFields): Buffer {
  const packet = Buffer.alloc(239);
  const ports = [...takes, ...sends];
  packet.write('Art-Net\0\x00\x21', 'latin1');
  packet.set(address.split('.').map(Number), 10);
  packet.writeUInt16LE(6454, 14);
  packet[18] = ports[0] >> 8;
  packet[19] = (ports[0] >> 4) & 15;
  packet.write(shortName, 26, 18);
  Buffer.from(longName).copy(packet, 44, 0, 64);
  packet.write('#0001 [0001] Power On Tests successful', 108);
  packet.writeUInt16BE(ports.length, 172);
  ports.forEach((portAddress, port) => {
    packet[174 + port] = port < takes.length ? 0x80 : 0x40;
    packet[(port < takes.length ? 190 : 186) + port] = portAddress & 15;
  });
  return packet;
}

export const isArtPoll = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 10) === 'Art-Net\0\x00\x20';
