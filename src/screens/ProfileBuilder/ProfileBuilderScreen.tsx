import { Screen } from '../../components/shell/Screen';

export function ProfileBuilderScreen() {
  return <Screen title="Profile builder" />;
}
