import { View } from 'react-native';

import { Card } from '../../components/kit/Card';
import { ChoiceField } from '../../components/kit/ChoiceField';
import { Notice } from '../../components/kit/Notice';
import { Text } from '../../components/kit/Text';
import { cellAt, quote } from '../../fixtures/csv/cells';
import type { Columns } from '../../fixtures/csv/columns';
import type { Field } from '../../fixtures/csv/headers';
import type { PatchSheet } from '../../fixtures/csv/sheet';
import { setColumns } from './sheetChoices';

const SAMPLE_ROWS = 3;

/** `absent` says what happens without the column. */
const MAPPED: { field: Field; label: string; absent: string }[] = [
  { field: 'name', label: 'Name', absent: 'Named after their lamps' },
  { field: 'maker', label: 'Manufacturer', absent: 'Taken from the profile' },
  { field: 'universe', label: 'Universe', absent: 'Taken from the address' },
  { field: 'address', label: 'Address', absent: 'Needed' },
  { field: 'profile', label: 'Profile', absent: 'Chosen in the preview' },
  { field: 'mode', label: 'Mode', absent: 'Taken from the profile' },
  { field: 'footprint', label: 'Channels', absent: 'Taken from the mode' },
  { field: 'pixels', label: 'Pixels', absent: 'Taken from the mode' },
  { field: 'quantity', label: 'Quantity', absent: 'One lamp to a row' },
  { field: 'endAddress', label: 'End address', absent: 'Used with a quantity' },
  { field: 'x', label: 'X', absent: 'Laid out for you' },
  { field: 'y', label: 'Y', absent: 'Laid out for you' },
];

interface Props {
  sheet: PatchSheet;
  columns: Columns;
}

export function ColumnsCard({ sheet, columns }: Props) {
  const options = sheet.headers.map((header, column) => {
    const cells = sheet.records.slice(0, SAMPLE_ROWS).map((record) => cellAt(record, column));
    const detail = cells.filter(Boolean).map(quote).join(', ') || 'Blank in the first rows';
    return { value: column, label: header || `Column ${column + 1}`, detail };
  });

  return (
    <Card>
      <Text tone="muted">Check which of the sheet’s columns holds what.</Text>
      {columns.address === null && <Notice kind="warning" message="Choose the column that holds the DMX addresses." />}
      <View className="-m-1 flex-row flex-wrap">
        {MAPPED.map(({ field, label, absent }) => (
          <View key={field} className="w-1/2 gap-1 p-1 pb-2">
            <ChoiceField
              label={label}
              options={[{ value: null, label: 'No column', detail: absent }, ...options]}
              value={columns[field]}
              onChange={(column) => setColumns({ [field]: column, ...(field === 'universe' && { outlet: null }) })}
            />
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {options.find(({ value }) => value === columns[field])?.detail ?? absent}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
