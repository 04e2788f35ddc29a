import { Screen } from '../../components/shell/Screen';

export function CsvImportScreen() {
  return <Screen title="CSV import" />;
}
