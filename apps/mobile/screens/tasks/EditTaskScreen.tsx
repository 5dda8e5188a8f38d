import { changedFields, creating, updating, type Task } from '@fourmost/core';
import { useState } from 'react';
import { WithRecord } from '../../components/common/WithRecord';
import { taskDraft, type TaskDraft } from '../../components/tasks/taskDraft';
import { TaskForm } from '../../components/tasks/TaskForm';
import { useRecord, useSeenAtOpen } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

function EditTask({ task }: { task: Task }) {
  const { t } = useTranslation();
  const save = useSave();
  const seen = useSeenAtOpen();
  const { newId } = useServices();
  const { whereItWent } = useTaskActions();
  const wasDeleted = !useRecord('task', task.id);
  const [initialValues] = useState(() => taskDraft.parse(task));

  async function saveDraft(draft: TaskDraft) {
    if (wasDeleted) {
      const id = newId();
      return save({ intents: [creating('task', id, draft)] }, { message: whereItWent(id) });
    }
    const fields = changedFields('task', initialValues, draft);
    if (Object.keys(fields).length === 0) return true;
    return save(
      { intents: [updating('task', task.id, fields)] },
      { seen, message: whereItWent(task.id) },
    );
  }

  return (
    <TaskForm
      title={t('tasks.edit')}
      draftName={task.id}
      initialValues={initialValues}
      onSave={saveDraft}
    />
  );
}

export default function EditTaskScreen({ route }: ScreenProps<'EditTask'>) {
  return (
    <WithRecord entity="task" id={route.params.id} outlivesRecord>
      {(task) => <EditTask task={task} />}
    </WithRecord>
  );
}
