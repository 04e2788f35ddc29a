import type { OflInsert, OflMatrix, OflMode, OflPixelGroup } from './format';

const AXES = ['x', 'y', 'z'] as const;
type Axis = (typeof AXES)[number];

type Pixel = { key: string } & Record<Axis, number>;

const inNaturalOrder = new Intl.Collator('en', { numeric: true }).compare;

function countedKeys([columns, rows, layers]: [number, number, number]): string[][][] {
  const upTo = (count: number) => Array.from({ length: count }, (_, at) => at + 1);
  const keyOf = (place: number[]) => {
    const varying = place.filter((_, axis) => [columns, rows, layers][axis] > 1);
    return varying.length > 1 ? `(${varying.join(', ')})` : String(varying[0] ?? 1);
  };
  return upTo(layers).map((z) => upTo(rows).map((y) => upTo(columns).map((x) => keyOf([x, y, z]))));
}

function pixelsOf({ pixelKeys, pixelCount }: OflMatrix): Pixel[] {
  const layers = pixelKeys ?? (pixelCount ? countedKeys(pixelCount) : []);
  return layers.flatMap((rows, z) =>
    rows.flatMap((row, y) => row.flatMap((key, x) => (key === null ? [] : { key, x: x + 1, y: y + 1, z: z + 1 }))),
  );
}

function meets(position: number, constraint: string): boolean {
  const rule = { odd: '2n+1', even: '2n' }[constraint] ?? constraint;
  const [first, remainder = 0] = (rule.match(/\d+/g) ?? []).map(Number);
  if (rule.startsWith('<=')) return position <= first;
  if (rule.startsWith('>=')) return position >= first;
  return rule.startsWith('=') ? position === first : position % first === remainder % first;
}

function isInGroup(pixel: Pixel, group: OflPixelGroup): boolean {
  if (group === 'all') return true;
  if (Array.isArray(group)) return group.includes(pixel.key);
  return (
    AXES.every((axis) => (group[axis] ?? []).every((constraint) => meets(pixel[axis], constraint))) &&
    (group.name ?? []).every((pattern) => new RegExp(pattern).test(pixel.key))
  );
}

/** The pixels that each pixel key and group key stands for. */
export function areasOf(matrix: OflMatrix = {}): Map<string, Pixel[]> {
  const pixels = pixelsOf(matrix);
  const areas = new Map(pixels.map((pixel) => [pixel.key, [pixel]]));
  for (const [key, group] of Object.entries(matrix.pixelGroups ?? {})) {
    const members = pixels.filter((pixel) => isInGroup(pixel, group));
    areas.set(key, members);
  }
  return areas;
}

function repeatedKeys({ repeatFor }: OflInsert, matrix: OflMatrix): string[] {
  if (Array.isArray(repeatFor)) return repeatFor;
  if (repeatFor === 'eachPixelGroup') return Object.keys(matrix.pixelGroups ?? {});
  const pixels = pixelsOf(matrix);
  if (repeatFor === 'eachPixelABC') return pixels.map(({ key }) => key).sort(inNaturalOrder);
  const [fast, middle, slow] = [...repeatFor.slice(-3).toLowerCase()] as Axis[];
  return pixels.sort((a, b) => a[slow] - b[slow] || a[middle] - b[middle] || a[fast] - b[fast]).map(({ key }) => key);
}

export const forPixel = (template: string, pixelKey: string): string => template.replaceAll('$pixelKey', pixelKey);

/** A mode's channel keys in wire order. Null is an unused slot. */
export function channelKeys(mode: OflMode, matrix: OflMatrix = {}): (string | null)[] {
  return mode.channels.flatMap((entry) => {
    if (entry === null || typeof entry === 'string') return entry;
    const keys = repeatedKeys(entry, matrix);
    const fill = (template: string | null, key: string) => template && forPixel(template, key);
    return entry.channelOrder === 'perPixel'
      ? keys.flatMap((key) => entry.templateChannels.map((template) => fill(template, key)))
      : entry.templateChannels.flatMap((template) => keys.map((key) => fill(template, key)));
  });
}
