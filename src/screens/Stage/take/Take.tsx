import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useMakeLive, useSourceOnLamps } from '../../../components/source/live';
import { hasTime } from '../../../components/source/numbers';
import { SourceStrip } from '../../../components/source/SourceStrip';
import { RANGES } from '../../../model/limits';
import { useProject } from '../../../stores/project';
import { useShow } from '../../../stores/show';
import { changeTake } from './changeTake';
import { SharedNumber } from './TakeNumber';
import { Transport } from './Transport';
import { KEEPS_CUES, useTakeKeys } from './useTakeKeys';

function Fade() {
  const value = useProject(({ project }) => project.fade);
  const fromConsole = useShow(({ status }) => status?.input.fade ?? null);
  const onChange = (fade: number) => changeTake({ fade });
  const spec = { label: 'Fade', value, range: RANGES.fade, unit: 's', decimals: 1, onChange };
  return <SharedNumber spec={spec} channel="Fade" fromConsole={fromConsole} />;
}

/** The transport, the sources' tiles and Fade. Under `memo`, React would never refresh its keys' handler. */
export function Take({ hasRoom, isNarrow }: { hasRoom: boolean; isNarrow: boolean }) {
  const navigation = useNavigation();
  const source = useSourceOnLamps();
  const anyMoves = useProject(({ sources }) => sources.some(hasTime));
  const makeLive = useMakeLive();
  useTakeKeys(makeLive);
  if (!source) return null;
  return (
    <View role="group" aria-label="Take" {...KEEPS_CUES} className={hasRoom ? 'gap-2' : 'gap-1'}>
      {anyMoves && <Transport source={source} hasRoom={hasRoom} isNarrow={isNarrow} />}
      <View className="flex-row gap-1">
        <SourceStrip
          currentId={source.id}
          isLarge={hasRoom}
          onPress={makeLive}
          onLongPress={({ id }) => navigation.navigate('Source', { sourceId: id })}
          onAdd={() => navigation.navigate('Source', { sourceId: null })}
        />
        <Fade />
      </View>
    </View>
  );
}
