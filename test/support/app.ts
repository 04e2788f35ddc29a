import axe, { type AxeResults } from 'axe-core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator } from 'playwright-core';

import type { Licence, Tier } from '../../src/model/licence';
import type { Settings } from '../../src/model/schema/settings';
import type { Project } from '../../src/model/types';
import { readProject } from '../../src/show/projectText';
import { OUTCOME_FILE, type StoreOutcome } from '../licence';
import { launchBrowser } from './browser';
import { putFile, putLicence, startHost, tempFolder } from './cli';
import { createGestures } from './gestures';
import { connect } from './connect';

export { pointIn } from './gestures';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export interface AppOptions {
  tier?: Tier;
  theme?: Settings['theme'];
  size?: keyof typeof SIZES;
  input?: 'touch' | 'mouse';
  /** A project as a person may write it. The app starts on its Stage, with Output off. */
  project?: object;
  /** Uses the scripted LicenceService, starting with this outcome. */
  store?: StoreOutcome;
  /** A data folder that the test has filled. */
  home?: string;
  /** For the host. */
  env?: Record<string, string>;
  /** A program and its arguments, which then run the host. */
  wrapper?: string[];
  /** Device pixels to a point. */
  scale?: number;
}

const PROJECT_ID = 'test';
const KEY_NAMES: Record<string, string> = { '-': 'Change sign', '.': 'Decimal point' };
const PRESSABLE = ['switch', 'tab', 'radio', 'checkbox', 'menuitem', 'link'] as const;

export type App = Awaited<ReturnType<typeof openApp>>;

/** Starts the built host on a fresh data folder, with a Pro licence unless told otherwise, and opens it in Chromium. */
export async function openApp(options: AppOptions = {}) {
  const { tier = 'pro', theme, size = 'phone', input = 'touch', project, store, env, wrapper, scale } = options;
  const home = options.home ?? tempFolder();
  const projectFile = join(home, 'projects', `${PROJECT_ID}.dapple`);
  const setStore = (outcome: StoreOutcome) => void putFile(join(home, OUTCOME_FILE), outcome);
  if (tier !== 'none') putLicence(home, { tier });
  if (theme) putFile(join(home, 'settings.json'), { theme });
  if (project) putFile(projectFile, project);
  if (store) setStore(store);

  async function start() {
    const started = await startHost({ home, env, wrapper, scripted: !!store });
    if (project) await (await connect(started.address)).requests.openProject(PROJECT_ID);
    return started;
  }

  let host = await start();
  const isTouch = input === 'touch';
  const browser = await launchBrowser();
  const context = await browser.newContext({ viewport: SIZES[size], hasTouch: isTouch, deviceScaleFactor: scale });
  context.setDefaultTimeout(45_000);
  const errors: string[] = [];
  context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const page = await context.newPage();

  async function load() {
    await page.goto(host.address);
    await page
      .getByRole('button')
      .first()
      .waitFor()
      .catch(() => Promise.reject(new Error(`No screen appeared. ${errors.join('\n')}`)));
  }

  /** The topmost control with this accessible name. */
  function control(name: string | RegExp): Locator {
    const named = { name, exact: true };
    return PRESSABLE.reduce((any, role) => any.or(page.getByRole(role, named)), page.getByRole('button', named)).last();
  }

  async function press(...targets: (string | RegExp | Locator)[]): Promise<void> {
    for (const target of targets) {
      const element = typeof target === 'string' || target instanceof RegExp ? control(target) : target;
      await (isTouch ? element.tap() : element.click());
    }
  }

  /** Taps a number into the open keypad. */
  async function keypad(value: number | string, lastKey = 'Set') {
    for (const key of String(value)) await press(KEY_NAMES[key] ?? key);
    await press(lastKey);
  }

  async function close() {
    await browser.close();
    await host.stop();
  }

  await load().catch((error) => close().then(() => Promise.reject(error)));
  return {
    page,
    home,
    /** Uncaught errors and `console.error` lines from every window. */
    errors,
    control,
    press,
    keypad,
    setStore,
    close,
    ...(await createGestures(page, isTouch)),
    host: () => host,
    reload: load,
    /** The visible element with this text. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last(),
    textbox: (name: string) => page.getByRole('textbox', { name, exact: true }),
    /** Opens the keypad on the numeric field with this label, and sets it. */
    async setNumber(label: string, value: number | string) {
      await press(page.locator(`[role=button][aria-label^=${JSON.stringify(`${label}: `)}]:visible`).last());
      await keypad(value);
    },
    /** The given project as it now stands on the disk. Poll it: a save follows an edit by up to a second. */
    saved: (): Project => readProject(readFileSync(projectFile, 'utf8')),
    /** Replaces the stored licence and reloads the page, which makes the running show read it. */
    async setLicence(licence: Partial<Licence> & Pick<Licence, 'tier'>) {
      putLicence(home, licence);
      await load();
    },
    /** Ends the host, starts another on the same data folder, and opens that. */
    async restart(signal?: NodeJS.Signals) {
      await page.goto('about:blank');
      await host.stop(signal);
      host = await start();
      await load();
    },
    resize: (to: keyof typeof SIZES) => page.setViewportSize(SIZES[to]),
    async screenshot(path: string) {
      await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 250)))');
      await page.screenshot({ path });
    },
    /** axe-core's serious and critical findings on the current screen. */
    async axe(): Promise<string[]> {
      await page.evaluate(`if (!window.axe) { ${axe.source} }`);
      const { violations } = await page.evaluate<AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
    },
  };
}
