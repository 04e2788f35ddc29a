import { Screen } from '../../components/shell/Screen';

export function LicenceScreen() {
  return <Screen title="Licence" />;
}
