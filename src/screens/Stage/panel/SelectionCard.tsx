import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { FixtureSwatch } from '../../../components/ColourPicker/FixtureSwatch';
import { AddressFields, DimmerSlider, GridFields, SendSwitch } from '../../../components/fixture/fields';
import { PatchNotices } from '../../../components/fixture/PatchNotices';
import { formatSpan, universesLabel, spanOf, straddles } from '../../../components/fixture/patchWords';
import { Button, IconButton } from '../../../components/kit/Button';
import { Icon } from '../../../components/kit/Icon';
import { Notice } from '../../../components/kit/Notice';
import { Text } from '../../../components/kit/Text';
import { Touch } from '../../../components/kit/Touch';
import { Lockable } from '../../../components/Lockable';
import { findFixtures, updateFixtures } from '../../../model/edits';
import type { PatchedFixture } from '../../../model/patch';
import { findSource, sourceName } from '../../../model/sources';
import { count } from '../../../model/words';
import { identify, useIsIdentifying } from '../../../stores/identify';
import { usePatch } from '../../../stores/patch';
import { edit, useIsLocked, useProject } from '../../../stores/project';
import { select, selectNext } from '../../../stores/selection';
import { showSheet, useStage } from '../stageState';
import { useSelectionName } from '../useSelectionName';
import { PinTag } from './PinTag';
import { PlaceFields } from './PlaceFields';

interface Selected {
  ids: readonly string[];
}

/** The buttons down the card's right side are one width. */
const ACTION = 'basis-2/5';

interface TitleProps extends Selected {
  patched: PatchedFixture[];
  hidesRows: boolean;
  /** Beside Identify's arrows, where a line that wrapped would move the buttons under it. */
  isNarrow: boolean;
}

function Title({ ids, patched, hidesRows, isNarrow }: TitleProps) {
  const name = useSelectionName(ids);
  const size = ids.length === 1 ? universesLabel(patched[0]) : count(ids.length, 'fixture');
  const span = formatSpan(spanOf(patched));
  const pin = useProject((project) => {
    if (!hidesRows || isNarrow) return null;
    const [sourceId, ...others] = new Set(findFixtures(project, ids).map((fixture) => fixture.sourceId));
    const source = others.length === 0 ? findSource(project, sourceId) : null;
    return source && sourceName(source);
  });
  return (
    <View className="flex-1">
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" tone="muted" className="shrink">
          {size === name || pin || isNarrow ? span : `${size} · ${span}`}
        </Text>
        {!!pin && <PinTag name={pin} />}
      </View>
    </View>
  );
}

function SplitPixelNotice({ patched }: { patched: PatchedFixture[] }) {
  const ids = patched.filter((each) => each.splitsPixel && !straddles(each)).map(({ id }) => id);
  const canMend = useProject(
    (project) => ids.length > 0 && findFixtures(project, ids).some((each) => !each.wholePixels),
  );
  if (!canMend) return null;
  const mend = () => edit((project) => updateFixtures(project, ids, { wholePixels: true }));
  return (
    <Notice
      title="A pixel is split"
      message="Its channels lie in two universes. Pixel controllers expect whole pixels."
      action={{ label: 'Keep pixels whole', onPress: mend }}
    />
  );
}

function PatchAndPosition({ ids }: Selected) {
  return (
    <Lockable className="gap-1.5">
      {ids.length === 1 ? (
        <View className="flex-row gap-1.5">
          <AddressFields id={ids[0]} />
          <GridFields id={ids[0]} />
        </View>
      ) : (
        <Button label="Readdress" icon="git-commit-outline" onPress={() => showSheet('readdress')} />
      )}
      <PlaceFields ids={ids} />
      <SendSwitch ids={ids} />
    </Lockable>
  );
}

