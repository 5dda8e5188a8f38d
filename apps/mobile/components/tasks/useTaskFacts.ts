import type { Task } from '@fourmost/core';
import type { ColorName } from '@fourmost/theme';
import type { LucideIconData } from '@lucide/icons';
import Calendar from '@lucide/icons/icons/calendar';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Folder from '@lucide/icons/icons/folder';
import Hourglass from '@lucide/icons/icons/hourglass';
import ListChecks from '@lucide/icons/icons/list-checks';
import Repeat from '@lucide/icons/icons/repeat';
import User from '@lucide/icons/icons/user';
import { useToday } from '../../hooks/useDates';
import { useRecord } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { dateTexts } from '../../locales/dateTexts';
import { selectStepProgress } from '../../store/selectors/records';

interface Fact {
  icon: LucideIconData;
  text: string;
  color?: ColorName;
}

/** What a row says under a task's title, most pressing first. */
export function useTaskFacts(task: Task, withProject: boolean) {
  const { t } = useTranslation();
  const today = useToday();
  const project = useRecord('project', withProject ? task.projectId : null);
  const progress = useAppSelector((state) => selectStepProgress(state, task.id));

  const facts: Fact[] = [];
  if (task.status === 'OPEN' && task.dueDate) {
    const text = dateTexts(t, today).short(task.dueDate);
    facts.push(
      task.dueDate < today
        ? { icon: CircleAlert, text, color: 'danger' }
        : { icon: task.repeat ? Repeat : Calendar, text },
    );
  }
  if (task.status === 'OPEN' && task.waitingFor) {
    facts.push({
      icon: Hourglass,
      text: t('tasks.waitingFor', { quadrant: t(`common.quadrants.${task.waitingFor}`) }),
    });
  }
  if (progress) facts.push({ icon: ListChecks, text: progress });
  if (task.delegateTo) facts.push({ icon: User, text: task.delegateTo });
  if (project) facts.push({ icon: Folder, text: project.name });
  return facts;
}
