import { View } from 'react-native';

import type { NumberSpec } from '../../components/keypad/entry';
import { NumberField } from '../../components/keypad/NumberField';
import { Card } from '../../components/kit/Card';
import { SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { HdmiSection } from '../../components/picture/HdmiSection';
import { Panes } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { UniverseHealthList } from '../../components/UniverseHealthList';
import { RANGES } from '../../model/limits';
import { protocolOf, targetsInForce } from '../../model/target';
import { PROTOCOL_NAMES } from '../../model/words';
import { changeOutput } from '../../stores/networkSettings';
import { useProject } from '../../stores/project';
import { NetworkSection } from './NetworkSection';
import { TargetsSection } from './TargetsSection';

const PROTOCOLS = (['sacn', 'artnet', 'off'] as const).map((value) => ({ value, label: PROTOCOL_NAMES[value] }));
const FIRST_UNIVERSES = ([0, 1] as const).map((value) => ({ value, label: `Art-Net ${value}` }));

function ExplainedNumber({ hint, ...spec }: NumberSpec & { hint: string }) {
  return (
    <View className="flex-row items-end gap-3">
      <NumberField {...spec} className="w-28" />
      <View className="min-h-target flex-1 justify-center">
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </View>
    </View>
  );
}

export function OutputScreen() {
  const output = useProject((project) => project.output);
  const hearsArtnet = useProject(({ input }) => input.protocol === 'artnet');
  const sent = output.protocol === 'off' ? [] : targetsInForce(output).map((target) => protocolOf(target, output));
  const health = (
    <Section title="Universe health" icon="pulse">
      <UniverseHealthList />
    </Section>
  );
  return (
    <Screen title="Output settings">
      <Panes side={health}>
        <Card>
          <Segments
            captioned
            label="Protocol"
            options={PROTOCOLS}
            value={output.protocol}
            onChange={(protocol) => changeOutput({ protocol })}
          />
          {sent.includes('sacn') && (
            <ExplainedNumber
              label="Priority"
              hint="Of two sources on a universe, lamps follow the higher. Most consoles use 100."
              value={output.priority}
              range={RANGES.priority}
              onChange={(priority) => changeOutput({ priority })}
            />
          )}
          {(sent.includes('artnet') || hearsArtnet) && (
            <Segments
              captioned
              label="Dapple’s universe 1 is"
              options={FIRST_UNIVERSES}
              value={output.artnetFirstUniverse}
              onChange={(artnetFirstUniverse) => changeOutput({ artnetFirstUniverse })}
            />
          )}
        </Card>
        <NetworkSection />
        {output.protocol !== 'off' && <TargetsSection />}
        <Section title="Timing" icon="timer-outline">
          <ExplainedNumber
            label="Frame rate"
            hint="Lower it if a node or a wireless link drops frames."
            unit="Hz"
            value={output.fps}
            range={RANGES.fps}
            onChange={(fps) => changeOutput({ fps })}
          />
          <SwitchRow
            label="Sync"
            detail="Keeps a wall of several universes from tearing. Use a cable: lamps freeze when sync packets are lost."
            value={output.sync}
            onChange={(sync) => changeOutput({ sync })}
          />
        </Section>
        <HdmiSection />
      </Panes>
    </Screen>
  );
}
