// Loaded into each of a host's threads through NODE_OPTIONS. Files in the data folder set off its mishaps.
const { existsSync, readFileSync, rmSync } = require('node:fs');
const { join } = require('node:path');
const { isMainThread, workerData } = require('node:worker_threads');

const throws = workerData?.cid ? 'engine-throws' : 'decoder-throws';
const [throwFile, jumpFile, blockFile] = [throws, 'clock-jump', 'main-blocks'].map((name) =>
  join(process.env.DAPPLE_HOME, name),
);
const isHostMain = isMainThread && process.argv[1].endsWith('cli.cjs');
const realNow = Date.now;
let jump = 0;

Date.now = () => realNow() + jump;
globalThis.Date = new Proxy(Date, { construct: (Real, args) => new Real(...(args.length > 0 ? args : [Date.now()])) });

setInterval(() => {
  if (existsSync(jumpFile)) jump = Number(readFileSync(jumpFile, 'utf8'));
  while (isHostMain && existsSync(blockFile)) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 20);
  if (isMainThread || !existsSync(throwFile)) return;
  rmSync(throwFile);
  throw new Error('boom');
}, 20).unref();
