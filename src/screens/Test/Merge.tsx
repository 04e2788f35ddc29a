import { View } from 'react-native';

import { ConsoleStatus } from '../../components/ConsoleStatus';
import { InputProtocol } from '../../components/InputProtocol';
import { NumberField } from '../../components/keypad/NumberField';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { Fault } from '../../model/fault';
import { MAX_UNIVERSES, RANGES } from '../../model/limits';
import { protocolsFor } from '../../model/target';
import type { MergeRule, Project } from '../../model/types';
import { changeOutput } from '../../stores/networkSettings';
import { edit, useProject } from '../../stores/project';
import { useShow } from '../../stores/show';

const MODES = [
  { value: 'off', label: 'Off' },
  { value: 'htp', label: 'HTP' },
  { value: 'ltp', label: 'LTP' },
] as const;

const WINNERS = { htp: 'the higher value', ltp: 'the latest change' };

function withMerge(project: Project, { universe, mode }: MergeRule): Project {
  const others = project.mergeRules.filter((rule) => rule.universe !== universe && rule.mode !== 'off');
  if (mode === 'off') return { ...project, mergeRules: others };
  if (others.length >= MAX_UNIVERSES) throw new Fault(`Dapple can merge at most ${MAX_UNIVERSES} universes.`);
  return { ...project, mergeRules: [...others, { universe, mode }] };
}

const useMode = (universe: number) =>
  useProject(({ mergeRules }) => mergeRules.findLast((rule) => rule.universe === universe)?.mode ?? 'off');

export function MergeMode({ universe }: { universe: number }) {
  return (
    <Segments
      captioned
      label="Merge"
      options={MODES}
      value={useMode(universe)}
      onChange={(mode) => edit((project) => withMerge(project, { universe, mode }))}
    />
  );
}

/** What a merge needs from Input Control and Output settings. */
function MergeSettings({ universe }: { universe: number }) {
  const priority = useProject(({ output }) => output.priority);
  const sendsSacn = useProject(({ output }) => protocolsFor(universe, output).includes('sacn'));
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <InputProtocol />
      </View>
      {sendsSacn && (
        <NumberField
          label="Dapple’s priority"
          value={priority}
          range={RANGES.priority}
          onChange={(next) => changeOutput({ priority: next })}
          className="w-32"
        />
      )}
    </View>
  );
}

export function MergeStatus({ universe }: { universe: number }) {
  const mode = useMode(universe);
  const sendsArtnet = useProject(({ output }) => protocolsFor(universe, output).includes('artnet'));
  const merge = useShow(({ status }) => status?.merges.find((each) => each.universe === universe));
  return (
    <>
      {merge && <ConsoleStatus {...merge} />}
      {mode !== 'off' && <MergeSettings universe={universe} />}
      <Text variant="caption" tone="muted">
        {mode !== 'off' && `On each channel, ${WINNERS[mode]} wins. `}
        Dapple sends all 512 channels. To share a universe with a console, merge it and{' '}
        {sendsArtnet ? 'have the console send it to Dapple alone.' : 'set Dapple’s priority above the console’s.'}
      </Text>
    </>
  );
}
