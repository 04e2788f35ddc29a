import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { CheckRow } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { describeRow, describeRows, type PreviewRow } from '../../fixtures/csv/preview';

function BadRow({ row, onChooseLamp }: { row: PreviewRow; onChooseLamp(): void }) {
  return (
    <View
      role="group"
      aria-label={`Line ${row.line}`}
      className="mb-2 flex-row gap-3 rounded-card border-2 border-danger bg-card px-3 py-2"
    >
      <Icon name="alert-circle" tone="alarm" size={24} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {row.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={3}>
          {[`Line ${row.line}`, describeRow(row)].filter(Boolean).join(' · ')}
        </Text>
        {row.errors.map(({ field, message }) => (
          <Text key={field} tone="alarm">
            {message}
          </Text>
        ))}
        {row.modeName === null && (
          <Button label={row.lamp ? 'Choose mode' : 'Choose lamp'} onPress={onChooseLamp} className="mt-1" />
        )}
      </View>
    </View>
  );
}

interface Props {
  rows: PreviewRow[];
  /** The lines of the valid rows that the user left out. */
  unticked: ReadonlySet<number>;
  /** Scrolls away above the rows. */
  notice: ReactNode;
  onUntick(lines: ReadonlySet<number>): void;
  onChooseLamp(row: PreviewRow): void;
}

export function RowList({ rows, unticked, notice, onUntick, onChooseLamp }: Props) {
  function toggle(line: number) {
    const lines = new Set(unticked);
    if (!lines.delete(line)) lines.add(line);
    onUntick(lines);
  }
  const tickAll = (on: boolean) =>
    onUntick(new Set(on ? [] : rows.flatMap(({ line, errors }) => (errors.length > 0 ? [] : line))));

  return (
    <FlatList
      data={rows}
      extraData={unticked}
      keyExtractor={({ line }) => String(line)}
      windowSize={5}
      ListHeaderComponent={
        <View>
          {notice}
          <CheckRow
            label="All valid rows"
            detail={describeRows(rows)}
            value={unticked.size === 0}
            onChange={tickAll}
            className="mb-2 px-3.5"
          />
        </View>
      }
      renderItem={({ item: row }) =>
        row.errors.length > 0 ? (
          <BadRow row={row} onChooseLamp={() => onChooseLamp(row)} />
        ) : (
          <CheckRow
            label={row.name}
            detail={describeRow(row)}
            value={!unticked.has(row.line)}
            onChange={() => toggle(row.line)}
            className="mb-2 rounded-card border-2 border-outline bg-card px-3"
          />
        )
      }
    />
  );
}
