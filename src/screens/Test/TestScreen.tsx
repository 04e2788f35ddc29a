import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/kit/Card';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { Column } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { testedUniverses } from '../../engine/status';
import { tierLimitMessage, TIERS } from '../../model/licence';
import { isAddressable } from '../../model/target';
import { usePatch } from '../../stores/patch';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { useIsTablet } from '../../theme/useIsTablet';
import { ChannelGrid } from './ChannelGrid';
import { channelsOf } from './channels';
import { ChannelSheet } from './ChannelSheet';
import { ChaseBar, TestButtons } from './ChaseControls';
import { useShownUniverse } from './levels';
import { MergeMode, MergeStatus } from './Merge';
import { UniversePicker } from './UniversePicker';

/** Says why this universe would not reach the lamps, even with a test value or a merge. */
function UnsentNotice({ universe }: { universe: number }) {
  const addressable = useProject(({ output }) => isAddressable(universe, output));
  const overTier = useShow(({ status, tier }) => {
    const sent = status?.universes ?? [];
    const isFull = tier !== 'none' && sent.length >= TIERS[tier].universes;
    return isFull && !sent.some((each) => each.universe === universe) && tierLimitMessage(tier);
  });
  const cause = addressable ? overTier : `Art-Net has no universe ${universe}`;
  return cause && <Notice kind="warning" message={`${cause}, so this one is not sent.`} />;
}

export function TestScreen() {
  const isTablet = useIsTablet();
  const patch = usePatch();
  const fixtures = useProject((project) => project.fixtures);
  const mergeRules = useProject((project) => project.mergeRules);
  const used = [...patch.fixtures.flatMap((each) => each.universes), ...mergeRules.map((rule) => rule.universe)];
  used.sort((a, b) => a - b);
  const [universe, setUniverse] = useState(() => {
    const { status } = useShow.getState();
    return (status && testedUniverses(status).at(0)) ?? used.at(0) ?? 1;
  });
  const [editing, setEditing] = useState<number | null>(null);
  const channels = useMemo(() => channelsOf(universe, fixtures, patch), [universe, fixtures, patch]);
  useShownUniverse(universe);

  const choices = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <UniversePicker universe={universe} used={used} onChange={setUniverse} />
      </View>
      <View className="flex-1">
        <MergeMode universe={universe} />
      </View>
    </View>
  );
  const notes = (
    <View className="gap-2 px-0.5 pb-2">
      <UnsentNotice universe={universe} />
      <MergeStatus universe={universe} />
    </View>
  );

  return (
    // A toast stays clear of the chase's bar.
    <Screen title="Test / Merge" toastPlace="bottom-20" footer={<TestButtons universe={universe} />}>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {!isTablet && <View className="pb-2 pl-2 pr-4">{choices}</View>}
          <ChannelGrid universe={universe} channels={channels} header={!isTablet && notes} onPress={setEditing} />
          <ChaseBar universe={universe} channels={channels} />
        </View>
        {isTablet && (
          <View className="-ml-4 w-dialog">
            <Column>
              <Card>
                {choices}
                {notes}
              </Card>
              <Section title="Channel test" icon="flashlight-outline">
                <Text tone="muted">
                  Tap a channel to set it. The chase brings up one channel at a time, and skips fans and resets. Test
                  values stay until you release them.
                </Text>
              </Section>
            </Column>
          </View>
        )}
      </View>
      {editing !== null && <ChannelSheet universe={universe} channel={channels[editing - 1]} onMove={setEditing} />}
    </Screen>
  );
}
