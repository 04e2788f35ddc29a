import { hasTarget, protocolsFor } from '../../../src/model/target';
import type { Project } from '../../../src/model/types';
import { PROTOCOL_NAMES } from '../../../src/model/words';

export function nameProtocols(universes: number[], { output }: Project): string {
  const taken = universes.filter((universe) => hasTarget(universe, output));
  const protocols = new Set(
    (taken.length > 0 ? taken : universes).flatMap((universe) => protocolsFor(universe, output)),
  );
  return [...protocols].map((protocol) => PROTOCOL_NAMES[protocol]).join(' and ');
}
