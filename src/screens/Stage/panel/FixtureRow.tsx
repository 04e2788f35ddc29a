import clsx from 'clsx';
import { memo, useRef } from 'react';
import { View } from 'react-native';

import { FixtureSwatch } from '../../../components/ColourPicker/FixtureSwatch';
import { formatSpan, TROUBLES, troublesOf } from '../../../components/fixture/patchWords';
import { DragArea, type DragPoint } from '../../../components/kit/DragArea';
import { Icon } from '../../../components/kit/Icon';
import { nudgeProps } from '../../../components/kit/keys';
import { Text } from '../../../components/kit/Text';
import { Touch } from '../../../components/kit/Touch';
import { formatSlot } from '../../../model/address';
import { reorderFixture } from '../../../model/edits';
import type { PatchedFixture } from '../../../model/patch';
import { edit, useProject } from '../../../stores/project';
import { select } from '../../../stores/selection';
import { useShow } from '../../../stores/show';

export const ROW_HEIGHT = 68;

/** Rows are all one height, so that the list can scroll to any of 2,560. The properties show the same in large text. */
const FIXED_SIZE = { maxFontSizeMultiplier: 1 };

export interface RowActions {
  /** After a tap has selected the row. */
  onChoose(): void;
  onOptions(id: string): void;
}

interface Props extends RowActions {
  patched: PatchedFixture;
  place: number;
  selected: boolean;
  /** While this row is being dragged to another place. */
  lifted: boolean;
  /** The side of this row on which the dragged one would land. */
  landing: 'above' | 'below' | undefined;
  onMove(move: { from: number; to: number } | null): void;
}

/** The order decides overlaps and who fits the tier, so it changes only when the row is let go. */
function Grip({
  patched: { id },
  place,
  name,
  onMove,
}: Pick<Props, 'patched' | 'place' | 'onMove'> & { name: string }) {
  const places = useProject(({ fixtures }) => fixtures.length);
  const to = useRef(place);
  const moveTo = (next: number, step?: object) => edit((project) => reorderFixture(project, id, next), step);

  function onDrag({ y, height, first }: DragPoint) {
    const next = place + Math.round((y - height / 2) / ROW_HEIGHT);
    if (first || next !== to.current) onMove({ from: place, to: next });
    to.current = next;
  }

  return (
    <DragArea
      role="slider"
      aria-label={`Place of ${name} in the list`}
      aria-valuemin={1}
      aria-valuemax={places}
      aria-valuenow={place + 1}
      {...nudgeProps((right, up, step) => moveTo(place + right - up, step))}
      onDrag={onDrag}
      onRelease={() => {
        onMove(null);
        moveTo(to.current);
      }}
      className="h-target w-target items-center justify-center"
    >
      <Icon name="reorder-two" tone="muted" size={24} />
    </DragArea>
  );
}

export const FixtureRow = memo(function FixtureRow(props: Props) {
  const { patched, place, selected, lifted, landing, onChoose, onOptions, onMove } = props;
  const { id, overlaps, withheld } = patched;
  const name = useProject(({ fixtures }) => fixtures.at(place)?.name ?? '');
  const tier = useShow((show) => show.tier);
  const trouble = troublesOf(patched, tier).at(0);
  const border = selected ? 'border-accent' : 'border-outline';

  return (
    <View style={{ height: ROW_HEIGHT }} className={clsx('py-[3px]', lifted ? 'opacity-50' : 'opacity-100')}>
      <View
        className={clsx(
          'flex-1 flex-row items-center rounded-card border-2 pl-1',
          overlaps ? 'border-danger' : border,
          withheld ? 'border-dashed' : 'border-solid',
          selected ? 'bg-well' : 'bg-card',
        )}
      >
        <FixtureSwatch fixtureId={id} />
        <Touch
          aria-current={selected}
          className="flex-1 justify-center self-stretch pl-2"
          onLongPress={() => onOptions(id)}
          onPress={() => {
            select([id]);
            onChoose();
          }}
        >
          <Text variant="label" tone={withheld ? 'muted' : 'plain'} numberOfLines={2} {...FIXED_SIZE}>
            {name}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="caption" tone="muted" {...FIXED_SIZE}>
              {trouble ? formatSlot(patched.firstSlot) : formatSpan(patched)}
            </Text>
            {trouble && (
              <>
                <Icon name={TROUBLES[trouble].icon} tone={overlaps ? 'alarm' : 'muted'} size={14} />
                <Text
                  variant="tag"
                  tone={overlaps ? 'alarm' : 'muted'}
                  numberOfLines={1}
                  className="shrink"
                  {...FIXED_SIZE}
                >
                  {TROUBLES[trouble].title}
                </Text>
              </>
            )}
          </View>
        </Touch>
        <Grip patched={patched} place={place} name={name} onMove={onMove} />
      </View>
      {landing && (
        <View
          className={clsx(
            'absolute inset-x-0 h-1 rounded-full bg-accent',
            landing === 'above' ? '-top-0.5' : '-bottom-0.5',
          )}
        />
      )}
    </View>
  );
});
