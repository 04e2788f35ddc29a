import type { SizedControl } from './controls';
import type { Pixel } from './matrix';
import { isEmitter, type Purpose } from './purpose';

export interface Part {
  control: SizedControl;
  purpose: Purpose;
  cell?: number;
}

/** A pixel, a group of pixels or a named piece of the lamp, such as its "aura". */
interface Head {
  name: string;
  pixels: Pixel[];
}

const WHOLE_LAMP: Head = { name: '', pixels: [] };

const HEAD_WORDS = /beam|aura|plate|smd|\bring|strip|derby|laser|strobe|shape|effect|(\bset|layer|of colou?r) \d|\d+/gi;

/** Colours that the lamp only uses in its own effects. The first of several layers or sets is the plain colour. */
const OVERLAY = /strobe|laser|(set|layer|colou?r) [2-9]/i;

function headOf({ control: { pixelKey, pixels, name } }: Part): Head {
  // "Dimmer / Strobe" names two jobs of one channel, not a strobe's dimmer.
  const words = name.replace(/[/&] strobe/i, '').match(HEAD_WORDS) ?? [];
  return { name: (pixelKey ?? words.join(' ')).toLowerCase(), pixels };
}

const covers = (outer: Head, inner: Head) => inner.pixels.every((pixel) => outer.pixels.includes(pixel));
const touches = (a: Head, b: Head) => a.pixels.some((pixel) => b.pixels.includes(pixel));

/** A numbered group is never a master, even where its file wrongly gives it every pixel. */
function isMasterOf(head: Head, others: Head[]): boolean {
  if (head.pixels.length > 0) return !/\d/.test(head.name) && others.every((other) => covers(head, other));
  return others.some((other) => other.pixels.length > 0 || (head.name === '' && other.name === '1'));
}

function without(heads: Head[], isUnwanted: (head: Head, others: Head[]) => boolean): Head[] {
  const othersOf = (head: Head) => heads.filter((other) => other !== head);
  const kept = heads.filter((head) => !isUnwanted(head, othersOf(head)));
  return kept.length > 0 ? kept : heads;
}

const inReadingOrder = (a: Pixel, b: Pixel) => a.z - b.z || a.y - b.y || a.x - b.x;
const lastPixel = ({ pixels }: Head) => [...pixels].sort(inReadingOrder)[pixels.length - 1];

/** Each cell has one of the first of these that the mode has at all. */
const LEADS: Purpose[] = ['red', 'hue', 'cyan', 'green', 'blue', 'white', 'warm', 'cool', 'dimmer'];

function cellHeads(parts: Part[]): Head[] {
  const lead = LEADS.find((purpose) => parts.some((part) => part.purpose === purpose));
  const leading = parts.filter(({ purpose }) => purpose === lead).map(headOf);
  const distinct = [...new Map(leading.map((head) => [head.name, head])).values()];
  const plain = without(distinct, ({ name }) => OVERLAY.test(name) || name === 'shape');
  const heads = without(plain, isMasterOf);
  const mixes = (head: Head) => parts.some((part) => part.purpose === 'blue' && headOf(part).name === head.name);
  const hasOneColourPixels = lead === 'red' && !heads.some(mixes);
  // Such a mode is for strobe effects. The lamp's plain HSI and RGB modes map the same pixels one by one.
  const isHsiStrobe = lead === 'hue' && plain.length < distinct.length;
  if (hasOneColourPixels || isHsiStrobe) return [WHOLE_LAMP];
  const isPlaced = heads.every(({ pixels }) => pixels.length > 0);
  return isPlaced ? heads.sort((a, b) => inReadingOrder(lastPixel(a), lastPixel(b))) : heads;
}

/** How many cells lie in a row, where they form a full grid of several rows. */
function columnsOf(heads: Head[]): number | undefined {
  if (heads.some(({ pixels }) => pixels.length === 0)) return undefined;
  const corners = heads.map(lastPixel);
  const columns = new Set(corners.map(({ x }) => x)).size;
  const rows = new Set(corners.map(({ y, z }) => `${y} ${z}`)).size;
  return rows > 1 && columns * rows === heads.length ? columns : undefined;
}

/** Whether a dimmer outside the cells belongs to another light source, such as the white tube of a colour strobe. */
function dimsSomethingElse(head: Head, cells: Head[], parts: Part[]): boolean {
  if (OVERLAY.test(head.name) || head.name.includes('white')) return true;
  if (head.pixels.length > 0) return cells.every((cell) => cell.pixels.length > 0 && !touches(head, cell));
  const hasColours = parts.some((part) => isEmitter(part.purpose) && headOf(part).name === head.name);
  return /[a-z]/.test(head.name) && !hasColours;
}

function place(part: Part, cells: Head[], parts: Part[]): Part {
  const head = headOf(part);
  const isColour = isEmitter(part.purpose) || part.purpose === 'hue' || part.purpose === 'saturation';
  const own = cells.findIndex(({ name }) => name === head.name);
  if (own >= 0) {
    // Beside "Dimmer 2", a plain "Dimmer" is the first cell's. Alone, it is the whole lamp's.
    const isRepeated = parts.some((other) => other !== part && other.purpose && other.purpose === part.purpose);
    return head.name !== '' || isColour || isRepeated ? { ...part, cell: own } : part;
  }
  if (part.purpose === 'dimmer' && dimsSomethingElse(head, cells, parts)) return { ...part, purpose: null };
  if (!isColour) return part;

  // A master colour would wash over the cells or override them, so it stays dark, like the effects' colours.
  const [only] = cells;
  const isSecondSet = OVERLAY.test(head.name) || head.name === 'shape';
  const isInside = cells.length === 1 && (only.pixels.length === 0 || covers(only, head));
  return isInside && !isSecondSet ? { ...part, cell: 0 } : { ...part, purpose: null };
}

/** Of two dimmers in one cell, the earlier stands over the later, so that nothing dims twice. */
function liftMasters(parts: Part[]): Part[] {
  const isUnder = (master: Part) => (part: Part) => part.purpose === 'dimmer' && part.cell === master.cell;
  return parts.map((part, at) =>
    part.purpose === 'dimmer' && parts.slice(at + 1).some(isUnder(part)) ? { ...part, cell: undefined } : part,
  );
}

/** A lamp of one cell shares all its channels, unless only a cell can show which of them work together. */
function shareOneCell(parts: Part[]): Part[] {
  const counted = (purpose: Purpose) => parts.filter((part) => part.purpose === purpose).length;
  if (counted('dimmer') > 1 && counted('red') === 0) return parts;
  // RGB on a lamp with CMY filters is decoration: the dimmer belongs with the filters.
  const beam: Purpose[] = counted('red') > 0 && counted('cyan') > 0 ? ['dimmer', 'cyan', 'magenta', 'yellow'] : [];
  return parts.map((part) => ({ ...part, cell: beam.includes(part.purpose) ? 0 : undefined }));
}

/** Gives each part its cell, counted in reading order across the lamp's face. */
export function arrangeCells(loose: Part[]): { parts: Part[]; cellCount: number; cellCols?: number } {
  const cells = cellHeads(loose);
  if (cells.length === 0) return { parts: loose, cellCount: 1 };
  const parts = liftMasters(loose.map((part) => place(part, cells, loose)));
  if (cells.length > 1) return { parts, cellCount: cells.length, cellCols: columnsOf(cells) };

  return { parts: shareOneCell(parts), cellCount: 1 };
}
