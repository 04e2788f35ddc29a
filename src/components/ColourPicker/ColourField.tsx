import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { intensityOf } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { shortfallOf, type Reach } from '../../colour/reach';
import { Text } from '../kit/Text';
import { ColourPicker } from './ColourPicker';
import { FollowNote } from './FollowNote';
import { Note } from './Note';
import { useDraft, useNewPick } from './pick';
import { SwatchTile } from './SwatchTile';

interface Props {
  label: string;
  colour: Colour;
  /** Hand `step` to `edit`: Cancel and undo depend on it. */
  onChange(colour: Colour, step: object): void;
}

const PICTURE: Reach = { primaries: '709' };

function GamutNote() {
  const shortfall = useDraft(({ colour }) =>
    intensityOf(colour) === 0 ? 'Intensity is 0%, so the colour is black.' : shortfallOf(colour, PICTURE),
  );
  return shortfall ? (
    <Note text={shortfall} />
  ) : (
    <Note icon="image-outline" text="A colour of the picture, in Rec.709." />
  );
}

function PicturePicker({
  label,
  colour,
  onChange,
  isOnLamps,
  onClose,
}: Props & { isOnLamps: boolean; onClose(): void }) {
  const pick = useNewPick({ colour }, (draft, step) => onChange(draft.colour, step));
  const notes = (
    <>
      <GamutNote />
      {isOnLamps ? <FollowNote /> : <Note icon="eye-outline" text="This source isn’t live, so no lamp changes." />}
    </>
  );
  return <ColourPicker title={label} pick={pick} reach={PICTURE} ofPicture notes={notes} onClose={onClose} />;
}

const useOpened = create<{ field?: Props }>(() => ({}));
const close = () => useOpened.setState({ field: undefined });

/** Shows the picker for a screen's colour fields. It stands apart from them, since they move when a tablet turns. */
export function ColourFieldHost({ isOnLamps }: { isOnLamps: boolean }) {
  const { field } = useOpened();
  useEffect(() => close, []);
  return field && <PicturePicker {...field} isOnLamps={isOnLamps} onClose={close} />;
}

/** A generator's colour, as a row whose swatch opens the picker. */
export function ColourField(props: Props) {
  return (
    <View className="grow flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {props.label}
      </Text>
      <SwatchTile
        label={props.label}
        colour={props.colour}
        className="w-44"
        onPress={() => useOpened.setState({ field: props })}
      />
    </View>
  );
}
