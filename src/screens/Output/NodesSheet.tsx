import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Notice } from '../../components/kit/Notice';
import { Busy, Empty } from '../../components/kit/Placeholder';
import { Row } from '../../components/kit/Row';
import { Sheet } from '../../components/kit/Sheet';
import { useAnswer } from '../../components/kit/useAnswer';
import type { FoundNode } from '../../engine/transport';
import { nameUniverses } from '../../model/universeList';
import { useProject } from '../../stores/project';
import { show } from '../../stores/show';
import { toast } from '../../stores/toast';
import { draftOf, indexOfTarget, targetFor } from './targetEdits';
import { saveTarget, useTargetForm } from './targetForm';
import { TargetSheet } from './TargetSheet';

const findNodes = () => show().findNodes();

function NodeRow({ node }: { node: FoundNode }) {
  const { address, name, universes, advice } = node;
  const draft = draftOf(targetFor(node));
  const isTarget = useProject(({ output }) => indexOfTarget(output, draft) >= 0);
  const form = useTargetForm(draft);
  const [asking, setAsking] = useState(false);

  function add() {
    // A node that names no universes would get them all.
    if (universes.length === 0 && !isTarget) return setAsking(true);
    const refusal = saveTarget(draft);
    if (refusal) toast(refusal.error);
  }

  return (
    <View role="listitem" className="gap-1">
      <Row
        label={name || address}
        detail={[
          address,
          universes.length > 0 ? nameUniverses(universes) : 'names no universes',
          ...(isTarget ? ['a target'] : []),
        ].join(' · ')}
        trailing={<Icon name={isTarget ? 'checkmark' : 'add'} tone="link" size={24} />}
        className="rounded-field bg-well px-3"
        meaning={String(isTarget)}
        onPress={add}
      />
      {!!advice && <Notice kind="warning" message={advice} />}
      {asking && <TargetSheet form={form} onClose={() => setAsking(false)} />}
    </View>
  );
}

function Search() {
  const { answer, fault } = useAnswer(findNodes);
  if (fault) return <Empty icon="alert-circle-outline" title="The search failed" message={fault} />;
  if (!answer) return <Busy label="Looking for Art-Net nodes…" />;
  const { nodes, advice } = answer;
  if (nodes.length === 0) return <Empty icon="search" title="No nodes found" message={advice ?? undefined} />;
  return (
    <>
      {!!advice && <Notice kind="warning" message={advice} />}
      <View role="list" className="gap-2">
        {nodes.map((node) => (
          <NodeRow key={node.address} node={node} />
        ))}
      </View>
    </>
  );
}

/** It is full height, so that no row appears under a finger as the search ends. */
export function NodesSheet({ onClose }: { onClose(): void }) {
  const [round, setRound] = useState(0);
  const footer = (
    <>
      <Button label="Search again" icon="refresh" className="flex-1" onPress={() => setRound(round + 1)} />
      <Button label="Done" kind="primary" className="flex-1" onPress={onClose} />
    </>
  );
  return (
    <Sheet full title="Nodes" onClose={onClose} footer={footer}>
      <Search key={round} />
    </Sheet>
  );
}
