import { join } from 'node:path';

import { startApp, type StartOptions } from '../host/commands/start';
import { dataFolder } from '../host/disk/storage';
import { say } from '../host/terminal';
import { LOOPBACK } from '../modules/dmx-transport/src/addresses';
import { outputSchema } from '../src/model/schema/project';
import type { Project } from '../src/model/types';
import type { Show } from '../src/show';
import { SAMPLE_NAME } from '../src/show/sample';

/** The demo switches Output on by itself, so it plays nothing that has since been pointed at a real rig. */
const staysOnThisComputer = ({ output }: Project) => output.protocol === 'sacn' && output.targets.join() === LOOPBACK;

async function openSample({ requests }: Show): Promise<void> {
  const open = (id: string) => requests.openProject(id).then(requests.attach);
  const earlier = (await requests.listProjects()).find(({ name, fault }) => name.startsWith(SAMPLE_NAME) && !fault);
  const opened = earlier && (await open(earlier.id)).project;
  if (opened && staysOnThisComputer(opened)) return;
  say('Making the sample show…');
  const projectId = await requests.createSample();
  const { revision } = await open(projectId);
  await requests.edit({
    id: 'demo',
    projectId,
    revision,
    change: { output: outputSchema.parse({ targets: [LOOPBACK] }) },
  });
}

export const run = (options: StartOptions): Promise<void> =>
  startApp(join(dataFolder(), 'demo'), options, async (show) => {
    await show.requests.purchase('pro', 'lifetime');
    await openSample(show);
    show.command({ type: 'output', on: true });
    say(`The sample show is sending sACN to ${LOOPBACK}.`);
  });
