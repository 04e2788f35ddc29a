import type { Part } from './cells';
import { isEmitter, isSwitch, type Purpose } from './purpose';

const CMY: Purpose[] = ['cyan', 'magenta', 'yellow'];
const HUE_AND_SATURATION: Purpose[] = ['hue', 'saturation'];
const LIT_BY_WHITE: Purpose[] = ['red', 'green', 'blue', 'white', 'warm', 'cool'];

export const hasAny = (parts: Part[], purposes: Purpose[]): boolean =>
  parts.some(({ purpose }) => purposes.includes(purpose));
const hasAll = (parts: Part[], purposes: Purpose[]) => purposes.every((purpose) => hasAny(parts, [purpose]));

/** Whether the picture can set how bright the lamp is. */
export const hasLevel = (parts: Part[]): boolean => hasAny(parts, ['dimmer', 'cyan', ...LIT_BY_WHITE]);

const recast = (parts: Part[], applies: (part: Part) => boolean, purpose: Purpose) =>
  parts.map((part) => (applies(part) ? { ...part, purpose } : part));

/** A "full on" step of a program channel is no dimmer, unless the mode has nothing better. */
function preferFaders(parts: Part[]): Part[] {
  const faders = recast(parts, ({ control }) => isSwitch(control), null);
  return hasLevel(faders) ? faders : parts;
}

/** Where a mode has both HSI and emitters, the first is its control and the other only trims it. */
function chooseHsiOrEmitters(parts: Part[]): Part[] {
  const first = parts.find(({ purpose }) => purpose === 'hue' || isEmitter(purpose));
  const isHsi = first?.purpose === 'hue' && hasAll(parts, HUE_AND_SATURATION);
  return recast(parts, ({ purpose }) => (isHsi ? isEmitter(purpose) : HUE_AND_SATURATION.includes(purpose)), null);
}

/** Some colour lamps have indigo in place of blue, or lime in place of green. */
function fillPrimaries(parts: Part[]): Part[] {
  const standIn = (settled: Part[], primary: Purpose, nearest: Purpose) =>
    hasAny(parts, [primary]) ? settled : recast(settled, ({ purpose }) => purpose === nearest, primary);
  return hasAny(parts, ['red']) ? standIn(standIn(parts, 'blue', 'violet'), 'green', 'lime') : parts;
}

/** Emitters that no colour calls for stay off. Where a lamp has no others, as a UV lamp, they follow the brightness. */
function settleRareEmitters(parts: Part[]): Part[] {
  const subtracts = hasAll(parts, CMY);
  if (!subtracts && !hasAny(parts, LIT_BY_WHITE)) return recast(parts, ({ purpose }) => isEmitter(purpose), 'white');
  return recast(parts, ({ purpose }) => purpose === 'violet' || (!subtracts && CMY.includes(purpose)), null);
}

function pairWhites(parts: Part[]): Part[] {
  if (hasAll(parts, ['warm', 'cool'])) return parts;
  return recast(parts, ({ purpose }) => purpose === 'warm' || purpose === 'cool', 'white');
}

/** With no white to trim, a "tint" is something else, such as a projector's picture setting. */
function requireWhiteForTint(parts: Part[]): Part[] {
  return hasAny(parts, ['cct']) ? parts : recast(parts, ({ purpose }) => purpose === 'tint', null);
}

const RULES = [preferFaders, chooseHsiOrEmitters, fillPrimaries, settleRareEmitters, pairWhites, requireWhiteForTint];

/** Settles how a mode makes its colour, where its controls offer more than one way. */
export const chooseMixing = (parts: Part[]): Part[] => RULES.reduce((settled, rule) => rule(settled), parts);
