import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FixtureSwatch } from '../../../components/ColourPicker/FixtureSwatch';
import { editFixture, useFixtureField } from '../../../components/fixture/editFixture';
import { AddressFields, DimmerSlider, GridFields, SendSwitch } from '../../../components/fixture/fields';
import { PatchNotices } from '../../../components/fixture/PatchNotices';
import { formatSpan, formatUniverses, straddles } from '../../../components/fixture/patchWords';
import { Button, IconButton } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { Notice } from '../../../components/kit/Notice';
import { Text } from '../../../components/kit/Text';
import { usePatch } from '../../../stores/patch';
import { PlaceFields } from './PlaceFields';

export function Properties({ id, onOptions }: { id: string; onOptions(id: string): void }) {
  const navigation = useNavigation();
  const name = useFixtureField(id, 'name');
  const wholePixels = useFixtureField(id, 'wholePixels');
  const patched = usePatch(({ byId }) => byId.get(id));
  if (!patched) return null;
  return (
    <Card role="region" aria-label="Properties">
      <View className="-my-1 -mr-2 flex-row items-center">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {`${formatUniverses(patched)} · ${formatSpan(patched)}`}
          </Text>
        </View>
        <IconButton label="Fixture options" icon="ellipsis-vertical" onPress={() => onOptions(id)} />
      </View>
      <View className="flex-row gap-1.5">
        <FixtureSwatch fixtureId={id} className="grow" />
        <Button
          kind="primary"
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('FixtureEditor', { fixtureId: id })}
        />
      </View>
      <PatchNotices patched={patched} />
      <View className="flex-row gap-1.5">
        <AddressFields id={id} />
        <GridFields id={id} />
      </View>
      {patched.splitsPixel && !wholePixels && !straddles(patched) && (
        <Notice
          title="A pixel is split"
          message="Its channels lie in two universes. Pixel controllers expect whole pixels."
          action={{ label: 'Keep pixels whole', onPress: () => editFixture(id, { wholePixels: true }) }}
        />
      )}
      <PlaceFields id={id} />
      <View>
        <DimmerSlider id={id} />
        <SendSwitch id={id} />
      </View>
    </Card>
  );
}
