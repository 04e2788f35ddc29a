// Open Lighting Architecture's daemon, as a receiver and a console that Dapple's authors did not write. Its defaults
// broadcast, and a client that finds no daemon starts one, so both run only inside the lab.
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { asNobody, type Side } from './lab';
import type { WireProtocol } from './packets';

/** Several of these would open the computer's real USB and serial devices. */
const OTHER_PLUGINS = `dmx4linux dummy espnet ftdidmx gpio karate kinet milinst nanoleaf opendmx openpixelcontrol osc
  pathport renard sandnet shownet spi spidmx stageprofi uartdmx usbdmx usbserial`.split(/\s+/);
const DEVICES: Record<WireProtocol, number> = { artnet: 1, sacn: 2 };
const FRAME_MS = 25;

/** Universes are numbers on the wire. The daemon has Art-Net ports for four of them, below 16. */
export async function startOla(side: Side, { broadcast = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'dapple-ola-'));
  const configure = (plugin: string, ...lines: string[]) =>
    writeFileSync(join(folder, `ola-${plugin}.conf`), lines.join('\n'));
  for (const plugin of OTHER_PLUGINS) configure(plugin, 'enabled = false');
  configure('e131', 'ip = eth0', 'input_ports = 4', 'output_ports = 48');
  configure('artnet', 'ip = eth0', `always_broadcast = ${broadcast}`);
  chmodSync(folder, 0o755);

  const options = ['--config-dir', folder, '--no-http', '--no-register-with-dns-sd', '--log-level', '3'];
  const daemon = side.start(asNobody(['olad', ...options]));
  daemon.child.on('close', () => rmSync(folder, { recursive: true }));
  await daemon.said('Started E1.31');

  return {
    daemon,

    async patch(protocol: WireProtocol, direction: 'in' | 'out', universes: number[]): Promise<void> {
      for (const [port, universe] of universes.entries()) {
        const line = `ola_patch --device ${DEVICES[protocol]} --port ${port} --universe ${universe}`;
        await side.run(direction === 'in' ? `${line} --input` : line);
      }
    },

    /** Returns the function that gives the newest levels that the daemon has taken in on a universe. */
    read(universes: number[]): (universe: number) => number[] | undefined {
      const newest = new Map<number, number[]>();
      // The recorder opens its file by name, which works for a pipe but not for the socket that Node would give it.
      const { child } = side.start(['bash', '-c', `exec ola_recorder --universes ${universes} --record >(cat)`]);
      createInterface(child.stdout).on('line', (line) => {
        const [, universe, levels] = /^(\d+) ([\d,]+)$/.exec(line) ?? [];
        if (levels) newest.set(Number(universe), levels.split(',').map(Number));
      });
      return (universe) => newest.get(universe);
    },

    /** Sends these levels 40 times a second, and returns the function that changes them. */
    hold(universe: number, levels: number[]): (next: number[]) => void {
      const { child } = side.start(['ola_streaming_client', '--universe', `${universe}`]);
      const timer = setInterval(() => child.stdin.write(`${levels}\n`), FRAME_MS);
      child.on('exit', () => clearInterval(timer));
      return (next) => (levels = next);
    },
  };
}
