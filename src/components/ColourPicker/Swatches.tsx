import { useState, type PropsWithChildren } from 'react';
import { FlatList, View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { copyText, formatHex } from '../../colour/format';
import { nextName } from '../../model/freeName';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { Button } from '../kit/Button';
import { NameDialog } from '../kit/Dialog';
import { Text } from '../kit/Text';
import { useDraft, usePick } from './pick';
import { checkRoomForSwatch, LIGHT_SOURCES, PURE_COLOURS, saveSwatch } from './swatchLists';
import { SwatchOptions } from './SwatchOptions';
import { SwatchTile } from './SwatchTile';
import { useIsCramped } from './useIsCramped';

const useColumns = () => (useIsCramped() ? 3 : 4);

function Heading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="mb-0.5 flex-row items-center px-0.5">
      <Text role="heading" aria-level={3} variant="label" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ChoiceProps {
  name: string;
  colour: Colour;
  editing?: boolean;
  onOptions?(): void;
}

function Choice({ name, colour, editing, onOptions }: ChoiceProps) {
  const { adjust } = usePick();
  const chosen = useDraft((draft) => draft.isSet && copyText(draft.colour) === copyText(colour));
  return (
    <View className="p-0.5" style={{ width: `${100 / useColumns()}%` }}>
      <SwatchTile
        label={editing ? `Edit ${name}` : name}
        name={name}
        colour={colour}
        aria-current={chosen}
        badge={editing ? 'pencil' : chosen ? 'checkmark' : undefined}
        onPress={editing ? onOptions : () => adjust(() => colour)}
        onLongPress={onOptions}
        className="grow"
      />
    </View>
  );
}

function OtherSwatches() {
  const recent = useShow(({ settings }) => settings.recentColours);
  const groups = {
    Recent: recent.map((colour) => ({ name: formatHex(bytesOf(colour)), colour })),
    'Light sources': LIGHT_SOURCES,
    Colours: PURE_COLOURS,
  };
  return Object.entries(groups)
    .filter(([, swatches]) => swatches.length > 0)
    .map(([title, swatches]) => (
      <View key={title} role="group" aria-label={title} className="mt-3">
        <Heading title={title} />
        <View className="flex-row flex-wrap">
          {swatches.map((swatch, at) => (
            <Choice key={at} {...swatch} />
          ))}
        </View>
      </View>
    ));
}

/** The project's own swatches, of which there may be a thousand, and then the others. */
export function Swatches() {
  const { store } = usePick();
  const swatches = useProject(({ project }) => project.swatches);
  const columns = useColumns();
  const [editing, setEditing] = useState(false);
  const [saving, setSaving] = useState<Colour>();
  const [openId, setOpenId] = useState<string>();
  const openAt = swatches.findIndex(({ id }) => id === openId);
  const heading = (
    <Heading title="This project">
      {swatches.length > 0 && (
        <Button kind="link" label={editing ? 'Finish' : 'Edit'} onPress={() => setEditing(!editing)} />
      )}
      <Button
        icon="add"
        label="Save colour"
        onPress={() => checkRoomForSwatch() && setSaving(store.getState().colour)}
      />
    </Heading>
  );
  const empty = (
    <Text variant="caption" tone="muted" className="px-0.5">
      Colours that you save are kept with the project.
    </Text>
  );
  return (
    <>
      <FlatList
        key={columns}
        data={swatches}
        extraData={editing}
        numColumns={columns}
        initialNumToRender={6}
        windowSize={5}
        className="flex-1"
        contentContainerClassName="px-2.5 py-2"
        ListHeaderComponent={heading}
        ListEmptyComponent={empty}
        ListFooterComponent={OtherSwatches}
        renderItem={({ item: { id, ...swatch } }) => (
          <Choice {...swatch} editing={editing} onOptions={() => setOpenId(id)} />
        )}
      />
      {saving && (
        <NameDialog
          title="Save swatch"
          name={nextName('Swatch', swatches)}
          onSave={(name) => saveSwatch(name, saving)}
          onClose={() => setSaving(undefined)}
        />
      )}
      {openAt >= 0 && <SwatchOptions swatches={swatches} index={openAt} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
