import { Screen } from '../../components/shell/Screen';

export function LibraryScreen() {
  return <Screen title="Fixture library" />;
}
