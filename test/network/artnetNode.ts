// A stand-in for an Art-Net node. Run as a script, it answers by limited broadcast, as one on another subnet must.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { decodeLevels, PORTS } from '../support/packets';
import { isArtPoll, pollReplyPacket, type NodeFields } from '../support/pollReply';

export async function startNode(fields: NodeFields, { hearsOn = fields.address, answersTo = '' } = {}) {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  const node = { frames: [], close: () => socket.close() };
  socket.on('message', (bytes, { address }) => {
    node.frames.push(...[decodeLevels(bytes)].filter(Boolean));
    if (isArtPoll(bytes)) socket.send(pollReplyPacket(fields), PORTS.artnet, answersTo || address);
  });
  await once(socket.bind(PORTS.artnet, hearsOn), 'listening');
  socket.setBroadcast(true);
  return node;
}

if (process.argv[1] === __filename) {
  void startNode(JSON.parse(process.argv[2]), { hearsOn: '255.255.255.255', answersTo: '255.255.255.255' }).then(() =>
    console.error('ready'),
  );
}
