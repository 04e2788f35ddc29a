import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { fullName } from '../../fixtures/catalogue';
import type { Fixture } from '../../model/types';
import { count } from '../../model/words';
import { usePatch } from '../../stores/patch';
import { useProject } from '../../stores/project';
import { select } from '../../stores/selection';
import { Button } from '../kit/Button';
import { Empty } from '../kit/Placeholder';
import { CheckRow } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { useDraft, usePick } from './pick';

/** Changes the selection, all of which follows the picker. The ticks count once a button is pressed. */
export function ApplySheet({ fixtureId, onClose }: { fixtureId: string; onClose(): void }) {
  const pick = usePick();
  const chosen = useDraft(({ others }) => others);
  const isSet = useDraft((draft) => draft.isSet);
  const [ticked, setTicked] = useState(() => new Set(chosen));
  const byId = usePatch((patch) => patch.byId);
  const others = useProject(({ fixtures }) => fixtures).filter(({ id }) => id !== fixtureId);

  function typeOf(id: string) {
    const profile = byId.get(id)?.profile;
    return profile && fullName(profile);
  }

  const tickOf = (fixtures: { id: string }[]) => ({
    value: fixtures.every(({ id }) => ticked.has(id)),
    onChange(on: boolean) {
      const next = new Set(ticked);
      for (const { id } of fixtures) next[on ? 'add' : 'delete'](id);
      setTicked(next);
    },
  });

  const types = new Map<string | undefined, Fixture[]>(others.map(({ id }) => [typeOf(id), []]));
  for (const fixture of others) types.get(typeOf(fixture.id))?.push(fixture);
  const wholeTypes = [...types].filter(([, { length }]) => length > 1 && length < others.length);
  const groups = (
    <View className="mb-1 border-b border-outline pb-1">
      <Text variant="caption" tone="muted">
        {isSet
          ? 'Pick gives this colour to those you tick. Select leaves them their own, for a gel or a step.'
          : 'Those you tick keep their own colours until you pick one.'}
      </Text>
      <CheckRow label="All fixtures" detail={count(others.length, 'other')} {...tickOf(others)} />
      {wholeTypes.map(([type, alike]) => (
        <CheckRow key={type} label={`Every ${type}`} detail={count(alike.length, 'other')} {...tickOf(alike)} />
      ))}
    </View>
  );

  function finish(takeColour: boolean) {
    pick.select([...ticked]);
    select([fixtureId, ...ticked]);
    if (takeColour && ticked.size > 0) pick.choose({});
    onClose();
  }

  const footer = (
    <>
      {isSet && <Button label="Select" onPress={() => finish(false)} />}
      <Button
        kind="primary"
        label={`Pick for ${count(ticked.size + 1, 'fixture')}`}
        className="flex-1"
        onPress={() => finish(isSet)}
      />
    </>
  );

  return (
    <Sheet title="Apply to…" scroll={false} footer={footer} onClose={onClose}>
      {others.length === 0 ? (
        <Empty icon="bulb-outline" title="No other fixtures" message="Add more on the Stage to colour them together." />
      ) : (
        <FlatList
          data={others}
          extraData={ticked}
          initialNumToRender={16}
          contentContainerClassName="p-3"
          ListHeaderComponent={groups}
          renderItem={({ item }) => <CheckRow label={item.name} detail={typeOf(item.id)} {...tickOf([item])} />}
        />
      )}
    </Sheet>
  );
}
