import { useState } from 'react';

import { messageOf } from '../../model/fault';
import { show } from '../../stores/show';
import { useFilePicker } from '../files/useFilePicker';
import { Button } from '../kit/Button';

interface Props {
  onImported(lampId: string): void;
  /** Called with null when another file is chosen. */
  onFault(message: string | null): void;
}

/** Adds a maker's file to the user's own lamps. */
export function ImportGdtf({ onImported, onFault }: Props) {
  const files = useFilePicker();
  const [isBusy, setBusy] = useState(false);

  async function importFile() {
    const file = await files.pick('gdtf');
    if (!file) return;
    onFault(null);
    setBusy(true);
    onImported(await show().importGdtf(file));
  }

  return (
    <>
      <Button
        label="Import GDTF"
        busy={isBusy}
        onPress={() =>
          void importFile()
            .catch((error) => onFault(messageOf(error)))
            .finally(() => setBusy(false))
        }
      />
      {files.sheet}
    </>
  );
}
