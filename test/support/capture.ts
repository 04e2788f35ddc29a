import type { Program, Side } from './lab';
import { decodeLevels, type DecodedLevels } from './packets';

const FILE_HEADER_SIZE = 24;
const RECORD = { seconds: 0, microseconds: 4, length: 8, frame: 16 };
/** Within an Ethernet frame that holds IPv4 with no options, and UDP. */
const FRAME = { ttl: 22, from: 26, to: 30, fromPort: 34, payload: 42 };

export interface CapturedFrame extends DecodedLevels {
  /** When the kernel saw it, in milliseconds on the wall clock. */
  time: number;
  from: string;
  fromPort: number;
  to: string;
  ttl: number;
}

interface Wire {
  /** The interface's name. */
  on?: string;
  filter?: string;
}

export interface Capture {
  /** The level packets so far, in both directions. They lag by up to a quarter of a second. */
  frames: CapturedFrame[];
  /** Returns all the UDP that passed, as a pcap file. */
  stop(): Promise<Buffer>;
}

function decodeRecord(record: Buffer): CapturedFrame | null {
  const frame = record.subarray(RECORD.frame);
  const levels = decodeLevels(frame.subarray(FRAME.payload));
  const address = (at: number) => frame.subarray(at, at + 4).join('.');
  return (
    levels && {
      ...levels,
      time: record.readUInt32LE(RECORD.seconds) * 1000 + record.readUInt32LE(RECORD.microseconds) / 1000,
      from: address(FRAME.from),
      fromPort: frame.readUInt16BE(FRAME.fromPort),
      to: address(FRAME.to),
      ttl: frame[FRAME.ttl],
    }
  );
}

/** Watches an interface through Wireshark's dumpcap. It gives each level packet, and the pcap file piece by piece. */
export async function watchWire(
  side: Pick<Side, 'start'>,
  { on = 'eth0', filter = 'udp' }: Wire,
  onFrame: (frame: CapturedFrame) => void,
  onPcap?: (chunk: Buffer) => void,
): Promise<Program> {
  const dumpcap = side.start(['dumpcap', '-q', '-P', '-B', '32', '-i', on, '-f', `ip and (${filter})`, '-w', '-']);
  let unread = Buffer.alloc(0);
  let at = FILE_HEADER_SIZE;

  dumpcap.child.stdout.on('data', (chunk: Buffer) => {
    onPcap?.(chunk);
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= at + RECORD.frame) {
      const end = at + RECORD.frame + unread.readUInt32LE(at + RECORD.length);
      if (end > unread.length) break;
      const frame = decodeRecord(unread.subarray(at, end));
      if (frame) onFrame(frame);
      unread = unread.subarray(end);
      at = 0;
    }
  });
  await dumpcap.said('File:');
  return dumpcap;
}

/** Keeps all that passes one of the lab's interfaces. */
export async function startCapture(side: Side, wire: Wire = {}): Promise<Capture> {
  const frames: CapturedFrame[] = [];
  const chunks: Buffer[] = [];
  const dumpcap = await watchWire(
    side,
    wire,
    (frame) => frames.push(frame),
    (chunk) => chunks.push(chunk),
  );
  return { frames, stop: () => dumpcap.stop().then(() => Buffer.concat(chunks)) };
}
