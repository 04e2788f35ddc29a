import { Screen } from '../../components/shell/Screen';

export function StageScreen() {
  return <Screen title="Stage" />;
}
