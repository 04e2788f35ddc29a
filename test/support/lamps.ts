import { catalogue } from '../../src/fixtures/catalogue';
import type { Mode } from '../../src/model/types';

/** One of each of the library's modes that differ in more than their names and their number of repeats. */
export function distinctModes(): { id: string; mode: Mode }[] {
  const byShape = new Map<string, { id: string; mode: Mode }>();
  for (const lamp of catalogue()) {
    for (const mode of lamp.profile().modes) {
      const channels = mode.channels.map(({ type, role, fineOf, cell, inverted, bands }) => [
        role ?? type,
        fineOf,
        cell,
        inverted,
        bands?.map(({ dmx }) => dmx),
      ]);
      const shape = `${mode.pixelChannels} ${channels}`;
      if (!byShape.has(shape)) byShape.set(shape, { id: lamp.id, mode });
    }
  }
  return [...byShape.values()];
}
