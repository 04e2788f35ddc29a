import { Dialog, NameDialog } from '../../components/kit/Dialog';
import { obstacleOf } from '../../components/source/live';
import { removalWarning, removeSource, renameSource, restoreSource } from '../../model/edits';
import { sourceName } from '../../model/sources';
import type { Source } from '../../model/types';
import { currentProject, edit, useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toast } from '../../stores/toast';

interface Props {
  source: Source;
  onClose(): void;
}

export function RenameDialog({ source, onClose }: Props) {
  const onSave = (name: string) => edit((project) => renameSource(project, source.id, name));
  return <NameDialog title="Rename source" name={sourceName(source)} onSave={onSave} onClose={onClose} />;
}

export function DeleteDialog({ source, onClose }: Props) {
  const { id } = source;
  const name = `“${sourceName(source)}”`;
  const isConsoles = useShow(({ status }) => status?.input.sourceId === id);
  const project = useProject((whole) => whole);
  const warning = useShow((show) => removalWarning(project, id, (each) => !obstacleOf(each, show)));
  const effects = [isConsoles && 'A console has made it live, so the lamps will change.', warning].filter(Boolean);
  const isLast = project.sources.at(-1)?.id === id;

  function remove() {
    const before = currentProject();
    const canPlay = (each: Source) => !obstacleOf(each, useShow.getState());
    if (!edit((now) => removeSource(now, id, canPlay))) return;
    toast(`Deleted ${name}.`, { label: 'Undo', run: () => edit((now) => restoreSource(now, before, id)) });
  }

  return (
    <Dialog
      title={`Delete ${name}?`}
      message={`${effects.join(' ') || 'No lamp is using it.'}${isLast ? '' : ' The sources after it move down one number.'}`}
      confirm={{ label: 'Delete', kind: 'danger', onPress: remove }}
      onClose={onClose}
    />
  );
}
