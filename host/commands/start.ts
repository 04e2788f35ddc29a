import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Fault } from '../../src/model/fault';
import type { Show } from '../../src/show';
import { FOLDERS } from '../../src/show/ports';
import { claim } from '../claim';
import { sweepUnfinished } from '../disk/replaceFile';
import { dataFolder } from '../disk/storage';
import { createPictureServer } from '../preview';
import { serveApp } from '../server';
import { createMedia, runShow } from '../show';
import { printResult, say } from '../terminal';

export interface StartOptions {
  port?: number;
  open: boolean;
}

const OPENERS: Partial<Record<NodeJS.Platform, string[]>> = {
  darwin: ['open'],
  win32: ['rundll32', 'url.dll,FileProtocolHandler'],
};

function openBrowser(address: string): void {
  const [program, ...args] = OPENERS[process.platform] ?? ['xdg-open'];
  const advise = () => say('No browser opened. Open the address in one yourself.');
  spawn(program, [...args, address], { stdio: 'ignore', detached: true })
    .on('error', advise)
    .on('exit', (status) => status && advise())
    .unref();
}

/** Serves the app on a data folder until Dapple is told to quit. `prepare` runs before any page can connect. */
export async function startApp(home: string, options: StartOptions, prepare?: (show: Show) => Promise<void>) {
  const addressFile = join(home, 'address');
  if (!(await claim(home, 'editor'))) {
    const where = await readFile(addressFile, 'utf8').catch(() => 'the address that it printed');
    throw new Fault(`Dapple is already running on this data folder. Open ${where} or set DAPPLE_HOME to another.`);
  }
  await Promise.all([FOLDERS.projects, FOLDERS.links].map((folder) => sweepUnfinished(join(home, folder))));

  const media = createMedia(home);
  const pictures = createPictureServer(media);
  await runShow(home, { ...media, display: pictures.display }, async (show) => {
    await prepare?.(show);
    const { address, browserAddress } = await serveApp({ show, port: options.port, upgrade: pictures.upgrade });
    await writeFile(addressFile, address, { mode: 0o600 }).then(
      () => process.once('exit', () => rmSync(addressFile, { force: true })),
      () => null,
    );
    printResult(address);
    say('Dapple is running. Press Ctrl-C to quit.');
    if (options.open) openBrowser(browserAddress);
    await new Promise(() => null);
  }).finally(pictures.close);
}

export const run = (options: StartOptions): Promise<void> => startApp(dataFolder(), options);
