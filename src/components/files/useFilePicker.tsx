import { useState, type ReactNode } from 'react';

import type { Picked } from '../../protocol/show';
import { platform, type PickKind } from '../../services/platform';
import { FileSheet, type FolderCheck } from './FileSheet';

interface FilePicker {
  /** Resolves to null when the user cancels. The system's picker takes no check. */
  pick(kind: PickKind, checkFolder?: FolderCheck): Promise<Picked | null>;
  /** Goes among the screen's children. */
  sheet: ReactNode;
}

interface Question {
  kind: PickKind;
  checkFolder?: FolderCheck;
  answer(file: Picked | null): void;
}

/** The system's picker on a phone, and Dapple's own sheet on a computer. */
export function useFilePicker(): FilePicker {
  const [asked, setAsked] = useState<Question | null>(null);
  const { files } = platform();
  if (files.by === 'system') return { pick: (kind) => files.pick(kind), sheet: null };
  return {
    pick: (kind, checkFolder) => new Promise((answer) => setAsked({ kind, checkFolder, answer })),
    sheet: asked && (
      <FileSheet
        kind={asked.kind}
        list={(folder) => files.list(folder, asked.kind)}
        checkFolder={asked.checkFolder}
        onDone={(file) => {
          setAsked(null);
          asked.answer(file);
        }}
      />
    ),
  };
}
