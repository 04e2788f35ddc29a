import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Labelled } from '../../components/kit/Labelled';
import { Notice } from '../../components/kit/Notice';
import { Row } from '../../components/kit/Row';
import { Sheet } from '../../components/kit/Sheet';
import { fullName } from '../../fixtures/catalogue';
import type { ReviewedRow } from '../../fixtures/csv/review';
import { RANGES } from '../../model/limits';
import { count } from '../../model/words';
import { correctAddress } from './sheetChoices';

interface Props extends PropsWithChildren {
  row: ReviewedRow;
  onChangeLamp(): void;
  onClose(): void;
}

/** Corrects one row's address, lamp and mode. The file stays as it is. */
export function RowSheet({ row, onChangeLamp, onClose, children }: Props) {
  const { key, lamp, modeName, written } = row;
  const numberOf = (part: 'universe' | 'address') => ({
    value: row[part] ?? 1,
    display: row[part] === null ? '–' : undefined,
    range: RANGES[part],
    className: 'flex-1',
  });
  return (
    <Sheet
      title={row.name}
      onClose={onClose}
      footer={<Button kind="primary" label="Done" className="flex-1" onPress={onClose} />}
    >
      <View className="flex-row gap-2">
        <NumberField
          label="Universe"
          {...numberOf('universe')}
          onChange={(universe) => correctAddress(key, { universe })}
        />
        <NumberField
          label="Address"
          {...numberOf('address')}
          onChange={(address) => correctAddress(key, { address })}
        />
      </View>
      <Labelled label="Lamp and mode">
        <Row
          label={lamp ? fullName(lamp) : written.type || 'No lamp'}
          detail={modeName === null ? 'Not chosen' : `${modeName} · ${count(row.channels, 'channel')}`}
          trailing={<Icon name="chevron-forward" />}
          onPress={onChangeLamp}
          className="rounded-field border-2 border-edge bg-well px-3"
        />
      </Labelled>
      {row.errors.map(({ message }) => (
        <Notice key={message} kind="error" message={message} />
      ))}
      {row.warnings.map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      {children}
    </Sheet>
  );
}
