import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import type { Lamp } from '../../fixtures/catalogue';
import type { Mode } from '../../model/types';
import { LampList } from './LampList';
import { ModeList, modeOrFirst } from './ModeList';
import { useCatalogue } from './useCatalogue';

interface Props {
  title: string;
  /** Opens at this lamp's modes. */
  firstLampId?: string;
  firstSearch?: string;
  /** The mode that a lamp's list opens at, where that is not its first. */
  firstModeOf?(lamp: Lamp): string | undefined;
  /** Offered under the list, for a lamp that is not in it. */
  onBuild?(): void;
  onPick(lamp: Lamp, mode: Mode): void;
  /** Called on cancelling, and also before `onPick`. */
  onClose(): void;
}

/** The library in a sheet, for screens that need a mode and not a new fixture. */
export function LampPicker({ title, firstLampId, firstSearch, firstModeOf, onBuild, onPick, onClose }: Props) {
  const lamps = useCatalogue();
  const [lampId, setLampId] = useState(firstLampId);
  const [modeName, setModeName] = useState<string>();
  const lamp = lamps.find(({ id }) => id === lampId);

  if (!lamp) {
    const footer = onBuild && (
      <Button label="Build a profile" icon="construct-outline" onPress={onBuild} className="flex-1" />
    );
    return (
      <Sheet full scroll={false} title={title} footer={footer} onClose={onClose}>
        <View className="flex-1 px-3 pt-3">
          <LampList lamps={lamps} firstSearch={firstSearch} onPick={setLampId} />
        </View>
      </Sheet>
    );
  }

  const mode = modeOrFirst(lamp, modeName ?? firstModeOf?.(lamp));
  function showLamps() {
    setLampId(undefined);
    setModeName(undefined);
  }
  const footer = (
    <>
      <Button label="Another lamp" onPress={showLamps} className="flex-1" />
      <Button
        kind="primary"
        label="Use this mode"
        className="flex-1"
        onPress={() => {
          onClose();
          onPick(lamp, mode);
        }}
      />
    </>
  );
  return (
    <Sheet scroll={false} title={lamp.name} footer={footer} onClose={onClose}>
      <View className="shrink p-3">
        <ModeList lamp={lamp} mode={mode} onChange={setModeName} />
      </View>
    </Sheet>
  );
}
