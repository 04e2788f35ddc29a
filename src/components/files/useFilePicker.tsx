import { useState, type ReactNode } from 'react';

import type { Picked } from '../../protocol/show';
import { platform, type PickKind } from '../../services/platform';
import { FileSheet } from './FileSheet';

interface FilePicker {
  /** Resolves to null when the user cancels. */
  pick(kind: PickKind): Promise<Picked | null>;
  /** Goes among the screen's children. */
  sheet: ReactNode;
}

/** The system's picker on a phone, and Dapple's own sheet on a computer. */
export function useFilePicker(): FilePicker {
  const [asked, setAsked] = useState<{ kind: PickKind; answer(file: Picked | null): void } | null>(null);
  const { files } = platform();
  if (files.by === 'system') return { pick: (kind) => files.pick(kind), sheet: null };
  return {
    pick: (kind) => new Promise((answer) => setAsked({ kind, answer })),
    sheet: asked && (
      <FileSheet
        kind={asked.kind}
        list={(folder) => files.list(folder, asked.kind)}
        onDone={(file) => {
          setAsked(null);
          asked.answer(file);
        }}
      />
    ),
  };
}
