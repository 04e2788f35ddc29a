import { useState } from 'react';
import { View } from 'react-native';

import { forecast } from '../../../components/fixture/forecast';
import { StartFields } from '../../../components/fixture/StartFields';
import { Button } from '../../../components/kit/Button';
import { Notice } from '../../../components/kit/Notice';
import { Sheet } from '../../../components/kit/Sheet';
import { Text } from '../../../components/kit/Text';
import { findFixture, readdress } from '../../../model/edits';
import { count } from '../../../model/words';
import { edit, useProject } from '../../../stores/project';
import type { SelectionSheetProps } from './props';

export function ReaddressSheet({ ids, onClose }: SelectionSheetProps) {
  const project = useProject((whole) => whole);
  const lead = findFixture(project, ids[0]);
  const [start, setStart] = useState({ universe: lead?.startUniverse ?? 1, address: lead?.startAddress ?? 1 });
  const own = new Set(ids);
  const notice = forecast(
    () => readdress(project, ids, start),
    (id) => own.has(id),
  );

  function confirm() {
    onClose();
    edit((now) => readdress(now, ids, start));
  }

  return (
    <Sheet title="Readdress" onClose={onClose}>
      <Text
        variant="caption"
        tone="muted"
      >{`${count(ids.length, 'fixture')}, one after another in the order in which you selected them.`}</Text>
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
