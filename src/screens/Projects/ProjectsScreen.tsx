import { Screen } from '../../components/shell/Screen';

export function ProjectsScreen() {
  return <Screen title="Projects" />;
}
