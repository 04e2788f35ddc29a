import { ConsoleStatus } from '../../components/ConsoleStatus';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { Fault } from '../../model/fault';
import { MAX_UNIVERSES } from '../../model/limits';
import type { MergeRule, Project } from '../../model/types';
import { PROTOCOL_NAMES } from '../../model/words';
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

export function MergeStatus({ universe }: { universe: number }) {
  const mode = useMode(universe);
  const protocol = PROTOCOL_NAMES[useProject(({ input }) => input.protocol)];
  const merge = useShow(({ status }) => status?.merges.find((each) => each.universe === universe));
  return (
    <>
      {merge && <ConsoleStatus {...merge} />}
      <Text variant="caption" tone="muted">
        {mode !== 'off' && `Merging with incoming ${protocol}: on each channel, ${WINNERS[mode]} wins. `}
        Dapple sends all 512 channels. To share a universe with a console, merge it and set Dapple’s priority above the
        console’s.
      </Text>
    </>
  );
}
