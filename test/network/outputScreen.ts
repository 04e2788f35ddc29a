// Sends the given project from the app, and copies its Output screen to standard error until standard input ends.
import { setTimeout as sleep } from 'node:timers/promises';

import { openApp } from '../support/app';

async function readScreen(project: object) {
  const app = await openApp({ project });
  try {
    for (const name of ['Output', 'Menu', 'Output']) await app.press(name);
    for (process.stdin.resume(); !process.stdin.readableEnded; await sleep(200)) {
      console.error(await app.page.locator('body').innerText());
    }
  } finally {
    await app.close();
  }
}

void readScreen(JSON.parse(process.argv[2]));
