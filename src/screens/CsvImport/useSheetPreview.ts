import { useMemo, useState } from 'react';

import { guessColumns, type Columns } from '../../fixtures/csv/columns';
import { createLampMatcher, lampKey, type LampText } from '../../fixtures/csv/lamps';
import { previewRows, type LampChoice } from '../../fixtures/csv/preview';
import { readPatchSheet, type PatchSheet } from '../../fixtures/csv/sheet';
import { messageOf } from '../../model/fault';
import type { Picked } from '../../show/api';
import { show } from '../../stores/show';
import { useCatalogue } from '../../components/library/useCatalogue';

/** A lamp picked for an unknown type. One that is being built has no mode yet, and counts once it is saved. */
interface LampPick {
  lampId: string;
  modeName?: string;
}

interface Opened {
  fileName: string;
  sheet: PatchSheet;
  columns: Columns;
  picks: ReadonlyMap<string, LampPick>;
}

/** A patch sheet's rows, as the user's columns and lamp choices read them. */
export function useSheetPreview() {
  const lamps = useCatalogue();
  const matchLamp = useMemo(() => createLampMatcher(lamps), [lamps]);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [isReading, setReading] = useState(false);
  const [fault, setFault] = useState<string | null>(null);

  const rows = useMemo(() => {
    if (!opened) return [];
    const chosen = new Map<string, LampChoice>();
    for (const [key, { lampId, modeName }] of opened.picks) {
      const lamp = lamps.find(({ id }) => id === lampId);
      if (lamp) chosen.set(key, { lamp, modeName: modeName ?? lamp.modes[0].name });
    }
    return previewRows(opened.sheet, opened.columns, matchLamp, chosen);
  }, [opened, lamps, matchLamp]);

  /** Resolves to whether the file could be read. If not, the sheet before it stays. */
  async function open(file: Picked): Promise<boolean> {
    setReading(true);
    setFault(null);
    try {
      const sheet = readPatchSheet(await show().readSheet(file));
      setOpened({ fileName: file.name, sheet, columns: guessColumns(sheet, matchLamp), picks: new Map() });
      return true;
    } catch (error) {
      setFault(messageOf(error));
      return false;
    } finally {
      setReading(false);
    }
  }

  const setColumns = (columns: Columns) => setOpened((old) => old && { ...old, columns });
  const pickLamp = (written: LampText, pick: LampPick) =>
    setOpened((old) => old && { ...old, picks: new Map(old.picks).set(lampKey(written), pick) });
  return { opened, rows, lamps, isReading, fault, open, setColumns, pickLamp };
}
