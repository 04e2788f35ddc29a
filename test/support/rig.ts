import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

import { readProject } from '../../src/show/projectText';
import { openApp, type App, type AppOptions } from './app';
import { putFile } from './cli';
import { connect } from './connect';
import { startReceiver, type Receiver } from './receiver';

const adapters = networkInterfaces();
const loopback = Object.keys(adapters).find((name) => adapters[name]?.[0].internal);

const sendingTo = ({ target }: Receiver, project: object) => ({
  output: { targets: [target], ifaceName: loopback },
  ...project,
});

/** For the length of one test: the app on a project's Stage, and a receiver that the project sends to. */
export async function openRig(project: object, options: AppOptions = {}) {
  const wire = await startReceiver();
  onTestFinished(() => wire.close());
  const app = await openApp({ ...options, project: sendingTo(wire, project) });
  onTestFinished(() => app.close());
  return { app, wire };
}

/** An app and a receiver that all the tests of a file share, each with a project of its own. */
export async function openSharedRig(options: AppOptions = {}) {
  const wire = await startReceiver();
  const app = await openApp(options);
  app.page.setDefaultTimeout(20_000);
  let opened = 0;
  let file = '';
  return {
    app,
    wire,
    /** Opens a new project on a phone's Stage, and switches Output on. Resolves to the project's name. */
    async send(project: object): Promise<string> {
      const name = `take${++opened}`;
      file = putFile(join(app.home, 'projects', `${name}.dapple`), sendingTo(wire, { project: { name }, ...project }));
      await app.page.goto('about:blank');
      await (await connect(app.host().address)).requests.openProject(name);
      await app.resize('phone');
      await app.reload();
      wire.clear();
      await app.press('Output');
      return name;
    },
    saved: () => readProject(readFileSync(file, 'utf8')),
    close: () => app.close().finally(wire.close),
  };
}

/** Every frame since the wire was last cleared, and a few more, carry these levels. */
export async function expectSteadyOn(wire: Receiver, levels: number[], message?: string): Promise<void> {
  const seen = wire.frames.length;
  await expect.poll(() => wire.frames.length, { message, interval: 10 }).toBeGreaterThan(seen + 3);
  const frames = wire.frames.filter(({ universe }) => universe === 1);
  expect([...new Set(frames.map((frame) => frame.levels.slice(0, levels.length).join()))], message).toEqual([
    levels.join(),
  ]);
  expect(wire.terminated, message).toEqual([]);
}

export async function goTo(app: App, tile: string): Promise<void> {
  await app.press('Menu', tile);
}
