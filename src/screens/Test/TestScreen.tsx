import { Screen } from '../../components/shell/Screen';

export function TestScreen() {
  return <Screen title="Test / Merge" />;
}
