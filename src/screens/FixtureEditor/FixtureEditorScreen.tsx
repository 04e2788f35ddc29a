import { Screen } from '../../components/shell/Screen';

export function FixtureEditorScreen() {
  return <Screen title="Fixture Editor" />;
}
