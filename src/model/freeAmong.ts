/** The name itself, or with the first number that makes it one of its own. */
export function freeAmong(taken: string[], name: string): string {
  let free = name;
  for (let number = 2; taken.includes(free); number++) free = `${name} ${number}`;
  return free;
}
