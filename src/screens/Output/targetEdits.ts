import type { FoundNode } from '../../engine/transport';
import { outputSchema } from '../../model/schema/project';
import {
  EVERYONE,
  impliedProtocol,
  protocolOf,
  readTarget,
  takes,
  tidyAddress,
  usualProtocol,
  type Target,
} from '../../model/target';
import type { OutputConfig, WrittenTarget } from '../../model/types';
import { formatUniverses } from '../../model/universeList';

/** A target as it is typed. */
export type Draft = Omit<Target, 'universes'> & { universes: string };

export interface Refusal {
  field: keyof Draft;
  error: string;
}

export type Outcome = { targets: WrittenTarget[] } | Refusal;

type Routing = Pick<OutputConfig, 'protocol' | 'targets'>;

export const EMPTY_DRAFT: Draft = { address: '', name: '', protocol: null, universes: '' };

const SUBJECTS = { address: 'A target', name: 'A name', protocol: 'The protocol', universes: 'Universes' };

export const draftOf = (target: Target): Draft => ({ ...target, universes: formatUniverses(target.universes ?? []) });

export const targetFor = ({ address, name, universes }: FoundNode): Target => ({
  address,
  name,
  protocol: 'artnet',
  universes,
});

const keyOf = (target: Omit<Target, 'universes'>, output: Routing) =>
  `${protocolOf(target, output)} ${tidyAddress(target.address)}`;

/** The place of the target with the same address and protocol, or -1. */
export const indexOfTarget = (output: Routing, wanted: Omit<Target, 'universes'>): number =>
  output.targets.findIndex((target) => keyOf(readTarget(target), output) === keyOf(wanted, output));

/** Adds a draft, or puts it in place of the target at `index`. A pasted list of addresses is taken whole or not at all. */
export function putTarget(output: Routing, draft: Draft, index = output.targets.length): Outcome {
  const others = output.targets.filter((_, at) => at !== index);
  const addresses = (draft.address.match(/[^\s,;]+/g) ?? ['']).map((word) => tidyAddress(word) ?? word);
  const added = [...new Set(addresses)]
    .map((address) => ({
      ...draft,
      address,
      name: draft.name.trim(),
      protocol: impliedProtocol(address) ? null : draft.protocol,
    }))
    .filter((target) => indexOfTarget({ ...output, targets: others }, target) < 0);
  if (added.length === 0) return { field: 'address', error: 'This is already a target.' };

  const { data, error } = outputSchema.shape.targets.safeParse([
    ...others.slice(0, index),
    ...added,
    ...others.slice(index),
  ]);
  if (!error) return { targets: data };
  const [{ path, message }] = error.issues;
  const field = path[1] as keyof Draft | undefined;
  return { field: field ?? 'address', error: `${field ? SUBJECTS[field] : 'Targets'} ${message}.` };
}

/** A first target ends multicast or broadcast. This target keeps that going for the universes that it would leave out. */
export function targetForTheRest(before: Routing, targets: WrittenTarget[], inUse: number[]) {
  const universes = inUse.filter((universe) => !targets.some((target) => takes(readTarget(target), universe)));
  if (before.targets.length > 0 || universes.length === 0) return null;
  return { ...readTarget(EVERYONE[usualProtocol(before)]), universes };
}
