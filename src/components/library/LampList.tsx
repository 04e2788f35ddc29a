import clsx from 'clsx';
import { memo, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { Button } from '../kit/Button';
import { ChoiceField } from '../kit/ChoiceField';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Empty } from '../kit/Placeholder';
import { Row } from '../kit/Row';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { isOwn, isUnchecked, UNCHECKED_NOTE, type Lamp } from '../../fixtures/catalogue';
import { LIBRARY_CREDIT } from '../../fixtures/credit';
import { describeSize } from '../../fixtures/describe';
import { searchLamps, type Query } from '../../fixtures/search';
import { count } from '../../model/words';
import { ImportGdtf } from './ImportGdtf';

const EVERYTHING: Required<Query> = { text: '', maker: null, category: null };

function filterOptions(all: string, names: string[]) {
  const sorted = [...new Set(names)].filter(Boolean).sort((a, b) => (a.toLowerCase() < b.toLowerCase() ? -1 : 1));
  return [{ value: null, label: all }, ...sorted.map((name) => ({ value: name, label: name }))];
}

interface RowProps {
  lamp: Lamp;
  isChosen: boolean;
  onPick(lampId: string): void;
}

const LampRow = memo(function LampRow({ lamp, isChosen, onPick }: RowProps) {
  const [first, second] = lamp.modes;
  const facts = [
    lamp.manufacturer,
    isOwn(lamp) && 'My profile',
    isOwn(lamp) && !second ? `${first.name}: ${describeSize(first)}` : count(lamp.modes.length, 'mode'),
    isUnchecked(lamp) && UNCHECKED_NOTE,
  ];
  return (
    <Row
      label={lamp.name}
      detail={facts.filter(Boolean).join(' · ')}
      aria-current={isChosen}
      trailing={<Icon name={isChosen ? 'checkmark' : 'chevron-forward'} tone={isChosen ? 'link' : 'muted'} />}
      className={clsx('mb-2 rounded-card border-2 bg-card px-3', isChosen ? 'border-accent' : 'border-outline')}
      onPress={() => {
        Keyboard.dismiss();
        onPick(lamp.id);
      }}
    />
  );
});

interface Props extends Pick<RowProps, 'onPick'> {
  lamps: Lamp[];
  chosenId?: string;
  firstSearch?: string;
}

/** The library's search field, filters and results. */
export function LampList({ lamps, chosenId, firstSearch = '', onPick }: Props) {
  const list = useRef<FlatList<Lamp>>(null);
  const [query, setQuery] = useState({ ...EVERYTHING, text: firstSearch });
  const [importFault, setImportFault] = useState<string | null>(null);
  const results = useMemo(() => searchLamps(lamps, query), [lamps, query]);
  const [makers, categories] = useMemo(
    () => [
      filterOptions(
        'All makers',
        lamps.map((lamp) => lamp.manufacturer),
      ),
      filterOptions(
        'All categories',
        lamps.flatMap((lamp) => lamp.categories),
      ),
    ],
    [lamps],
  );

  function ask(changed: Partial<Query>) {
    setImportFault(null);
    setQuery({ ...query, ...changed });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row items-center gap-2">
        <TextField
          className="flex-1"
          hideLabel
          label="Search lamps"
          placeholder="Search lamps"
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query.text}
          onChangeText={(text) => ask({ text })}
        />
        <ImportGdtf
          onFault={setImportFault}
          onImported={(lampId) => {
            ask(EVERYTHING);
            onPick(lampId);
          }}
        />
      </View>
      {importFault && <Notice kind="error" message={importFault} />}
      <View className="flex-row gap-2">
        <ChoiceField
          hideLabel
          label="Manufacturer"
          options={makers}
          value={query.maker}
          onChange={(maker) => ask({ maker })}
          className="flex-1"
        />
        <ChoiceField
          hideLabel
          label="Category"
          options={categories}
          value={query.category}
          onChange={(category) => ask({ category })}
          className="flex-1"
        />
      </View>
      <FlatList
        ref={list}
        data={results}
        extraData={chosenId}
        renderItem={({ item }) => <LampRow lamp={item} isChosen={item.id === chosenId} onPick={onPick} />}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Empty
            icon="search"
            title="No lamp matches"
            message="Try fewer words, import the maker’s GDTF file, or build a profile from the lamp’s DMX chart."
          >
            <Button label="Show all lamps" onPress={() => ask(EVERYTHING)} />
          </Empty>
        }
        ListFooterComponent={
          results.length > 0 ? (
            <Text variant="caption" tone="muted" className="p-2 text-center">
              {LIBRARY_CREDIT.notice}
            </Text>
          ) : null
        }
      />
    </View>
  );
}
