import { Screen } from '../../components/shell/Screen';

export function SourceScreen() {
  return <Screen title="Source" />;
}
