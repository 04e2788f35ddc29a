import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useFilePicker } from '../../components/files/useFilePicker';
import { Button, IconButton } from '../../components/kit/Button';
import { Busy, Empty } from '../../components/kit/Placeholder';
import { useAnswer } from '../../components/kit/useAnswer';
import { Screen } from '../../components/shell/Screen';
import { projectNameIn } from '../../model/projectFile';
import type { Picked, ProjectSummary } from '../../protocol/show';
import { platform } from '../../services/platform';
import { show } from '../../stores/show';
import { toast, toastFailure } from '../../stores/toast';
import { useIsTablet } from '../../theme/useIsTablet';
import { HandoverProgress } from './HandoverProgress';
import { ProjectCard } from './ProjectCard';
import { ProjectOptions } from './ProjectOptions';
import { useOpener } from './useOpener';

const listProjects = () => show().listProjects();

async function checkExported(folder: Picked) {
  const { files } = platform();
  if (files.by !== 'listing') return;
  const names = (await files.list(folder.uri, 'project')).files.map(({ name }) => name);
  projectNameIn(folder.name, names);
}

export function ProjectsScreen() {
  const navigation = useNavigation();
  const columns = useIsTablet() ? 3 : 1;
  const { answer: projects, fault, refresh } = useAnswer(listProjects);
  const { busy, open, openNew, question } = useOpener(refresh);
  const { pick, sheet } = useFilePicker();
  const [chosen, setChosen] = useState<ProjectSummary | null>(null);

  const create = () => openNew('create', () => show().createProject());
  const makeSample = () => openNew('sample', () => show().createSample());
  const openFile = (file: Picked | null) => file && openNew('file', () => show().importProject(file));
  const onOpenFile = useEffectEvent(openFile);
  useEffect(() => platform().onOpenFile?.((file) => onOpenFile(file)), []);
  useEffect(() => navigation.addListener('focus', refresh));

  async function saveToFolder(id: string) {
    const folder = await pick('folder');
    if (!folder) return;
    await show().saveToFolder(id, folder);
    toast(`Saved in ${folder.name}. Every change is saved there too.`);
  }

  async function exportTo(id: string) {
    const folder = await pick('showFolder');
    if (folder) await show().exportProject(id, folder);
  }

  const openFolder = (folder: Picked | null) => folder && openNew('folder', () => show().importFolder(folder));
  const folderButton = {
    kind: 'link',
    label: 'Open an exported folder',
    busy: busy === 'folder',
    onPress: () => pick('showFolder', checkExported).then(openFolder, toastFailure),
  } as const;
  const createButton = {
    kind: 'primary',
    label: 'Create',
    icon: 'add',
    busy: busy === 'create',
    onPress: create,
  } as const;
  const sampleButton = { label: 'Try the sample show', busy: busy === 'sample', onPress: makeSample };

  function content() {
    if (fault) {
      return (
        <Empty icon="alert-circle-outline" title="Projects can’t be listed" message={fault}>
          <Button label="Try again" onPress={refresh} />
        </Empty>
      );
    }
    if (!projects) return <Busy label="Reading projects" />;
    if (projects.length === 0) {
      return (
        <Empty icon="albums-outline" title="No projects yet" message="A project lays your fixtures over a video.">
          <Button {...createButton} className="w-full" />
          <Button {...sampleButton} className="w-full" />
          <Button {...folderButton} />
        </Empty>
      );
    }
    return (
      <FlatList
        key={columns}
        numColumns={columns}
        data={projects}
        contentContainerClassName="px-2.5"
        renderItem={({ item }) => (
          <View className="p-1.5" style={{ width: `${100 / columns}%` }}>
            <ProjectCard
              project={item}
              hasNamesake={projects.some(({ id, name }) => name === item.name && id !== item.id)}
              busy={busy === item.id}
              onOpen={() => open(item.id)}
              onOptions={() => setChosen(item)}
            />
          </View>
        )}
        ListFooterComponent={
          <View className="my-1.5 flex-row flex-wrap justify-center">
            <Button {...sampleButton} kind="link" />
            <Button {...folderButton} />
          </View>
        }
      />
    );
  }

  return (
    <Screen
      isRoot
      outsideProject
      title="Projects"
      actions={
        <>
          <IconButton label="Licence" icon="ribbon-outline" onPress={() => navigation.navigate('Licence')} />
          <IconButton label="Settings" icon="settings-outline" onPress={() => navigation.navigate('Settings')} />
        </>
      }
      footer={
        <>
          <Button
            label="Open from Files"
            icon="folder-open-outline"
            busy={busy === 'file'}
            className="grow"
            onPress={() => pick('project').then(openFile, toastFailure)}
          />
          {!!projects?.length && <Button {...createButton} className="grow" />}
        </>
      }
    >
      <HandoverProgress />
      {content()}
      <ProjectOptions
        project={chosen}
        all={projects ?? []}
        onClose={() => setChosen(null)}
        onChanged={refresh}
        onSaveToFolder={saveToFolder}
        onExport={exportTo}
      />
      {sheet}
      {question}
    </Screen>
  );
}
