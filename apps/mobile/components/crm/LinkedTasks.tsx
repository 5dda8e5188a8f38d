import type { Task } from '@fourmost/core';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Plus from '@lucide/icons/icons/plus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useHistory } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import type { TaskPrefill } from '../../navigation/routes/task.routes';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { TaskRow } from '../tasks/TaskRow';

const ROWS = { atFirst: 5, more: 20 };

interface LinkedTasksProps {
  title: string;
  /** Open ones first. */
  tasks: readonly Task[];
  /** Keeps finished tasks behind "Show more". */
  foldsFinished?: boolean;
  /** What links a task that is added here. */
  prefill: TaskPrefill;
}

export function LinkedTasks({ title, tasks, foldsFinished, prefill }: LinkedTasksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unfolded, setUnfolded] = useState(0);
  useHistory();
  const open = tasks.filter(({ status }) => status === 'OPEN').length;
  const shown = Math.min(ROWS.atFirst, foldsFinished ? open : Infinity) + unfolded;
  const count = tasks.length - shown;

  return (
    <Section title={title}>
      <RowCard>
        {tasks.slice(0, shown).map((task) => (
          <TaskRow key={task.id} task={task} showsQuadrant />
        ))}
        {count > 0 && (
          <ListRow
            icon={ChevronDown}
            color="muted"
            title={t(shown < open ? 'matrix.more' : 'crm.finishedCount', { count })}
            trailing={null}
            onPress={() => setUnfolded(unfolded + ROWS.more)}
          />
        )}
        <ListRow
          icon={Plus}
          color="primary"
          title={t('tasks.add')}
          trailing={null}
          onPress={() => navigation.navigate('NewTask', prefill)}
        />
      </RowCard>
    </Section>
  );
}
