import { creating, field, flagsOf } from '@fourmost/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskForm, type TaskDraft } from '../../components/tasks/TaskForm';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useGetState } from '../../hooks/useStore';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { ScreenProps } from '../../navigation/params';
import type { TaskPrefill } from '../../navigation/routes/task.routes';
import type { RootState } from '../../store/rootReducer';
import { selectRecord } from '../../store/selectors/records';

/** A prefill can come from a link, so what the user could not see or mend is checked here. */
const draftFrom = (prefill: TaskPrefill, state: RootState): TaskDraft => ({
  title: prefill.title ?? '',
  notes: prefill.notes ?? null,
  ...flagsOf(prefill.quadrant ?? 'LATER'),
  dueDate: field.day.safeParse(prefill.dueDate).data ?? null,
  projectId: selectRecord(state, 'project', prefill.projectId)?.id ?? null,
  contactId: selectRecord(state, 'contact', prefill.contactId)?.id ?? null,
  sourceRef: prefill.sourceRef ?? null,
  delegateTo: null,
  repeat: null,
});

export default function NewTaskScreen({ route }: ScreenProps<'NewTask'>) {
  const { t } = useTranslation();
  const save = useSave();
  const getState = useGetState();
  const { whereItWent } = useTaskActions();
  // Made once, so that a double tap on Save cannot make two tasks.
  const [id] = useState(useServices().newId);
  const [initialValues] = useState(() => draftFrom(route.params ?? {}, getState()));

  return (
    <TaskForm
      title={t('tasks.new')}
      initialValues={initialValues}
      onSave={(draft) =>
        save({ intents: [creating('task', id, draft)] }, { message: whereItWent(id) })
      }
    />
  );
}
