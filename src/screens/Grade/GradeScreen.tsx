import { Screen } from '../../components/shell/Screen';

export function GradeScreen() {
  return <Screen title="Grade" />;
}
