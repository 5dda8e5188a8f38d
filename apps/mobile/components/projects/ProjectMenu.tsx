import { updating, type FieldsOf, type Project } from '@fourmost/core';
import Ellipsis from '@lucide/icons/icons/ellipsis-vertical';
import FolderCheck from '@lucide/icons/icons/folder-check';
import Pencil from '@lucide/icons/icons/pencil';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useState } from 'react';
import { useRemove } from '../../hooks/useRemove';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOpenTasksIn } from '../../store/selectors/projects';
import { RowCard } from '../common/Card';
import { DeleteRow } from '../common/DeleteRow';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ProjectNameDialog } from './ProjectNameDialog';

export function ProjectMenu({ project }: { project: Project }) {
  const { t } = useTranslation();
  const save = useSave();
  const remove = useRemove('project');
  const open = useAppSelector((state) => selectOpenTasksIn(state, project.id).length);
  const [shown, show] = useState<'menu' | 'name' | null>(null);
  const close = () => show(null);

  function change(fields: Partial<FieldsOf<'project'>>, message: string) {
    close();
    void save({ intents: [updating('project', project.id, fields)] }, { message });
  }

  function askToDelete() {
    close();
    void remove(project.id, project.name);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('projects.menu')} onPress={() => show('menu')} />
      {shown === 'menu' && (
        <Sheet title={project.name} onClose={close}>
          <RowCard>
            <ListRow icon={Pencil} title={t('projects.rename')} onPress={() => show('name')} />
            {project.status === 'ACTIVE' ? (
              <ListRow
                icon={FolderCheck}
                title={t('projects.close')}
                subtitle={open > 0 ? t('projects.openStay', { count: open }) : null}
                trailing={null}
                onPress={() => change({ status: 'CLOSED' }, t('projects.notices.closed'))}
              />
            ) : (
              <ListRow
                icon={RotateCcw}
                title={t('projects.reopen')}
                trailing={null}
                onPress={() => change({ status: 'ACTIVE' }, t('projects.notices.reopened'))}
              />
            )}
            <DeleteRow title={t('projects.delete.action')} onPress={askToDelete} />
          </RowCard>
        </Sheet>
      )}
      {shown === 'name' && (
        <ProjectNameDialog
          title={t('projects.rename')}
          name={project.name}
          onSave={(name) => change({ name }, t('tasks.notices.saved'))}
          onClose={close}
        />
      )}
    </>
  );
}
