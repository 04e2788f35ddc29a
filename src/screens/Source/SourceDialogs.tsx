import { Dialog, NameDialog } from '../../components/kit/Dialog';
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
  const warning = useProject((project) => removalWarning(project, id));
  const effects = [isConsoles && 'A console has made it live, so the lamps will change.', warning].filter(Boolean);
  const isLast = useProject(({ sources }) => sources.at(-1)?.id === id);

  function remove() {
    const before = currentProject();
    if (!edit((project) => removeSource(project, id))) return;
    toast(`Deleted ${name}.`, { label: 'Undo', run: () => edit((project) => restoreSource(project, before, id)) });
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
