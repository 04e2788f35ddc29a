import { randomUUID } from 'node:crypto';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { watchNetwork } from '../../modules/dmx-transport/node/watchNetwork';
import { NO_NETWORK } from '../../modules/dmx-transport/src/advice';
import type { FoundNode, FoundNodes, NetworkView } from '../../src/engine/transport';
import { Fault } from '../../src/model/fault';
import { outputSchema } from '../../src/model/schema/project';
import { nameUniverses } from '../../src/model/universeList';
import { printResult, say } from '../terminal';

const TICK_MS = 20;

function noAdapter(adapter: string | undefined, { interfaces }: NetworkView): Fault {
  if (adapter === undefined) return new Fault(NO_NETWORK);
  const names = [...new Set(interfaces.map(({ name }) => name))];
  return new Fault(`The adapter "${adapter}" is not connected. Choose from: ${names.join(', ')}.`);
}

async function findNodes(adapter?: string): Promise<FoundNodes> {
  const network = await new Promise<NetworkView>((resolve) => watchNetwork(resolve)());
  const output = { ...outputSchema.parse({}), ifaceName: adapter ?? null };
  const transport = createNodeTransport(randomUUID());
  transport.configure({ active: false, sourceName: '', output, listen: { protocol: 'sacn', universes: [] }, network });
  if (!transport.health().nic) throw noAdapter(adapter, network);
  const timer = setInterval(() => transport.maintain(performance.now()), TICK_MS);
  const found = await new Promise<FoundNodes>(transport.findNodes);
  clearInterval(timer);
  transport.close();
  return found;
}

function printTable(nodes: FoundNode[]): void {
  const widest = (field: 'address' | 'name') => Math.max(...nodes.map((node) => node[field].length));
  const widths = { address: widest('address'), name: widest('name') };
  for (const { address, name, universes } of nodes) {
    const taken = universes.length > 0 ? nameUniverses(universes) : 'no universes';
    printResult(`${address.padEnd(widths.address)}  ${name.padEnd(widths.name)}  ${taken}`);
  }
}

export async function run({ adapter, json }: { adapter?: string; json?: boolean }): Promise<void> {
  const { nodes, advice } = await findNodes(adapter);
  if (json) printResult(JSON.stringify(nodes.map(({ address, name, universes }) => ({ address, name, universes }))));
  else printTable(nodes);
  for (const node of nodes) if (node.advice) say(node.advice);
  if (advice) say(advice);
}
