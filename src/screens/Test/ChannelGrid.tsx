import clsx from 'clsx';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { ChannelChip } from '../../components/kit/ChannelChip';
import { Text } from '../../components/kit/Text';
import type { Address } from '../../model/address';
import { useShow } from '../../stores/show';
import { TYPE } from '../../theme/tokens';
import { describeOwner, runsOf, type GridChannel } from './channels';
import { LiveLevel, setRowsInView } from './levels';

/** Rows of 6, 12 or 18 keep RGB pixels in columns. */
const COLUMN_STEP = 6;
const COLUMN_WIDTH = 52;
/** The fixture's name, and a chip's three lines. */
const ROW_LINES = 4;
const ROW_PADDING = 20;

interface Shared {
  universe: number;
  onPress(address: number): void;
}

function Chip({ universe, channel, onPress }: Shared & { channel: GridChannel }) {
  const { address, owner } = channel;
  const isHere = (other: Address | null) => other?.universe === universe && other.address === address;
  const tested = useShow(({ status }) => !!status && (isHere(status.test.chase) || status.test.set.some(isHere)));
  const name = `Channel ${address}, ${describeOwner(channel)}${tested ? ', test value' : ''}`;
  return (
    <View className={clsx('flex-1 rounded-card p-0.5', tested ? 'bg-warning' : 'bg-transparent')}>
      <ChannelChip
        type={owner?.type ?? null}
        label={owner?.label}
        held={owner?.held}
        caption={address}
        name={name}
        selected={tested}
        onPress={() => onPress(address)}
        className="flex-1"
      >
        <LiveLevel address={address} />
      </ChannelChip>
    </View>
  );
}

/** A name that is cut short keeps its number, which is what tells a row of dimmers apart. */
function RunName({ name }: { name: string }) {
  const [words, number] = name.split(/ (?=\d{1,3}$)/);
  return (
    <View aria-hidden className="flex-row gap-0.5 pl-0.5 pr-2">
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {words}
      </Text>
      {!!number && (
        <Text variant="caption" tone="muted">
          {number}
        </Text>
      )}
    </View>
  );
}

const GridRow = memo(function GridRow({
  row,
  columns,
  height,
  ...shared
}: Shared & { row: GridChannel[]; columns: number; height: number }) {
  return (
    <View className="flex-row pb-1" style={{ height }}>
      {runsOf(row).map((run) => (
        <View key={run[0].address} style={{ width: `${(100 * run.length) / columns}%` }}>
          <RunName name={run[0].owner?.fixtureName ?? 'Free'} />
          <View className="flex-1 flex-row">
            {run.map((channel) => (
              <Chip key={channel.address} channel={channel} {...shared} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
});

/** All 512 channels, of which only the rows near the view are drawn. `header` scrolls with them. */
export function ChannelGrid({ channels, header, ...shared }: Shared & { channels: GridChannel[]; header: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [, lineHeight] = TYPE.caption;
  const height = Math.ceil(ROW_LINES * lineHeight * useWindowDimensions().fontScale) + ROW_PADDING;
  const columns = COLUMN_STEP * Math.max(1, Math.floor(width / COLUMN_WIDTH / COLUMN_STEP));
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(channels.length / columns) }, (_, at) =>
        channels.slice(at * columns, (at + 1) * columns),
      ),
    [channels, columns],
  );
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <FlatList
          data={rows}
          contentContainerClassName="px-3.5"
          ListHeaderComponent={
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
          }
          renderItem={({ item }) => <GridRow row={item} columns={columns} height={height} {...shared} />}
          getItemLayout={(_, index) => ({ index, length: height, offset: headerHeight + index * height })}
          onViewableItemsChanged={setRowsInView}
          windowSize={3}
          maxToRenderPerBatch={2}
        />
      )}
    </View>
  );
}
