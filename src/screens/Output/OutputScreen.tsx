import { Screen } from '../../components/shell/Screen';

export function OutputScreen() {
  return <Screen title="Output settings" />;
}
