import { Screen } from '../../components/shell/Screen';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