function Controls({ ids, patched, isUnfolded }: Selected & { patched: PatchedFixture[]; isUnfolded: boolean }) {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const isIdentifying = useIsIdentifying();
  const [fixtureId] = ids;
  const scroller = useRef<ScrollView>(null);
  const fold = useRef({ top: 0, isOpening: false });

  function toggleFold() {
    fold.current.isOpening = !isUnfolded;
    useStage.setState({ isUnfolded: !isUnfolded, prefersRows: false });
  }

  // On a low card the fields unfold out of sight.
  function showUnfolded() {
    if (fold.current.isOpening) scroller.current?.scrollTo({ y: fold.current.top, animated: false });
    fold.current.isOpening = false;
  }

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={showUnfolded}
      className="grow-0"
      contentContainerClassName="gap-1.5 px-2.5 pb-2 pt-0.5"
    >
      <DimmerSlider compact ids={ids} />
      <View className="flex-row gap-1.5">
        <FixtureSwatch fixtureId={fixtureId} className="grow" />
        <Button
          role="switch"
          aria-checked={isIdentifying}
          label="Identify"
          icon={isIdentifying ? 'flashlight' : 'flashlight-outline'}
          kind={isIdentifying ? 'warning' : 'plain'}
          className={ACTION}
          onPress={() => identify(!isIdentifying)}
        />
      </View>
      <View className="flex-row gap-1.5" onLayout={({ nativeEvent }) => void (fold.current.top = nativeEvent.layout.y)}>
        <Touch aria-expanded={isUnfolded} className="flex-1 flex-row items-center gap-1" onPress={toggleFold}>
          <Icon name={isUnfolded ? 'chevron-down' : 'chevron-forward'} tone="muted" />
          <Text variant="label" className="shrink">
            Patch and position
          </Text>
          {isLocked && <Icon name="lock-closed" tone="muted" size={14} />}
        </Touch>
        {ids.length === 1 ? (
          <Button
            label="Edit"
            className={ACTION}
            icon="create-outline"
            onPress={() => navigation.navigate('FixtureEditor', { fixtureId })}
          />
        ) : (
          <Button
            label="Arrange"
            className={ACTION}
            icon="grid-outline"
            disabled={isLocked}
            onPress={() => showSheet('arrange')}
          />
        )}
      </View>
      {ids.length === 1 && <PatchNotices patched={patched[0]} />}
      <SplitPixelNotice patched={patched} />
      {isUnfolded && <PatchAndPosition ids={ids} />}
    </ScrollView>
  );
}

interface Props extends Selected {
  /** Whether it shares its room with the rows. Its title then turns from one to the other. */
  takesTurns: boolean;
  isUnfolded: boolean;
  className: string;
}

export function SelectionCard({ ids, takesTurns, isUnfolded, className }: Props) {
  const { byId } = usePatch();
  const isShut = useStage(({ prefersRows }) => prefersRows) && takesTurns;
  const isWalking = useIsIdentifying() && ids.length === 1;
  const patched = ids.flatMap((id) => byId.get(id) ?? []);
  if (patched.length === 0) return null;
  const title = <Title ids={ids} patched={patched} hidesRows={takesTurns && !isShut} isNarrow={isWalking} />;
  return (
    <View
      role="region"
      aria-label="Properties"
      className={clsx('overflow-hidden rounded-card border-2 border-accent bg-card', className)}
    >
      <View className={clsx('flex-row items-center pl-2.5', takesTurns ? 'py-0' : 'py-1')}>
        {takesTurns ? (
          <Touch
            aria-expanded={!isShut}
            className="flex-1 flex-row items-center gap-2"
            onPress={() => useStage.setState({ prefersRows: !isShut })}
          >
            <Icon name={isShut ? 'chevron-up' : 'list'} tone="link" />
            {title}
          </Touch>
        ) : (
          title
        )}
        <IconButton label="Fixture options" icon="ellipsis-vertical" onPress={() => showSheet('options')} />
        {isWalking ? (
          <>
            <IconButton label="Previous fixture" icon="arrow-up" onPress={() => selectNext(-1)} />
            <IconButton label="Next fixture" icon="arrow-down" onPress={() => selectNext(1)} />
          </>
        ) : (
          <IconButton label="Select none" icon="close" onPress={() => select([])} />
        )}
      </View>
      {!isShut && <Controls ids={ids} patched={patched} isUnfolded={isUnfolded} />}
    </View>
  );
}
