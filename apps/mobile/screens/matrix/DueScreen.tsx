import { dueGroupOf, dueSoon } from '@fourmost/core/tasks';
import CalendarCheck from '@lucide/icons/icons/calendar-check';
import { useMemo } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useToday } from '../../hooks/useDates';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOpenTasks } from '../../store/selectors/records';

export default function DueScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const open = useAppSelector(selectOpenTasks);
  const tasks = useMemo(() => dueSoon(open, today), [open, today]);

  return (
    <Screen title={t('daily.due.title')} scrolls={false}>
      {tasks.length > 0 ? (
        <LongList
          items={tasks}
          headingOf={(task) => t(`daily.due.${dueGroupOf(task, today)}`)}
          renderRow={(task) => <TaskRow task={task} showsQuadrant />}
        />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          color="success"
          title={t('daily.due.emptyTitle')}
          message={t('daily.due.emptyMessage')}
        />
      )}
    </Screen>
  );
}
