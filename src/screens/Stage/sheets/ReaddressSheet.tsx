import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { formatSpan, spanOf } from '../../../components/fixture/patchWords';
import { StartFields } from '../../../components/fixture/StartFields';
import { Button } from '../../../components/kit/Button';
import { Notice } from '../../../components/kit/Notice';
import { Sheet } from '../../../components/kit/Sheet';
import type { Address } from '../../../model/address';
import { findFixture, readdress } from '../../../model/edits';
import { messageOf } from '../../../model/fault';
import { patchOf } from '../../../model/patch';
import type { Project } from '../../../model/types';
import { count } from '../../../model/words';
import { edit, useProject } from '../../../stores/project';
import type { SelectionSheetProps } from './props';

/** What readdressing would do, worked out on a copy. */
function forecast(project: Project, ids: readonly string[], start: Address): ComponentProps<typeof Notice> {
  try {
    const { byId } = patchOf(readdress(project, ids, start), 'pro');
    const patched = ids.flatMap((id) => byId.get(id) ?? []);
    const message = `${count(ids.length, 'fixture')} will take ${formatSpan(spanOf(patched))}, in the order in which you selected them.`;
    const other = findFixture(project, patched.find(({ overlaps }) => overlaps)?.overlaps ?? null);
    return other ? { kind: 'warning', message: `${message} That overlaps ${other.name}.` } : { message };
  } catch (fault) {
    return { kind: 'error', message: messageOf(fault) };
  }
}

export function ReaddressSheet({ ids, onClose }: SelectionSheetProps) {
  const project = useProject((whole) => whole);
  const lead = findFixture(project, ids[0]);
  const [start, setStart] = useState({ universe: lead?.startUniverse ?? 1, address: lead?.startAddress ?? 1 });
  const notice = forecast(project, ids, start);

  function confirm() {
    onClose();
    edit((now) => readdress(now, ids, start));
  }

  return (
    <Sheet title="Readdress" onClose={onClose}>
      <View className="flex-row gap-2">
        <StartFields value={start} onChange={setStart} />
      </View>
      <Notice {...notice} />
      <Button
        kind="primary"
        label={`Run on from ${start.universe}/${start.address}`}
        disabled={notice.kind === 'error'}
        onPress={confirm}
      />
    </Sheet>
  );
}
