import { outputSchema } from '../../model/schema/project';
import { parseTarget, TARGET_HINT } from '../../model/target';

/** Adds the typed or pasted addresses, all or none. */
export function addTargets(targets: string[], text: string): { targets: string[] } | { error: string } {
  const all = new Set(targets);
  for (const word of text.match(/[^\s,;]+/g) ?? ['']) {
    const target = parseTarget(word);
    if (!target) return { error: `A target ${TARGET_HINT}.` };
    all.add(target.port === null ? target.address : `${target.address}:${target.port}`);
  }
  if (all.size === new Set(targets).size) return { error: 'This is already a target.' };
  const { data, error } = outputSchema.shape.targets.safeParse([...all]);
  return error ? { error: `Targets ${error.issues[0].message}.` } : { targets: data };
}
