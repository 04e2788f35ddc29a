import { networkInterfaces } from 'node:os';
import { onTestFinished } from 'vitest';

import { openApp, type App, type AppOptions } from './app';
import { startReceiver } from './receiver';

const adapters = networkInterfaces();
const loopback = Object.keys(adapters).find((name) => adapters[name]?.[0].internal);

/** For the length of one test: the app on a project's Stage, and a receiver that the project sends to. */
export async function openRig(project: object, options: AppOptions = {}) {
  const wire = await startReceiver();
  onTestFinished(() => wire.close());
  const app = await openApp({
    ...options,
    project: { output: { targets: [wire.target], ifaceName: loopback }, ...project },
  });
  onTestFinished(() => app.close());
  return { app, wire };
}

export async function goTo(app: App, tile: string): Promise<void> {
  await app.press('Menu');
  await app.press(tile);
}
