import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { clamp } from '../../colour/maths';
import { MAX_SOURCES } from '../../model/limits';
import type { Source } from '../../model/types';
import { useProject } from '../../stores/project';
import { Icon } from '../kit/Icon';
import { Touch } from '../kit/Touch';
import { useSize } from '../kit/useSize';
import { SourceTile } from './SourceTile';
import { GAP, PEEK, tileWidth } from './tileWidth';

interface Props {
  /** The marked tile. Null marks the one that adds a source. */
  currentId: string | null;
  isLarge: boolean;
  onPress(source: Source): void;
  onLongPress?(source: Source): void;
  onAdd(): void;
}

/** The project's sources as a row of tiles, which scrolls where they don't all fit. */
export function SourceStrip({ currentId, isLarge, onPress, onLongPress, onAdd }: Props) {
  const sources = useProject((project) => project.sources);
  const [size, measure] = useSize();
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  const canAdd = sources.length < MAX_SOURCES;
  const room = size?.width ?? 0;
  const width = tileWidth(sources.length, room);
  const place = currentId === null ? sources.length : sources.findIndex(({ id }) => id === currentId);

  useEffect(() => {
    const left = place * (width + GAP);
    const isInView = left >= scrolled.current && left + width <= scrolled.current + room;
    if (room === 0 || isInView) return;
    const x = Math.max(0, clamp(scrolled.current, left + width + PEEK - room, left - PEEK));
    row.current?.scrollTo({ x, animated: true });
  }, [place, width, room]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={measure}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.x)}
      scrollEventThrottle={50}
      className="flex-1"
      contentContainerClassName="gap-1"
    >
      {sources.map((source, at) => (
        <SourceTile
          key={source.id}
          {...{ source, width, isLarge }}
          number={at + 1}
          isCurrent={at === place}
          onPress={() => onPress(source)}
          onLongPress={onLongPress && (() => onLongPress(source))}
        />
      ))}
      {canAdd && (
        <Touch
          aria-label="Add source"
          aria-current={currentId === null}
          onPress={onAdd}
          className={clsx(
            'items-center justify-center rounded-field border-2',
            currentId === null ? 'border-accent bg-action' : 'border-edge bg-well',
          )}
        >
          <Icon name="add" tone={currentId === null ? 'white' : 'plain'} size={24} />
        </Touch>
      )}
    </ScrollView>
  );
}
