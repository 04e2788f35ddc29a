import { version } from '../../../package.json';
import { count } from '../../model/words';
import { platform } from '../../services/platform';
import { recentProblems } from '../../services/problemLog';
import { alertsOf } from '../../show/alerts';
import { useShow } from '../../stores/show';

/** What someone needs to find a fault from afar. It holds no project, picture or licence key. */
export function diagnosticText(): string {
  const store = useShow.getState();
  const { tier, network, media, status } = store;
  const nics = network.interfaces.map(({ name, kind, address }) => `${name} (${kind}) ${address}`);
  const results = [...new Set(status?.universes.map(({ result }) => result))];
  const sending =
    status?.idle ??
    `${count(status?.universes.length ?? 0, 'universe')} on ${status?.network.nic?.name ?? 'no interface'}`;
  const size = media?.size && `${media.size.width}×${media.size.height}`;
  return [
    `Dapple ${version}, tier ${tier}`,
    ...(platform().describeDevice?.() ?? [navigator.userAgent]),
    `Interfaces: ${nics.join(', ') || 'none'}`,
    `Output: ${status?.output ? [sending, ...results].join(', ') : 'off'}`,
    ...(media ? [`Source: ${[media.name, size, media.phase].filter(Boolean).join(', ')}`] : []),
    ...[...alertsOf(store)].map(({ title, detail }) => `${title}: ${detail}`),
    ...recentProblems(),
  ].join('\n');
}
