import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { messageOf } from '../../model/fault';
import { formatBytes } from '../../model/words';
import type { Picked } from '../../protocol/show';
import type { FolderListing, PickKind } from '../../services/platform';
import { Button, IconButton } from '../kit/Button';
import type { IconName } from '../kit/Icon';
import { Busy } from '../kit/Placeholder';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { hasExtension, typedPath } from './typedPath';

const CLIP = { title: 'Choose a clip', icon: 'film-outline', none: 'No clips in this folder.' } as const;
const FOLDER = { title: 'Choose a folder', icon: 'document-outline', none: 'No folders in this folder.' } as const;
const KINDS: Record<PickKind, { title: string; icon: IconName; none: string }> = {
  clip: CLIP,
  libraryClip: CLIP,
  gdtf: { title: 'Choose a GDTF file', icon: 'bulb-outline', none: 'No GDTF files in this folder.' },
  sheet: { title: 'Choose a patch sheet', icon: 'document-text-outline', none: 'No patch sheets in this folder.' },
  project: { title: 'Open a project', icon: 'albums-outline', none: 'No projects in this folder.' },
  folder: FOLDER,
  showFolder: FOLDER,
};

const lastFolders = new Map<PickKind, string>();

/** Rejects with the reason why a folder will not do. The sheet then shows it and stays open. */
export type FolderCheck = (folder: Picked) => Promise<void>;

interface Props {
  kind: PickKind;
  list(folder: string | null): Promise<FolderListing>;
  checkFolder?: FolderCheck;
  onDone(file: Picked | null): void;
}

export function FileSheet({ kind, list, checkFolder, onDone }: Props) {
  const { title, icon, none } = KINDS[kind];
  const isForFolder = KINDS[kind] === FOLDER;
  const [listing, setListing] = useState<FolderListing | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const newest = useRef<Promise<FolderListing>>(null);
  /** The typed path that is being checked. A folder tapped meanwhile wins over it. */
  const following = useRef<Picked>(null);

  function showListing(request: Promise<FolderListing>, onRefusal = (cause: unknown) => setError(messageOf(cause))) {
    newest.current = request;
    request.then(
      (found) => newest.current === request && setListing(found),
      (cause) => newest.current === request && onRefusal(cause),
    );
  }

  function enter(folder: Picked) {
    following.current = null;
    setTyped(folder.uri);
    setError(null);
    showListing(list(folder.uri));
  }

  /** What cannot be listed and looks like a file is handed on: whoever opens it can say best what is wrong with it. */
  async function follow(text: string, onFolder: (folder: Picked) => void, check?: FolderCheck) {
    const path = typedPath(text, listing?.folder.uri);
    following.current = path;
    try {
      const found = await list(path.uri);
      // The right folder is often inside the one that is refused.
      if (check && following.current === path) showListing(Promise.resolve(found));
      await check?.(found.folder);
      if (following.current === path) onFolder(found.folder);
    } catch (cause) {
      if (following.current !== path) return;
      if (!isForFolder && hasExtension(path)) onDone(path);
      else setError(messageOf(cause));
    }
  }

  const start = useEffectEvent(() => showListing(list(lastFolders.get(kind) ?? null), () => showListing(list(null))));
  useEffect(() => start(), []);
  useEffect(() => void (listing && lastFolders.set(kind, listing.folder.uri)), [kind, listing]);

  const path = typed ?? listing?.folder.uri ?? '';
  const parent = listing?.parent;
  return (
    <Sheet
      full
      scroll={false}
      title={title}
      onClose={() => onDone(null)}
      footer={
        isForFolder && (
          <Button
            kind="primary"
            label="Use this folder"
            className="flex-1"
            onPress={() => follow(path, onDone, checkFolder)}
          />
        )
      }
    >
      <View className="gap-2 border-b border-outline p-3">
        <View className="flex-row items-start gap-1">
          <IconButton
            label="Up one folder"
            icon="arrow-up"
            disabled={!parent}
            onPress={() => parent && enter(parent)}
          />
          <TextField
            hideLabel
            label="Path"
            placeholder="Type or paste a path"
            autoCapitalize="none"
            selectTextOnFocus
            className="flex-1"
            value={path}
            error={error}
            // The first folder's path may still be on its way, and must not land in front of what is typed.
            onFocus={() => setTyped(path)}
            onChangeText={setTyped}
            onSubmitEditing={() => follow(path, enter)}
          />
          <Button label="Go" onPress={() => follow(path, enter)} />
        </View>
        <ScrollView horizontal contentContainerClassName="gap-2">
          {listing?.shortcuts.map((place) => (
            <Button key={place.uri} label={place.name} onPress={() => enter(place)} />
          ))}
        </ScrollView>
      </View>
      {!listing && !error && <Busy label="Reading the folder" />}
      {listing && (
        <FlatList<Picked & { bytes?: number }>
          key={listing.folder.uri}
          data={[...listing.folders, ...listing.files]}
          keyExtractor={({ uri }) => uri}
          initialNumToRender={20}
          contentContainerClassName="px-3 py-1"
          // A phone has room for only the start of the path.
          ListHeaderComponent={
            <Text variant="caption" tone="muted" numberOfLines={1} className="py-1">
              In {listing.folder.name}
            </Text>
          }
          ListEmptyComponent={
            <Text tone="muted" className="p-6 text-center">
              {none}
            </Text>
          }
          renderItem={({ item: { bytes, ...entry } }) =>
            bytes === undefined ? (
              <Row label={entry.name} icon="folder" onPress={() => enter(entry)} />
            ) : (
              <Row label={entry.name} detail={formatBytes(bytes)} icon={icon} onPress={() => onDone(entry)} />
            )
          }
        />
      )}
    </Sheet>
  );
}
