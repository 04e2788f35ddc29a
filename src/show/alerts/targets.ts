import type { TargetHealth, TransportHealth } from '../../engine/transport';
import type { Alert } from '.';

/** The targets that levels may not be reaching. */
export function* targetAlerts({ targets }: TransportHealth): Generator<Alert> {
  const those = (wanted: TargetHealth['state']) =>
    targets.flatMap(({ title, state }) => (state === wanted ? title : [])).join(', ');
  const [unreachable, silent] = [those('unreachable'), those('silent')];
  if (unreachable) {
    const detail = `Packets don’t reach ${unreachable}. Check the address and the cable.`;
    yield { title: 'Target unreachable', detail, remedy: 'Output' };
  }
  if (silent) {
    const detail = `${silent} stopped answering. Check the power and the cable; levels are still sent.`;
    yield { title: 'Node not answering', detail, remedy: 'Output' };
  }
}
