import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { usePictureAspect } from '../../components/picture/usePictureAspect';
import { isOwn, type Lamp } from '../../fixtures/catalogue';
import { defaultGrid, type Grid } from '../../model/cells';
import { addFixtures, carryOver, changeMode, hasFreeGrid } from '../../model/edits';
import { RANGES } from '../../model/limits';
import type { Fixture } from '../../model/types';
import { edit, useProject } from '../../stores/project';
import { CHIPS } from '../../theme/tokens';
import { ModeList, modeOrFirst } from '../../components/library/ModeList';

/** What has been chosen for a lamp. The screen holds it, since turning a tablet moves it between a pane and a sheet. */
export interface Choices extends Partial<Grid> {
  modeName?: string;
  quantity?: number;
}

interface Props {
  lamp: Lamp;
  choices: Choices;
  onChoose(changed: Choices): void;
  /** The fixture that takes the chosen mode, where none is to be added. */
  replacing: Fixture | undefined;
  /** Called before leaving the screen. */
  onLeave(): void;
}

/** Chooses a lamp's mode, and puts it on the Stage. */
export function AddLamp({ lamp, choices, onChoose, replacing, onLeave }: Props) {
  const navigation = useNavigation();
  const aspect = usePictureAspect();
  const profiles = useProject((project) => project.profiles);
  const { modeName = replacing?.modeName, quantity = 1, ...sides } = choices;

  const mode = modeOrFirst(lamp, modeName);
  const choice = { profile: lamp.profile(), modeName: mode.name };
  const isGridFree = hasFreeGrid(choice.profile, mode);
  const kept = replacing && carryOver({ profiles }, replacing, choice);
  const dropped = kept?.dropped.map(({ name, type }) => name || CHIPS[type].name).join(', ');
  const grid = { ...(kept?.grid ?? defaultGrid(mode)), ...(isGridFree && sides) };

  function confirm() {
    const isDone = edit((project) =>
      replacing
        ? changeMode(project, replacing.id, { ...choice, grid })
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
      <ModeList lamp={lamp} mode={mode} onChange={(name) => onChoose({ modeName: name })} />
      {!!dropped && <Notice kind="warning" message={`This mode won’t keep the values set by hand for ${dropped}.`} />}
      {isOwn(lamp) && <Button label="Edit profile" onPress={editProfile} />}
      <View className="flex-row items-end gap-2">
        {isGridFree && (
          <>
            <NumberField
              {...field}
              label="Columns"
              value={grid.pixelCols}
              onChange={(pixelCols) => onChoose({ pixelCols })}
            />
            <NumberField
              {...field}
              label="Rows"
              value={grid.pixelRows}
              onChange={(pixelRows) => onChoose({ pixelRows })}
            />
          </>
        )}
        {!replacing && (
          <NumberField
            {...field}
            label="Quantity"
            value={quantity}
            onChange={(count) => onChoose({ quantity: count })}
          />
        )}
        <View className="flex-1">
          <Button kind="primary" label={replacing ? 'Use this mode' : 'Add'} onPress={confirm} />
        </View>
      </View>
    </View>
  );
}
