import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { clamp } from '../../../colour/maths';
import { Text } from '../../../components/kit/Text';
import { totalCells } from '../../../model/cells';
import { MAX_CELLS } from '../../../model/limits';
import type { PatchedFixture } from '../../../model/patch';
import { count } from '../../../model/words';
import { usePatch } from '../../../stores/patch';
import { useProject } from '../../../stores/project';
import { useSelection } from '../../../stores/selection';
import { FixtureRow, ROW_HEIGHT } from './FixtureRow';

function Totals() {
  const { fixtures } = usePatch();
  const cells = useProject((project) => totalCells(project.fixtures));
  const universes = new Set(fixtures.flatMap((fixture) => (fixture.withheld === 'off' ? [] : fixture.universes))).size;
  const totals = [
    count(fixtures.length, 'fixture'),
    count(universes, 'universe'),
    `${cells.toLocaleString('en')} of ${count(MAX_CELLS, 'cell')}`,
  ];
  return (
    <Text variant="caption" tone="muted" className="p-2 text-center">
      {totals.join(' · ')}
    </Text>
  );
}

export function FixtureList({ header }: { header: ReactNode }) {
  const { fixtures } = usePatch();
  const { ids, revealedId } = useSelection();
  const selected = new Set(ids);
  const list = useRef<FlatList<PatchedFixture>>(null);
  const scrolled = useRef(0);
  const [height, setHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [move, setMove] = useState<{ from: number; to: number } | null>(null);
  const target = move && clamp(move.to, 0, fixtures.length - 1);
  // The dragged row holds the gesture, so it must stay mounted however far the list scrolls.
  const screensDragged = move
    ? Math.ceil((Math.abs(move.to - move.from) * ROW_HEIGHT) / Math.max(height, ROW_HEIGHT))
    : 0;

  /** Scrolls to the row at `first`, and as far towards `last` as keeps it in view. */
  const reveal = useEffectEvent((first: number, last = first) => {
    const [top, bottom] = [first, last + 1].map((place) => headerHeight + place * ROW_HEIGHT);
    const offset = Math.min(top, Math.max(scrolled.current, bottom - height));
    if (first >= 0 && height > 0) list.current?.scrollToOffset({ offset, animated: false });
  });
  const revealSelection = useEffectEvent(() => {
    const first = fixtures.findIndex(({ id }) => id === revealedId);
    reveal(first, revealedId === ids[0] ? fixtures.findLastIndex(({ id }) => selected.has(id)) : first);
  });
  useEffect(() => revealSelection(), [revealedId, height]);
  useEffect(() => reveal(target ?? -1), [target]);

  function landing(place: number) {
    if (!move || place !== target || place === move.from) return undefined;
    return place < move.from ? 'above' : 'below';
  }

  return (
    <FlatList
      ref={list}
      className="flex-1"
      data={fixtures}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: headerHeight + index * ROW_HEIGHT })}
      initialNumToRender={14}
      windowSize={3 + 2 * screensDragged}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y)}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      }
      ListFooterComponent={Totals}
      renderItem={({ item, index }) => (
        <FixtureRow
          patched={item}
          place={index}
          selected={selected.has(item.id)}
          lifted={index === move?.from}
          landing={landing(index)}
          onMove={setMove}
        />
      )}
    />
  );
}
