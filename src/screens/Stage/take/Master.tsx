import { View } from 'react-native';

import { PERCENT } from '../../../components/keypad/entry';
import { Slider } from '../../../components/kit/Slider';
import { useProject } from '../../../stores/project';
import { changeTake } from './changeTake';
import { TakeNumber } from './TakeNumber';
import { KEEPS_CUES } from './useTakeKeys';

/** The app's own master: a number, with a slider where there is room. */
export function Master({ hasRoom }: { hasRoom: boolean }) {
  const value = useProject(({ project }) => 100 * project.master);
  const spec = { ...PERCENT, label: 'Master', value, onChange: (to: number) => changeTake({ master: to / 100 }) };
  return (
    <View {...KEEPS_CUES} className={hasRoom ? 'flex-[2] pr-3' : 'flex-row'}>
      {hasRoom ? (
        <Slider {...spec} compact increment={1} />
      ) : (
        <TakeNumber spec={spec} className="w-16 rounded-r-pill pr-1" />
      )}
    </View>
  );
}
