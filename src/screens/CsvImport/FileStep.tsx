import { View } from 'react-native';

import { Button, IconButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Notice } from '../../components/kit/Notice';
import { Empty } from '../../components/kit/Placeholder';
import { Text } from '../../components/kit/Text';
import { count } from '../../model/words';

interface Props {
  fileName: string | undefined;
  rowCount: number;
  /** Why the last file could not be read. */
  fault: string | null;
  onChoose(): void;
  onReload?(): void;
}

export function FileStep({ fileName, rowCount, fault, onChoose, onReload }: Props) {
  return (
    <>
      {fault !== null && <Notice kind="error" message={fault} />}
      {fileName === undefined ? (
        <Empty
          icon="document-text-outline"
          title="Import a patch sheet"
          message="Choose a CSV file from a console, a plot or a spreadsheet. Each row needs an address and a lamp type."
        />
      ) : (
        <Card className="flex-row items-center">
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {fileName}
            </Text>
            <Text variant="caption" tone="muted">
              {count(rowCount, 'row')}
            </Text>
          </View>
          {onReload && <IconButton label="Read the file again" icon="refresh" kind="plain" onPress={onReload} />}
          <Button label="Another file" onPress={onChoose} />
        </Card>
      )}
    </>
  );
}
