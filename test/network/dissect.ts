import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from '../support/cli';

/** The universes that Wireshark finds, and its complaint about any malformed packet. */
export function dissect(pcap) {
  const file = join(tempFolder(), 'dmx.pcap');
  writeFileSync(file, pcap);
  const fields = '-T fields -e acn.dmx.universe -e artnet.output.universe -e _ws.malformed';
  const options = `-n --enable-heuristic acn -o udp.try_heuristic_first:TRUE -o acn.dmx_enable:TRUE ${fields}`.split(
    ' ',
  );
  const output = execFileSync('tshark', ['-r', file, ...options], { encoding: 'utf8', stdio: 'pipe' });
  return [...new Set(output.match(/[^\t\n]+/g))].sort();
}
