import { Screen } from '../../components/shell/Screen';

export function InputScreen() {
  return <Screen title="Input Control" />;
}
