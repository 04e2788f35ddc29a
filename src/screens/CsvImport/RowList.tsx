import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { CheckRow, SwitchRow } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { describeRow } from '../../fixtures/csv/preview';
import { describeRows, type ReviewedRow } from '../../fixtures/csv/review';
import { tickRows } from './sheetChoices';

function BadRow({ row, onChooseLamp }: { row: ReviewedRow; onChooseLamp(): void }) {
  return (
    <View className="flex-1 flex-row gap-3 py-2">
      <Icon name="alert-circle" tone="alarm" size={24} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {row.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={3}>
          {[`Line ${row.line}`, describeRow(row)].filter(Boolean).join(' · ')}
        </Text>
        {row.errors.map(({ message }) => (
          <Text key={message} tone="alarm">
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

function ValidRow({ row }: { row: ReviewedRow }) {
  const { twin, isTicked, warnings } = row;
  const known = isTicked ? 'Already in the show. This adds a second one.' : 'Already in the show.';
  return (
    <View className="flex-1">
      <CheckRow
        label={row.name}
        detail={describeRow(row)}
        value={isTicked}
        onChange={(on) => tickRows([row.key], on)}
      />
      {[...(twin ? [known] : []), ...warnings].map((message) => (
        <View key={message} className="flex-row items-center gap-3 pb-2">
          <View className="w-6 items-center">
            <Icon name={message === known ? 'information-circle' : 'warning'} size={16} />
          </View>
          <Text variant="caption" className="flex-1">
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  rows: ReviewedRow[];
  /** Scrolls away above the rows. */
  notices: ReactNode;
  onChooseLamp(row: ReviewedRow): void;
  onCorrect(row: ReviewedRow): void;
}

export function RowList({ rows, notices, onChooseLamp, onCorrect }: Props) {
  const [showsOnlyBad, setShowsOnlyBad] = useState(false);
  const bad = rows.filter(({ errors }) => errors.length > 0);
  const isMixed = bad.length > 0 && bad.length < rows.length;
  if (showsOnlyBad && !isMixed) setShowsOnlyBad(false);
  const fresh = rows.filter(({ errors, twin, quantity }) => errors.length === 0 && !twin && quantity > 0);
  const tickAll = (on: boolean) =>
    tickRows(
      (on ? fresh : rows.filter(({ isTicked }) => isTicked)).map(({ key }) => key),
      on,
    );

  return (
    <FlatList
      data={showsOnlyBad ? bad : rows}
      keyExtractor={({ key }) => key}
      windowSize={5}
      ListHeaderComponent={
        <View className="mb-2 gap-2">
          {notices}
          <CheckRow
            label="All new rows"
            detail={describeRows(rows)}
            value={fresh.length > 0 && fresh.every(({ isTicked }) => isTicked)}
            onChange={tickAll}
            className="px-3.5"
          />
          {isMixed && (
            <SwitchRow label="Show only errors" value={showsOnlyBad} onChange={setShowsOnlyBad} className="px-3.5" />
          )}
        </View>
      }
      renderItem={({ item: row }) => {
        const isBad = row.errors.length > 0;
        const border = row.warnings.length > 0 ? 'border-warning' : 'border-outline';
        return (
          <View
            role="group"
            aria-label={`Line ${row.line}`}
            className={clsx(
              'mb-2 flex-row items-start rounded-card border-2 bg-card pl-3',
              isBad ? 'border-danger' : border,
            )}
          >
            {isBad ? <BadRow row={row} onChooseLamp={() => onChooseLamp(row)} /> : <ValidRow row={row} />}
            <IconButton label={`Correct ${row.name}`} icon="pencil-outline" onPress={() => onCorrect(row)} />
          </View>
        );
      }}
    />
  );
}
