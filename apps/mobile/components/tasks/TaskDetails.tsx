import type { Task } from '@fourmost/core';
import { editingTask } from '@fourmost/core/tasks';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Folder from '@lucide/icons/icons/folder';
import Forward from '@lucide/icons/icons/forward';
import Repeat from '@lucide/icons/icons/repeat';
import User from '@lucide/icons/icons/user';
import { useNavigation } from '@react-navigation/native';
import { useDates } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DueDateField } from './DueDateField';
import { useRepeatText } from './useRepeatText';

/** The fields that a task has. Its date, the one most often changed, can be changed in place. */
export function TaskDetails({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRecord('project', task.projectId);
  const contact = useRecord('contact', task.contactId);
  const save = useSave();
  const dates = useDates();
  const { repeatText } = useRepeatText();

  return (
    <RowCard>
      {task.status !== 'OPEN' && task.completedAt && (
        <ListRow
          icon={CircleCheck}
          title={t(`tasks.status.${task.status}`)}
          value={dates.moment(task.completedAt)}
        />
      )}
      <DueDateField
        value={task.dueDate}
        onChange={(dueDate) =>
          save(editingTask(task, { dueDate }), { message: t('tasks.notices.saved') })
        }
      />
      {task.repeat && (
        <ListRow icon={Repeat} title={t('tasks.fields.repeat')} value={repeatText(task.repeat)} />
      )}
      {project && (
        <ListRow
          icon={Folder}
          title={t('tasks.fields.project')}
          value={project.name}
          onPress={() => navigation.navigate('Project', { id: project.id })}
        />
      )}
      {contact && (
        <ListRow
          icon={User}
          title={t('tasks.fields.contact')}
          value={contact.name}
          onPress={() => navigation.navigate('Contact', { id: contact.id })}
        />
      )}
      {task.delegateTo && (
        <ListRow icon={Forward} title={t('tasks.fields.delegateTo')} value={task.delegateTo} />
      )}
    </RowCard>
  );
}
