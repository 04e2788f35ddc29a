import { SwitchRow } from '../../components/kit/Row';
import { numberingOf } from '../../fixtures/csv/numbering';
import type { PreviewRow } from '../../fixtures/csv/preview';
import { setCountsFromZero } from './sheetChoices';

/** Shown for a sheet that says Art-Net or has a universe 0. */
export function NumberingSwitch({ rows, countsFromZero }: { rows: PreviewRow[]; countsFromZero?: boolean }) {
  const numbering = numberingOf(rows, countsFromZero);
  return (
    numbering && (
      <SwitchRow
        label="Universes count from 0"
        detail={numbering.message}
        value={numbering.countsFromZero}
        onChange={setCountsFromZero}
        className="rounded-card border-2 border-warning bg-card px-3 py-2"
      />
    )
  );
}
