import { Fragment, useRef } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { ChannelChip } from '../kit/ChannelChip';
import { chipOf } from '../kit/chipOf';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { isUnchecked, UNCHECKED_NOTE, type Lamp } from '../../fixtures/catalogue';
import { channelNumbers, describeDrive, describeSize, isDrivable } from '../../fixtures/describe';
import type { Mode } from '../../model/types';
import { useIsShort } from '../../theme/useIsShort';
import { inNumberOrder } from './inNumberOrder';

/** The named mode, or else the first that video can drive. */
export function modeOrFirst(lamp: Lamp, name: string | undefined): Mode {
  const { modes } = lamp.profile();
  return modes.find((mode) => mode.name === name) ?? modes.find(isDrivable) ?? modes[0];
}

function describeGroup({ pixelChannels: group }: Mode): string {
  if (group.length === 0) return '';
  const first = group[0] + 1;
  return `${group.length === 1 ? `Channel ${first} repeats` : `Channels ${first}–${group[0] + group.length} repeat`} for each pixel.`;
}

function ModeChips({ mode }: { mode: Mode }) {
  const numbers = channelNumbers(mode);
  return (
    <FlatList
      horizontal
      role="group"
      aria-label="Channels"
      tabIndex={0}
      data={mode.channels}
      renderItem={({ item, index }) => (
        <View className="mr-1 min-w-target max-w-40 gap-1">
          <ChannelChip
            {...chipOf(mode, index)}
            caption={numbers[index]}
            name={`Channel ${numbers[index]}, ${item.name}`}
          />
          <Text aria-hidden variant="caption" tone="muted" numberOfLines={1} className="px-1 text-center">
            {item.name}
          </Text>
        </View>
      )}
    />
  );
}

interface Props {
  lamp: Lamp;
  mode: Mode;
  onChange(modeName: string): void;
}

/** A lamp's modes, above the chosen one's channels. In a short window those scroll with their mode. */
export function ModeList({ lamp, mode, onChange }: Props) {
  const list = useRef<ScrollView>(null);
  const isShort = useIsShort();
  const opensAt = useRef(mode.name);
  const notes = [describeDrive(mode), describeGroup(mode), isUnchecked(lamp) && `${UNCHECKED_NOTE}.`];
  const details = (
    <View className={isShort ? 'gap-2 pb-2' : 'gap-2 border-t border-outline pt-3'}>
      <ModeChips key={mode.name} mode={mode} />
      <Text variant="caption" tone={isDrivable(mode) ? 'muted' : 'alarm'}>
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
  return (
    <View className="shrink gap-2">
      <ScrollView ref={list} role="radiogroup" aria-label="Mode" className="min-h-target grow-0">
        {inNumberOrder(lamp.modes).map((each) => (
          <Fragment key={each.name}>
            <Row
              role="radio"
              aria-checked={each.name === mode.name}
              icon={each.name === mode.name ? 'radio-button-on' : 'radio-button-off'}
              tone={each.name === mode.name ? 'link' : 'plain'}
              label={each.name}
              detail={describeSize(each)}
              onPress={() => onChange(each.name)}
              onLayout={({ nativeEvent: { layout } }) => {
                const isOpeningChoice = each.name === opensAt.current && each.name === mode.name;
                if (isOpeningChoice) list.current?.scrollTo({ y: layout.y, animated: false });
              }}
            />
            {isShort && each.name === mode.name && details}
          </Fragment>
        ))}
        {lamp.leftOut?.map(({ name, reason }) => (
          <View key={name} className="py-2">
            <Text variant="label" tone="muted">{`${name} can’t be used`}</Text>
            <Text variant="caption" tone="muted">
              {reason}
            </Text>
          </View>
        ))}
      </ScrollView>
      {!isShort && details}
    </View>
  );
}
