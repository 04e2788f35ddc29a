import { useState } from 'react';

import { Dialog, NameDialog } from '../../components/kit/Dialog';
import { MenuSheet } from '../../components/kit/MenuSheet';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import type { ProjectSummary } from '../../show/api';
import { adoptProject, edit } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { useOpenId } from './useOpenId';

interface Props {
  /** The project whose menu is showing. */
  project: ProjectSummary | null;
  onClose(): void;
  onChanged(): void;
  onSaveToFolder(id: string): Promise<void>;
}

export function ProjectOptions({ project, onClose, onChanged, onSaveToFolder }: Props) {
  const openId = useOpenId();
  const outputOn = useOutputOn();
  const savedTo = useShow((state) => state.savedTo);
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
            project.id === openId && savedTo
              ? {
                  label: 'Stop saving there',
                  detail: savedTo.name,
                  icon: 'unlink-outline',
                  onPress: () => finish(show().stopSavingToFolder()),
                }
              : {
                  label: 'Save to a folder…',
                  icon: 'save-outline',
                  disabled: !!project.fault,
                  onPress: () => finish(onSaveToFolder(project.id)),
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
