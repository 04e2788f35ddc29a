import { StackActions, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { forecast } from '../../components/fixture/forecast';
import { StartFields } from '../../components/fixture/StartFields';
import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import { channelName } from '../../components/kit/chipOf';
import { Notice } from '../../components/kit/Notice';
import { SwitchRow } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { ModeList, modeOrFirst } from '../../components/library/ModeList';
import { usePictureAspect } from '../../components/picture/usePictureAspect';
import { DeleteProfileButton } from '../../components/library/DeleteProfile';
import { isOwn, type Lamp } from '../../fixtures/catalogue';
import type { Address } from '../../model/address';
import { cellCount, defaultGrid, type Grid } from '../../model/cells';
import {
  addFixtures,
  carryOver,
  changeMode,
  hasFreeGrid,
  namesFor,
  usualStart,
  type Addition,
} from '../../model/edits';
import { RANGES } from '../../model/limits';
import { nextFreeAddress } from '../../model/patch';
import type { Fixture } from '../../model/types';
import { usePatch } from '../../stores/patch';
import { edit, useProject } from '../../stores/project';
import { useIsShort } from '../../theme/useIsShort';
import { rememberAdded, useLastAdded } from './lastAdded';

/** What has been chosen for a lamp. The screen holds it, since turning a tablet moves it between a pane and a sheet. */
export interface Choices extends Partial<Grid> {
  modeName?: string;
  name?: string;
  quantity?: number;
  start?: Address;
  wholePixels?: boolean;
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

/** The names and channels that Add would give. */
function Outcome({ addition }: { addition: Required<Addition> }) {
  const project = useProject((whole) => whole);
  const { profile, modeName, count, wholePixels } = addition;
  const { pixelCols, pixelRows, universe, address } = { ...addition.grid, ...addition.start };
  // Without the name, so that typing one does not patch thousands of cells for each letter.
  const { kind, message } = useMemo(() => {
    const tried = {
      profile,
      modeName,
      count,
      wholePixels,
      grid: { pixelCols, pixelRows },
      start: { universe, address },
    };
    return forecast(
      () => addFixtures(project, tried),
      (_, place) => place >= project.fixtures.length,
    );
  }, [project, profile, modeName, count, wholePixels, pixelCols, pixelRows, universe, address]);
  const names = namesFor(project.fixtures, addition);
  const named = count === 1 ? names[0] : `${names[0]} to ${names[count - 1].split(' ').at(-1)}`;
  return (
    <Text variant="caption" tone={kind === 'info' ? 'muted' : 'alarm'} className="flex-[2]">
      {kind === 'info' ? `${named}\n${message}` : message}
    </Text>
  );
}

/** Chooses a lamp's mode, name and address, and puts it on the Stage. */
export function AddLamp({ lamp, choices, onChoose, replacing, onLeave }: Props) {
  const navigation = useNavigation();
  const aspect = usePictureAspect();
  const isShort = useIsShort();
  const profiles = useProject((project) => project.profiles);
  const free = nextFreeAddress(usePatch());
  const remembered = useLastAdded(lamp.id);
  const chosen: Choices = { ...(replacing ? { modeName: replacing.modeName } : remembered), ...choices };

  const mode = modeOrFirst(lamp, chosen.modeName);
  const choice = { profile: lamp.profile(), modeName: mode.name };
  const isGridFree = hasFreeGrid(choice.profile, mode);
  const kept = replacing && carryOver({ profiles }, replacing, choice);
  const dropped = kept?.dropped.map(channelName).join(', ');
  const usual = kept?.grid ?? defaultGrid(mode);
  const { pixelCols = usual.pixelCols, pixelRows = usual.pixelRows } = isGridFree ? chosen : usual;
  const grid = { pixelCols, pixelRows };
  const isGrid = isGridFree && cellCount(grid) > 1;
  const wholePixels = isGrid && !!chosen.wholePixels;
  const { name = '', quantity = 1, start = usualStart(free, { ...choice, mode }, grid) } = chosen;
  const addition = { ...choice, grid, name, start, wholePixels, count: quantity, aspect };

  function confirm() {
    const isDone = edit((project) =>
      replacing ? changeMode(project, replacing.id, { ...choice, grid }) : addFixtures(project, addition),
    );
    if (!isDone) return;
    const { modeName } = choice;
    if (!replacing) rememberAdded({ lampId: lamp.id, modeName, name, ...(isGrid && { ...grid, wholePixels }) });
    onLeave();
    navigation.dispatch(replacing ? StackActions.pop() : StackActions.popTo('Stage'));
  }

  function editProfile() {
    onLeave();
    navigation.navigate('ProfileBuilder', { profileId: lamp.id });
  }

  const countField = (label: string, field: keyof Grid | 'quantity', value: number) => (
    <NumberField
      label={label}
      value={value}
      range={RANGES.cells}
      onChange={(typed) => onChoose({ [field]: typed })}
      className="flex-1"
    />
  );
  return (
    <View className={clsx('shrink gap-3', isShort ? 'flex-row' : 'flex-col')}>
      <View className={clsx('shrink gap-3 overflow-hidden', isShort && 'flex-1')}>
        <ModeList lamp={lamp} mode={mode} onChange={(modeName) => onChoose({ modeName })} />
        {lamp.source === 'gdtf' ? (
          <DeleteProfileButton lamp={lamp} />
        ) : (
          isOwn(lamp) && <Button label="Edit profile" onPress={editProfile} />
        )}
      </View>
      <ScrollView
        className={isShort ? 'flex-1' : 'shrink-0 grow-0'}
        contentContainerClassName="gap-2"
        keyboardShouldPersistTaps="handled"
      >
        {!!dropped && <Notice kind="warning" message={`This mode won’t keep the values set by hand for ${dropped}.`} />}
        {!replacing && (
          <View className="flex-row gap-2">
            <TextField
              label="Name"
              value={name}
              placeholder={choice.profile.name}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={(typed) => onChoose({ name: typed })}
              className="flex-[3]"
            />
            {countField('Quantity', 'quantity', quantity)}
          </View>
        )}
        <View className="flex-row gap-2">
          {!replacing && <StartFields value={start} onChange={(typed) => onChoose({ start: typed })} />}
          {isGridFree && countField('Columns', 'pixelCols', pixelCols)}
          {isGridFree && countField('Rows', 'pixelRows', pixelRows)}
        </View>
        {!replacing && isGrid && (
          <SwitchRow
            label="Keep pixels whole"
            detail={wholePixels ? 'No pixel lies in two universes.' : 'Channels run on past 512.'}
            value={wholePixels}
            onChange={(on) => onChoose({ wholePixels: on })}
          />
        )}
        <View className="flex-row items-center gap-2 pt-1">
          {!replacing && <Outcome addition={addition} />}
          <Button kind="primary" label={replacing ? 'Use this mode' : 'Add'} onPress={confirm} className="flex-1" />
        </View>
      </ScrollView>
    </View>
  );
}
