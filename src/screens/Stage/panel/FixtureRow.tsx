import clsx from 'clsx';
import { memo, useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useProjectUnderPicker } from '../../../components/ColourPicker/FixturePickerHost';
import { FixtureSwatch } from '../../../components/ColourPicker/FixtureSwatch';
import { TROUBLES, troublesOf } from '../../../components/fixture/patchWords';
import { DragArea, type DragPoint } from '../../../components/kit/DragArea';
import { Icon } from '../../../components/kit/Icon';
import { nudgeProps } from '../../../components/kit/keys';
import { Text } from '../../../components/kit/Text';
import { Touch } from '../../../components/kit/Touch';
import { formatSlot } from '../../../model/address';
import { reorderFixtures } from '../../../model/edits';
import type { PatchedFixture } from '../../../model/patch';
import { findSource, sourceName } from '../../../model/sources';
import { edit, useIsLocked, useProject } from '../../../stores/project';
import { select, selectThrough, toggleSelected } from '../../../stores/selection';
import { useShow } from '../../../stores/show';
import { SIZES } from '../../../theme/tokens';
import { showOptions, useStage } from '../stageState';
import { describeSettings } from './describeSettings';
import { PinTag } from './PinTag';

export const ROW_HEIGHT = SIZES.target;

/** Rows are all one height, so that the list can scroll to any of 2,560. The properties show the same in large text. */
const FIXED_SIZE = { maxFontSizeMultiplier: 1 };
const ONE_LINE = { ...FIXED_SIZE, numberOfLines: 1 };

interface Props {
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
  const moveTo = (next: number, step?: object) => edit((project) => reorderFixtures(project, [id], next), step);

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
      <Icon name="reorder-two" tone="muted" />
    </DragArea>
  );
}

export const FixtureRow = memo(function FixtureRow({ patched, place, selected, lifted, landing, onMove }: Props) {
  const { id, overlaps, withheld } = patched;
  const name = useProject(({ fixtures }) => fixtures.at(place)?.name ?? '');
  const settings = useProjectUnderPicker(({ fixtures }) =>
    place < fixtures.length ? describeSettings(fixtures[place]) : '',
  );
  const pin = useProject((project) => {
    const source = findSource(project, project.fixtures.at(place)?.sourceId);
    return source && sourceName(source);
  });
  const isLocked = useIsLocked();
  const tier = useShow((show) => show.tier);
  const trouble = troublesOf(patched, tier).at(0);
  const troubleTone = overlaps ? 'alarm' : 'muted';

  function choose(event: GestureResponderEvent, adds: boolean) {
    const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Partial<
      Record<`${'shift' | 'ctrl' | 'meta'}Key`, boolean>
    >;
    if (shiftKey) selectThrough(id);
    else if (adds || ctrlKey || metaKey) toggleSelected(id);
    else select([id]);
    useStage.setState({ prefersRows: !!(adds || shiftKey || ctrlKey || metaKey) });
  }

  return (
    <View
      style={{ height: ROW_HEIGHT }}
      className={clsx('flex-row', selected ? 'bg-well' : 'bg-card', lifted ? 'opacity-50' : 'opacity-100')}
    >
      <View className="absolute inset-x-0 bottom-0 h-px bg-outline opacity-30" />
      <Touch
        role="checkbox"
        aria-checked={selected}
        aria-label={`Select ${place + 1}, ${name}`}
        className="items-center justify-center"
        onPress={(event) => choose(event, true)}
        onLongPress={() => showOptions(id)}
      >
        <View
          className={clsx(
            'h-7 min-w-7 items-center justify-center border px-1',
            selected ? 'rounded-full border-action bg-action' : 'rounded-field border-edge bg-card',
          )}
        >
          <Text variant="tag" tone={selected ? 'white' : 'plain'} {...FIXED_SIZE}>
            {place + 1}
          </Text>
        </View>
      </Touch>
      <FixtureSwatch bare fixtureId={id} />
      <Touch
        aria-current={selected}
        className={clsx('flex-1 justify-center', isLocked ? 'pr-3' : 'pr-0')}
        onPress={(event) => choose(event, false)}
        onLongPress={() => showOptions(id)}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone={withheld ? 'muted' : 'plain'} className="flex-1" {...ONE_LINE}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" {...FIXED_SIZE}>
            {formatSlot(patched.firstSlot)}
          </Text>
        </View>
        {!!(trouble ?? pin ?? settings) && (
          <View className="flex-row items-center gap-1">
            {trouble && (
              <>
                <Icon name={TROUBLES[trouble].icon} tone={troubleTone} size={12} />
                <Text variant="tag" tone={troubleTone} className="pr-1" {...FIXED_SIZE}>
                  {TROUBLES[trouble].title}
                </Text>
              </>
            )}
            {!!pin && <PinTag name={pin} />}
            <Text variant="caption" tone="muted" className="flex-1" {...ONE_LINE}>
              {settings}
            </Text>
          </View>
        )}
      </Touch>
      {!isLocked && <Grip patched={patched} place={place} name={name} onMove={onMove} />}
      {landing && (
        <View className={clsx('absolute inset-x-0 h-1 bg-accent', landing === 'above' ? 'top-0' : 'bottom-0')} />
      )}
    </View>
  );
});
