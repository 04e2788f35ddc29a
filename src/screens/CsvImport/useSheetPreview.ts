import { useMemo, useState } from 'react';

import { useCatalogue } from '../../components/library/useCatalogue';
import { guessColumns, type Columns } from '../../fixtures/csv/columns';
import { createLampMatcher } from '../../fixtures/csv/lamps';
import { usuallyCountsFromZero } from '../../fixtures/csv/numbering';
import { withOwnColumns } from '../../fixtures/csv/ownSheet';
import { previewRows, type LampChoice } from '../../fixtures/csv/preview';
import { reviewRows } from '../../fixtures/csv/review';
import { readPatchSheet, type PatchSheet } from '../../fixtures/csv/sheet';
import { messageOf } from '../../model/fault';
import type { Picked } from '../../protocol/show';
import { useProject } from '../../stores/project';
import { show } from '../../stores/show';
import { startSheet, useSheetChoices } from './sheetChoices';

interface Opened {
  file: Picked;
  sheet: PatchSheet;
  guessed: Columns;
}

/** A patch sheet's rows, as the user's choices read them. */
export function useSheetPreview() {
  const lamps = useCatalogue();
  const matchLamp = useMemo(() => createLampMatcher(lamps), [lamps]);
  const project = useProject((whole) => whole);
  const choices = useSheetChoices();
  const { picks, addresses, ticks, countsFromZero = usuallyCountsFromZero(project) } = choices;
  const [opened, setOpened] = useState<Opened | null>(null);
  const [isReading, setReading] = useState(false);
  const [fault, setFault] = useState<string | null>(null);

  const columns = useMemo(() => opened && { ...opened.guessed, ...choices.columns }, [opened, choices.columns]);
  const read = useMemo(() => {
    if (!opened || !columns) return [];
    const chosen = new Map<string, LampChoice>();
    for (const [key, { lampId, modeName }] of picks) {
      const lamp = lamps.find(({ id }) => id === lampId);
      const mode = lamp?.modes.find(({ name }) => name === (modeName ?? name));
      if (lamp && mode) chosen.set(key, { lamp, modeName: mode.name });
    }
    return previewRows(opened.sheet, columns, matchLamp, { lamps: chosen, addresses, countsFromZero });
  }, [opened, columns, picks, addresses, countsFromZero, lamps, matchLamp]);
  const rows = useMemo(() => reviewRows(read, project, ticks), [read, project, ticks]);

  /** Resolves to whether the file could be read. If not, the sheet before it stays. */
  async function open(file: Picked): Promise<boolean> {
    setReading(true);
    setFault(null);
    try {
      const sheet = withOwnColumns(readPatchSheet(await show().readSheet(file)));
      const guessed = guessColumns(sheet, matchLamp);
      startSheet(file.name, sheet);
      setOpened({ file, sheet, guessed });
      return true;
    } catch (error) {
      setFault(messageOf(error));
      return false;
    } finally {
      setReading(false);
    }
  }

  return { opened, columns, rows, countsFromZero, lamps, isReading, fault, open };
}
