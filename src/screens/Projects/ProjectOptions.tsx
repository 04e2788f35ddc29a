import { useState } from 'react';

import { Dialog, NameDialog } from '../../components/kit/Dialog';
import { MenuSheet } from '../../components/kit/MenuSheet';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import type { ProjectSummary } from '../../show/api';
import { adoptProject, edit } from '../../stores/project';
import { show } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { useOpenId } from './useProjectList';

interface Props {
  /** The project whose menu is showing. */
  project: ProjectSummary | null;
  onClose(): void;
  onChanged(): void;
}

export function ProjectOptions({ project, onClose, onChanged }: Props) {
  const openId = useOpenId();
  const outputOn = useOutputOn();
  const [renaming, setRenaming] = useState<ProjectSummary | null>(null);
  const [deleting, setDeleting] = useState<ProjectSummary | null>(null);
  const finish = (request: Promise<void>) => void request.catch(toastFailure).then(onChanged);

  async function rename(id: string, name: string) {
    await show().renameProject(id, name);
    if (id === openId) edit((open) => ({ ...open, project: { ...open.project, name } }));
  }

  async function remove(id: string) {
    await show().deleteProject(id);
    if (id === openId) adoptProject(null);
  }

  return (
    <>
      {project && (
        <MenuSheet
          title={project.name}
          onClose={onClose}
          items={[
            { label: 'Rename', icon: 'pencil-outline', disabled: !!project.fault, onPress: () => setRenaming(project) },
            {
              label: 'Duplicate',
              icon: 'copy-outline',
              disabled: !!project.fault,
              onPress: () => finish(show().duplicateProject(project.id)),
            },
            { label: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: () => setDeleting(project) },
          ]}
        />
      )}
      {renaming && (
        <NameDialog
          title="Rename project"
          name={renaming.name}
          onSave={(name) => finish(rename(renaming.id, name))}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <Dialog
          title={`Delete “${deleting.name}”?`}
          message={`${deleting.id === openId && outputOn ? 'Its output will stop. ' : ''}This can’t be undone.`}
          confirm={{ label: 'Delete', kind: 'danger', onPress: () => finish(remove(deleting.id)) }}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
