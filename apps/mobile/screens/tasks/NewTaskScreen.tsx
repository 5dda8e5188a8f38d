import { creating, field, flagsOf } from '@fourmost/core';
import { useState } from 'react';
import type { TaskDraft } from '../../components/tasks/taskDraft';
import { TaskForm } from '../../components/tasks/TaskForm';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useGetState } from '../../hooks/useStore';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTranslation } from '../../hooks/useTranslation';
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

export function NewTask({ prefill }: { prefill: TaskPrefill }) {
  const { t } = useTranslation();
  const save = useSave();
  const getState = useGetState();
  const { whereItWent } = useTaskActions();
  // Made once, so that a double tap on Save cannot make two tasks.
  const [id] = useState(useServices().newId);
  const [initialValues] = useState(() => draftFrom(prefill, getState()));

  return (
    <TaskForm
      title={t('tasks.new')}
      draftName={initialValues.sourceRef ?? 'new'}
      initialValues={initialValues}
      onSave={(draft) =>
        save({ intents: [creating('task', id, draft)] }, { message: whereItWent(id) })
      }
    />
  );
}

export default function NewTaskScreen({ route }: ScreenProps<'NewTask'>) {
  return <NewTask prefill={route.params ?? {}} />;
}
