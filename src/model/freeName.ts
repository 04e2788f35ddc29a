/** People, and many drives, take names that differ only in letter case for one. */
const plain = (name: string) => name.normalize().toLowerCase();

/** `stem`, or `stem 2` and so on if that is taken. */
export function freeName(taken: readonly string[], stem: string, extension = ''): string {
  const names = new Set(taken.map(plain));
  let name = stem + extension;
  for (let number = 2; names.has(plain(name)); number++) name = `${stem} ${number}${extension}`;
  return name;
}

/** "Group 3" after two others, or the next number that is free. */
export function nextName(noun: string, others: readonly { name: string }[]): string {
  const names = new Set(others.map(({ name }) => plain(name)));
  let number = others.length + 1;
  while (names.has(plain(`${noun} ${number}`))) number++;
  return `${noun} ${number}`;
}
