/** Modes in the order of their numbers, as on the lamp's own menu. If any name starts with none, they stay as they are. */
export function inNumberOrder<T extends { name: string }>(modes: readonly T[]): readonly T[] {
  const numberOf = ({ name }: T) => Number(/^(\d+):/.exec(name)?.[1]);
  return modes.some((mode) => Number.isNaN(numberOf(mode)))
    ? modes
    : [...modes].sort((a, b) => numberOf(a) - numberOf(b));
}
