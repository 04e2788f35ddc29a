import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { memo, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { UndoButtons } from '../../../components/fixture/UndoButtons';
import { Button } from '../../../components/kit/Button';
import { Empty } from '../../../components/kit/Placeholder';
import { useSize } from '../../../components/kit/useSize';
import { useProject } from '../../../stores/project';
import { useSelection } from '../../../stores/selection';
import { Notices } from '../Notices';
import { useStage } from '../stageState';
import { FixtureList } from './FixtureList';
import { ROW_HEIGHT } from './FixtureRow';
import { GroupChips } from './GroupChips';
import { SelectionCard } from './SelectionCard';

/** The room in which the rows show as well as the selection's card: beside it, over it, or over it unfolded. */
const ROOM_FOR_BOTH = { width: 640, height: 320, unfoldedHeight: 560 };

/** In this much room the rows are sure of this many places, and a card with notices scrolls. */
const TALL = { height: 600, rows: 8 };

function EmptyStage({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow">
      {children}
      <Empty icon="bulb-outline" title="No fixtures yet" message="Add lamps and lay them over a picture.">
        <Button kind="primary" label="Add fixture" icon="add" onPress={() => navigation.navigate('Library')} />
        <Button label="Source" icon="film-outline" onPress={() => navigation.navigate('Source')} />
      </Empty>
    </ScrollView>
  );
}

/** Each is false where the screen has a better place for it. */
interface Props {
  hasNotices: boolean;
  hasUndo: boolean;
}

/** The groups, the rows and the selection's card. With little room, the last two take turns. */
export const Panel = memo(function Panel({ hasNotices, hasUndo }: Props) {
  const ids = useSelection((selection) => selection.ids);
  const isEmpty = useProject(({ fixtures }) => fixtures.length === 0);
  const [size, measure] = useSize();
  const isBeside = !!size && size.width >= ROOM_FOR_BOTH.width;
  const { prefersRows, isUnfolded = isBeside } = useStage();
  const takesTurns = !!size && !isBeside && size.height < ROOM_FOR_BOTH[isUnfolded ? 'unfoldedHeight' : 'height'];
  const hasRows = ids.length === 0 || !takesTurns || prefersRows;
  const leastRows = !!size && size.height >= TALL.height && !isUnfolded ? TALL.rows : 1;
  const notices = hasNotices && <Notices className="p-1.5" />;

  return (
    <>
      {(hasUndo || !isEmpty) && (
        <View className="mb-1 flex-row items-center justify-end">
          {!isEmpty && <GroupChips />}
          {hasUndo && <UndoButtons />}
        </View>
      )}
      <View onLayout={measure} className={clsx('flex-1', isBeside ? 'flex-row gap-3' : 'gap-1.5')}>
        {hasRows && (
          <View
            style={{ minHeight: leastRows * ROW_HEIGHT + 4 }}
            className="flex-1 overflow-hidden rounded-card border-2 border-outline bg-card"
          >
            {isEmpty ? <EmptyStage>{notices}</EmptyStage> : <FixtureList header={notices} />}
          </View>
        )}
        {ids.length > 0 && (
          <SelectionCard
            ids={ids}
            takesTurns={takesTurns}
            isUnfolded={isUnfolded}
            className={isBeside ? 'w-1/2' : clsx('shrink', !hasRows && 'grow')}
          />
        )}
      </View>
    </>
  );
});
