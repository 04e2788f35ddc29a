import { useState } from 'react';

import { Dialog, NameDialog } from '../../components/kit/Dialog';
import { MenuSheet } from '../../components/kit/MenuSheet';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import type { LinkState, ProjectSummary } from '../../protocol/show';
import { refuseProjectName } from '../../show/projectName';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { useOpenId } from './useOpenId';

interface Props {
  /** The project whose menu is showing. */
  project: ProjectSummary | null;
  all: readonly ProjectSummary[];
  onClose(): void;
  onChanged(): void;
  onSaveToFolder(id: string): Promise<void>;
  onExport(id: string): Promise<void>;
}

function aboutFile(link?: LinkState): string {
  if (!link) return '';
  if (link.isBehind) return `${link.file.name} is behind: the latest edits are on this device only. `;
  return link.fault ? `This may be the only copy. ${link.fault} ` : `${link.file.name} stays in its folder. `;
}

export function ProjectOptions({ project, all, onClose, onChanged, onSaveToFolder, onExport }: Props) {
  const openId = useOpenId();
  const outputOn = useOutputOn();
  const links = useShow((state) => state.links);
  const link = project && links[project.id];
  const [renaming, setRenaming] = useState<ProjectSummary | null>(null);
  const [deleting, setDeleting] = useState<ProjectSummary | null>(null);
  const finish = (request: Promise<void>) => void request.catch(toastFailure).then(onChanged);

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
            link
              ? {
                  label: 'Stop saving there',
                  detail: link.file.name,
                  icon: 'unlink-outline',
                  onPress: () => finish(show().stopSavingToFolder(project.id)),
                }
              : {
                  label: 'Save to a folder…',
                  icon: 'save-outline',
                  disabled: !!project.fault,
                  onPress: () => finish(onSaveToFolder(project.id)),
                },
            {
              label: 'Export…',
              detail: 'A folder with its clips, patch sheet and console profile',
              icon: 'share-outline',
              disabled: !!project.fault,
              onPress: () => finish(onExport(project.id)),
            },
            { label: 'Delete', icon: 'trash-outline', tone: 'alarm', onPress: () => setDeleting(project) },
          ]}
        />
      )}
      {renaming && (
        <NameDialog
          title="Rename project"
          name={renaming.name}
          refuse={(name) => refuseProjectName(all, renaming.id, name)}
          onSave={(name) => finish(show().renameProject(renaming.id, name))}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <Dialog
          title={`Delete “${deleting.name}”?`}
          message={`${deleting.id === openId && outputOn ? 'Its output will stop. ' : ''}${aboutFile(links[deleting.id])}This can’t be undone.`}
          confirm={{ label: 'Delete', kind: 'danger', onPress: () => finish(show().deleteProject(deleting.id)) }}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
