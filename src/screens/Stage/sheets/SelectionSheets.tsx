import { useSelection } from '../../../stores/selection';
import { showSheet, useStage } from '../stageState';
import { ArrangeSheet } from './ArrangeSheet';
import { FixtureOptions } from './FixtureOptions';
import { PinSheet } from './PinSheet';
import { ReaddressSheet } from './ReaddressSheet';

const SHEETS = { options: FixtureOptions, arrange: ArrangeSheet, readdress: ReaddressSheet, pin: PinSheet };

export function SelectionSheets() {
  const ids = useSelection((selection) => selection.ids);
  const sheet = useStage((stage) => stage.sheet);
  if (!sheet || ids.length === 0) return null;
  const Open = SHEETS[sheet];
  return <Open ids={ids} onClose={() => showSheet(null)} />;
}
