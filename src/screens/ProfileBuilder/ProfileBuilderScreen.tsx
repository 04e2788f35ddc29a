import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button, IconButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { TextField } from '../../components/kit/TextField';
import { Panes } from '../../components/shell/Panes';
import type { Routes } from '../../components/shell/routes';
import { Screen } from '../../components/shell/Screen';
import { describeDrive } from '../../fixtures/describe';
import {
  addChannel,
  channelFault,
  draftFrom,
  EMPTY_DRAFT,
  listsCells,
  modeOf,
  newProfileId,
  profileOf,
  type Draft,
} from '../../fixtures/draft';
import { outdatedFixtures, withProfileUpdated } from '../../fixtures/updateFixtures';
import { channelCount } from '../../model/footprint';
import { RANGES } from '../../model/limits';
import type { Profile } from '../../model/types';
import { count } from '../../model/words';
import { currentProject, edit, setLocked, useIsLocked } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { dismissToast, toast, toastFailure } from '../../stores/toast';
import { CHIPS } from '../../theme/tokens';
import { DeleteProfileDialog } from '../../components/library/DeleteProfile';
import { LampPicker } from '../../components/library/LampPicker';
import { ChannelSheet } from './ChannelSheet';
import { ChannelStrip } from './ChannelStrip';
import { Palette } from './Palette';
import { useLeaving } from './useLeaving';

function startingPoint({ profileId: id = newProfileId(), lampType, modeName = '' }: Routes['ProfileBuilder'] = {}) {
  const saved = useShow.getState().customProfiles.find((profile) => profile.id === id);
  const source = saved?.source ?? (lampType === undefined ? 'custom' : 'csv');
  const first = saved ? draftFrom(saved, saved.modes[0]) : { ...EMPTY_DRAFT, name: lampType ?? '', modeName };
  return { identity: { id, source }, isSaved: Boolean(saved), first };
}

export function ProfileBuilderScreen({ route }: NativeStackScreenProps<Routes, 'ProfileBuilder'>) {
  const [{ identity, isSaved, first }] = useState(() => startingPoint(route.params));
  const [draft, setDraft] = useState(first);
  const [selectedKey, setSelectedKey] = useState<string>();
  const [asking, setAsking] = useState<'start' | 'delete'>();
  const [offer, setOffer] = useState<{ profile: Profile; fixtureCount: number }>();
  const [hasTriedSaving, setTriedSaving] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const isLocked = useIsLocked();
  const { leave, question } = useLeaving(draft !== first);

  const mode = useMemo(() => modeOf(draft), [draft]);
  const selected = draft.channels.findIndex(({ key }) => key === selectedKey);
  const hasChannels = draft.channels.length > 0;
  const nameFault = draft.name.trim() ? null : 'Give the profile a name.';
  const fault = channelFault(draft);
  const change = (fields: Partial<Draft>) => setDraft((old) => ({ ...old, ...fields }));

  function finish(request: Promise<void>, then = leave) {
    dismissToast();
    setBusy(true);
    request.then(then, toastFailure).finally(() => setBusy(false));
  }

  function save() {
    setTriedSaving(true);
    const refusal = nameFault ?? fault;
    if (refusal) return toast(`Not saved. ${refusal}`);
    const profile = profileOf(draft, identity);
    finish(show().saveProfile(profile), () => {
      const fixtureCount = outdatedFixtures(currentProject(), profile).length;
      if (fixtureCount > 0) setOffer({ profile, fixtureCount });
      else leave();
    });
  }

  function updateFixtures(profile: Profile) {
    if (isLocked) setLocked(false);
    edit((project) => withProfileUpdated(project, profile));
  }

  return (
    <Screen
      title="Profile builder"
      actions={
        isSaved && <IconButton label="Delete profile" icon="trash-outline" onPress={() => setAsking('delete')} />
      }
      footer={<Button kind="primary" label="Save" busy={isBusy} onPress={save} className="flex-1" />}
    >
      <Panes side={<Palette onAdd={(type) => setDraft((old) => addChannel(old, type, CHIPS[type].name))} />}>
        <Card>
          <TextField
            label="Name"
            value={draft.name}
            error={hasTriedSaving ? nameFault : null}
            onChangeText={(name) => change({ name })}
          />
          <View className="flex-row gap-2">
            <TextField
              label="Manufacturer"
              value={draft.manufacturer}
              onChangeText={(manufacturer) => change({ manufacturer })}
              className="flex-1"
            />
            <TextField
              label="Mode"
              placeholder={mode.name}
              value={draft.modeName}
              onChangeText={(modeName) => change({ modeName })}
              className="flex-1"
            />
          </View>
        </Card>
        <Section title="Channels" icon="options-outline">
          {hasChannels ? (
            <>
              <ChannelStrip mode={mode} selected={selected} onSelect={(at) => setSelectedKey(draft.channels[at].key)} />
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text variant="label">{`Footprint: ${count(channelCount(mode), 'channel')}`}</Text>
                  <Text variant="caption" tone="muted">{`${describeDrive(mode)} Tap a channel to change it.`}</Text>
                </View>
                {(mode.pixelChannels.length > 0 || listsCells(draft)) && (
                  <NumberField
                    label="Cells"
                    value={draft.cellCount}
                    range={RANGES.cells}
                    onChange={(cellCount) => change({ cellCount })}
                    className="w-20"
                  />
                )}
              </View>
            </>
          ) : (
            <>
              <Text tone="muted">Add channels in the order of the lamp’s DMX chart.</Text>
              <Button label="Start from a library mode" icon="library-outline" onPress={() => setAsking('start')} />
            </>
          )}
          {fault && (hasChannels || hasTriedSaving) && <Notice kind="error" message={fault} />}
        </Section>
      </Panes>

      {selected >= 0 && (
        <ChannelSheet
          draft={draft}
          mode={mode}
          index={selected}
          onChange={setDraft}
          onClose={() => setSelectedKey(undefined)}
        />
      )}
      {asking === 'start' && (
        <LampPicker
          title="Start from"
          onClose={() => setAsking(undefined)}
          onPick={(lamp, picked) =>
            setDraft({
              ...draftFrom(
                { name: draft.name || `${lamp.name} copy`, manufacturer: draft.manufacturer || lamp.manufacturer },
                picked,
              ),
              modeName: draft.modeName || picked.name,
            })
          }
        />
      )}
      {asking === 'delete' && (
        <DeleteProfileDialog
          name={first.name}
          onDelete={() => finish(show().deleteProfile(identity.id))}
          onClose={() => setAsking(undefined)}
        />
      )}
      {offer && (
        <Dialog
          title={`Update ${count(offer.fixtureCount, 'fixture')}?`}
          message="The profile is saved, and this project still uses its earlier version. Updating keeps each fixture’s address, and changes what it sends at once."
          cancelLabel="Not now"
          confirm={{ label: isLocked ? 'Unlock and update' : 'Update', onPress: () => updateFixtures(offer.profile) }}
          onClose={() => {
            setOffer(undefined);
            leave();
          }}
        >
          {isLocked && <Notice kind="warning" message="The Stage is locked. Updating leaves it unlocked." />}
        </Dialog>
      )}
      {question}
    </Screen>
  );
}
