import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button, IconButton } from '../../components/kit/Button';
import { channelName } from '../../components/kit/chipOf';
import { ChoiceField } from '../../components/kit/ChoiceField';
import { SwitchRow } from '../../components/kit/Row';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { channelNumbers } from '../../fixtures/describe';
import {
  changeChannel,
  coarseChoices,
  isFine,
  listsCells,
  moveChannel,
  removeChannel,
  type Draft,
  type DraftChannel,
} from '../../fixtures/draft';
import { neutralValue, type ChannelRole, type ChannelType } from '../../model/channel';
import { isDriven, kelvinEnds } from '../../model/drive';
import { RANGES } from '../../model/limits';
import type { Channel, Mode } from '../../model/types';
import { CHIPS } from '../../theme/tokens';

const KELVIN = { range: { min: 1000, max: 40000 }, unit: 'K', className: 'flex-1' };

/** What a chip can stand for besides its own type. */
const ROLES: Partial<Record<ChannelType, { value: ChannelRole | undefined; label: string }[]>> = {
  white: [
    { value: undefined, label: 'White' },
    { value: 'warm', label: 'Warm white' },
    { value: 'cool', label: 'Cool white' },
  ],
  generic: [
    { value: undefined, label: 'A fixed value' },
    { value: 'crossfade', label: 'Crossfade from CCT to colour' },
    { value: 'hue', label: 'Hue' },
    { value: 'saturation', label: 'Saturation' },
    { value: 'cyan', label: 'Cyan filter' },
    { value: 'magenta', label: 'Magenta filter' },
    { value: 'yellow', label: 'Yellow filter' },
    { value: 'cieX', label: 'CIE x, from 0 to 0.8' },
    { value: 'cieY', label: 'CIE y, from 0 to 0.8' },
  ],
};

function KelvinFields({ channel, change }: { channel: Channel; change(fields: Partial<DraftChannel>): void }) {
  const stepped = channel.bands?.flatMap(({ value }) => value);
  const [low, high] = stepped ? [Math.min(...stepped), Math.max(...stepped)] : kelvinEnds(channel);
  const setRange = (kelvinRange: [number, number]) => change({ kelvinRange, bands: undefined });
  const unlike = (other: number) => (kelvin: number) => (kelvin === other ? 'Must differ from the other end' : null);
  return (
    <View className="flex-row gap-2">
      <NumberField
        {...KELVIN}
        label="Kelvin at 0"
        value={low}
        refuse={unlike(high)}
        onChange={(kelvin) => setRange([kelvin, high])}
      />
      <NumberField
        {...KELVIN}
        label="Kelvin at 255"
        value={high}
        refuse={unlike(low)}
        onChange={(kelvin) => setRange([low, kelvin])}
      />
    </View>
  );
}

interface Props {
  draft: Draft;
  mode: Mode;
  index: number;
  onChange(draft: Draft): void;
  onClose(): void;
}

export function ChannelSheet({ draft, mode, index, onChange, onClose }: Props) {
  const channel = draft.channels[index];
  const { key, type } = channel;
  const numbers = channelNumbers(mode);
  const change = (fields: Partial<DraftChannel>) => onChange(changeChannel(draft, key, fields));
  const roles = ROLES[type];
  const isCoarse = !isFine(channel);
  const partners = coarseChoices(draft, channel).map((coarse) => ({
    value: coarse.key,
    label: `Channel ${numbers[draft.channels.indexOf(coarse)]}, ${channelName(coarse)}`,
  }));

  const footer = (
    <>
      <IconButton
        kind="plain"
        label="Move earlier"
        icon="arrow-back"
        disabled={index === 0}
        onPress={() => onChange(moveChannel(draft, key, -1))}
      />
      <IconButton
        kind="plain"
        label="Move later"
        icon="arrow-forward"
        disabled={index === draft.channels.length - 1}
        onPress={() => onChange(moveChannel(draft, key, 1))}
      />
      <Button label="Remove" onPress={() => onChange(removeChannel(draft, key))} className="flex-1" />
      <Button kind="primary" label="Done" onPress={onClose} className="flex-1" />
    </>
  );

  return (
    <Sheet title={`Channel ${numbers[index]}: ${CHIPS[type].name}`} footer={footer} onClose={onClose}>
      <TextField label="Channel name" value={channel.name} onChangeText={(name) => change({ name })} />
      {roles && isCoarse && (
        <ChoiceField
          label="Acts as"
          options={roles}
          value={channel.role}
          onChange={(role) => change({ role, bands: undefined, defaultValue: neutralValue({ type, role }) })}
        />
      )}
      {(partners.length > 0 || !isCoarse) && (
        <ChoiceField
          label="Fine half of"
          options={[{ value: null, label: 'No channel' }, ...partners]}
          value={channel.coarseKey}
          onChange={(coarseKey) => change({ coarseKey })}
        />
      )}
      {type === 'cct' && isCoarse && <KelvinFields channel={mode.channels[index]} change={change} />}
      <NumberField
        label="Default value"
        value={channel.defaultValue}
        range={RANGES.level}
        onChange={(defaultValue) => change({ defaultValue })}
      />
      <Text variant="caption" tone="muted">
        {isDriven(mode, index)
          ? 'The video drives this channel, so its default is not sent.'
          : 'This channel holds its default.'}
      </Text>
      {isCoarse &&
        (listsCells(draft) ? (
          <NumberField
            label="Cell (0 for the whole lamp)"
            value={(channel.cell ?? -1) + 1}
            range={{ min: 0, max: draft.cellCount }}
            onChange={(cell) => change({ cell: cell === 0 ? undefined : cell - 1 })}
          />
        ) : (
          <SwitchRow
            label="Repeats for each cell"
            value={channel.perCell}
            onChange={(perCell) => change({ perCell })}
          />
        ))}
    </Sheet>
  );
}
