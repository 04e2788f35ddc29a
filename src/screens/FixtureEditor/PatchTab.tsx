import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { editFixture, useFixtureField } from '../../components/fixture/editFixture';
import { AddressFields, DimmerSlider, SendSwitch } from '../../components/fixture/fields';
import { FixtureChannels } from '../../components/fixture/FixtureChannels';
import { PatchNotices } from '../../components/fixture/PatchNotices';
import { universesLabel } from '../../components/fixture/patchWords';
import { Card } from '../../components/kit/Card';
import { Row, SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { Lockable } from '../../components/Lockable';
import { Panes } from '../../components/shell/Panes';
import { fullName } from '../../fixtures/catalogue';
import { formatSlot } from '../../model/address';
import type { Patch, PatchedFixture } from '../../model/patch';
import { count } from '../../model/words';
import { usePatch } from '../../stores/patch';
import { GridSection } from './GridSection';
import { NameField } from './NameField';

/** The first slot past `slot` that lies in no fixture's span. */
function freeSlotAfter({ fixtures }: Patch, slot: number): number {
  return [...fixtures]
    .sort((a, b) => a.firstSlot - b.firstSlot)
    .reduce((free, { firstSlot, lastSlot }) => (firstSlot <= free ? Math.max(free, lastSlot + 1) : free), slot + 1);
}

function Span({ patched }: { patched: PatchedFixture }) {
  const free = usePatch((patch) => freeSlotAfter(patch, patched.lastSlot));
  return (
    <View>
      <Text variant="label">{universesLabel(patched)}</Text>
      <Text variant="caption" tone="muted">
        {`${count(patched.channels.length, 'channel')} · Last channel ${formatSlot(patched.lastSlot)}`}
      </Text>
      <Text variant="caption" tone="muted">
        {`Next free address ${formatSlot(free)}`}
      </Text>
    </View>
  );
}

export function PatchTab({ patched }: { patched: PatchedFixture }) {
  const { id, profile, mode, universes } = patched;
  const navigation = useNavigation();
  const wholePixels = useFixtureField(id, 'wholePixels');
  const fields = (
    <>
      <Card>
        <NameField id={id} />
        <Lockable>
          <Row
            label={fullName(profile)}
            detail={`Mode: ${mode.name}`}
            trailing={
              <Text variant="label" tone="link">
                Change
              </Text>
            }
            onPress={() => navigation.navigate('Library', { replaceFor: id })}
          />
        </Lockable>
      </Card>
      <Section title="Address" icon="git-network-outline">
        <Lockable className="flex-row gap-2">
          <AddressFields id={id} />
        </Lockable>
        <Span patched={patched} />
        <PatchNotices patched={patched} />
        <Lockable className="gap-3">
          <SwitchRow
            label="Keep pixels whole"
            detail={universes.length > 1 ? 'A pixel that would be split starts the next universe.' : undefined}
            value={wholePixels}
            onChange={(on) => editFixture(id, { wholePixels: on })}
          />
          <SendSwitch ids={[id]} />
        </Lockable>
      </Section>
    </>
  );
  return (
    <Panes sideFirst side={fields}>
      <Card>
        <DimmerSlider ids={[id]} />
      </Card>
      <GridSection patched={patched} />
      <Section title="Channels" icon="apps-outline">
        <FixtureChannels fixtureId={id} />
      </Section>
    </Panes>
  );
}
