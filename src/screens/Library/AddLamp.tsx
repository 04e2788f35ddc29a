import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import { usePictureAspect } from '../../components/picture/usePictureAspect';
import { isOwn, type Lamp } from '../../fixtures/catalogue';
import { defaultGrid, hasFixedCells, type Grid } from '../../model/cells';
import { addFixtures, changeMode } from '../../model/edits';
import { RANGES } from '../../model/limits';
import type { Fixture } from '../../model/types';
import { edit } from '../../stores/project';
import { ModeList, modeOrFirst } from '../../components/library/ModeList';

interface Props {
  lamp: Lamp;
  /** The fixture that takes the chosen mode, where none is to be added. */
  replacing: Fixture | undefined;
  /** Called before leaving the screen. */
  onLeave(): void;
}

/** Chooses a lamp's mode, and puts it on the Stage. */
export function AddLamp({ lamp, replacing, onLeave }: Props) {
  const navigation = useNavigation();
  const aspect = usePictureAspect();
  const [modeName, setModeName] = useState(replacing?.modeName);
  const [quantity, setQuantity] = useState(1);
  const [sides, setSides] = useState<Partial<Grid>>({});

  const mode = modeOrFirst(lamp, modeName);
  const choice = { profile: lamp.profile(), modeName: mode.name };
  const isGridFree = !hasFixedCells(choice.profile, mode) && mode.pixelChannels.length > 0;
  const grid = { ...defaultGrid(mode), ...(isGridFree && sides) };

  function confirm() {
    const isDone = edit((project) =>
      replacing
        ? changeMode(project, replacing.id, choice)
        : addFixtures(project, { ...choice, grid, count: quantity, aspect }),
    );
    if (!isDone) return;
    onLeave();
    navigation.dispatch(replacing ? StackActions.pop() : StackActions.popTo('Stage'));
  }

  function editProfile() {
    onLeave();
    navigation.navigate('ProfileBuilder', { profileId: lamp.id });
  }

  const field = { range: RANGES.cells, className: 'flex-1' };
  return (
    <View className="shrink gap-3">
      <ModeList lamp={lamp} mode={mode} onChange={setModeName} />
      {isOwn(lamp) && <Button label="Edit profile" onPress={editProfile} />}
      <View className="flex-row items-end gap-2">
        {!replacing && isGridFree && (
          <>
            <NumberField
              {...field}
              label="Columns"
              value={grid.pixelCols}
              onChange={(pixelCols) => setSides((old) => ({ ...old, pixelCols }))}
            />
            <NumberField
              {...field}
              label="Rows"
              value={grid.pixelRows}
              onChange={(pixelRows) => setSides((old) => ({ ...old, pixelRows }))}
            />
          </>
        )}
        {!replacing && <NumberField {...field} label="Quantity" value={quantity} onChange={setQuantity} />}
        <View className="flex-1">
          <Button kind="primary" label={replacing ? 'Use this mode' : 'Add'} onPress={confirm} />
        </View>
      </View>
    </View>
  );
}
