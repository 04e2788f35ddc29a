import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { copyText, formatHex } from '../../colour/format';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { Button } from '../kit/Button';
import { NameDialog } from '../kit/Dialog';
import { Text } from '../kit/Text';
import { useDraft, usePick } from './pick';
import { LIGHT_SOURCES, PURE_COLOURS, saveSwatch } from './swatchLists';
import { SwatchOptions } from './SwatchOptions';
import { SwatchTile } from './SwatchTile';

function Group({ title, actions, children }: PropsWithChildren<{ title: string; actions?: ReactNode }>) {
  return (
    <View role="group" aria-label={title} className="mb-2 gap-1">
      <View className="flex-row items-center">
        <Text role="heading" aria-level={3} variant="label" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      <View className="-m-0.5 flex-row flex-wrap">{children}</View>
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
    <View className="w-1/4 p-0.5">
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

function OwnSwatches() {
  const { store } = usePick();
  const swatches = useProject(({ project }) => project.swatches);
  const [editing, setEditing] = useState(false);
  const [saving, setSaving] = useState<Colour>();
  const [openId, setOpenId] = useState<string>();
  const openAt = swatches.findIndex(({ id }) => id === openId);
  const actions = (
    <>
      {swatches.length > 0 && (
        <Button kind="link" label={editing ? 'Finish' : 'Edit'} onPress={() => setEditing(!editing)} />
      )}
      <Button icon="add" label="Save colour" onPress={() => setSaving(store.getState().colour)} />
    </>
  );
  return (
    <Group title="This project" actions={actions}>
      {swatches.map(({ id, ...swatch }) => (
        <Choice key={id} {...swatch} editing={editing} onOptions={() => setOpenId(id)} />
      ))}
      {swatches.length === 0 && (
        <Text variant="caption" tone="muted" className="px-0.5">
          Colours that you save are kept with the project.
        </Text>
      )}
      {saving && (
        <NameDialog
          title="Save swatch"
          name={`Swatch ${swatches.length + 1}`}
          onSave={(name) => saveSwatch(name, saving)}
          onClose={() => setSaving(undefined)}
        />
      )}
      {openAt >= 0 && <SwatchOptions swatches={swatches} index={openAt} onClose={() => setOpenId(undefined)} />}
    </Group>
  );
}

export function Swatches() {
  const recent = useShow(({ settings }) => settings.recentColours);
  const groups = {
    Recent: recent.map((colour) => ({ name: formatHex(bytesOf(colour)), colour })),
    'Light sources': LIGHT_SOURCES,
    Colours: PURE_COLOURS,
  };
  return (
    <>
      <OwnSwatches />
      {Object.entries(groups)
        .filter(([, swatches]) => swatches.length > 0)
        .map(([title, swatches]) => (
          <Group key={title} title={title}>
            {swatches.map((swatch, at) => (
              <Choice key={at} {...swatch} />
            ))}
          </Group>
        ))}
    </>
  );
}
