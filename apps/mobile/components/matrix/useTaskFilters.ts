import type { Task } from '@fourmost/core';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectorOfAll } from '../../store/selectors/records';

interface TaskFilter {
  id: string;
  label: string;
  keeps(task: Task): unknown;
}

const selectProjects = selectorOfAll('project');

/** The ways to narrow `tasks` that would leave something, and what the chosen one leaves. */
export function useTaskFilters(tasks: readonly Task[]) {
  const { t } = useTranslation();
  const projects = useAppSelector(selectProjects);
  const [chosenId, choose] = useState<string | null>(null);

  const filters = useMemo(() => {
    const used = new Set(tasks.map((task) => task.projectId));
    const candidates: TaskFilter[] = [
      { id: 'waiting', label: t('daily.filters.waiting'), keeps: (task) => task.waitingFor },
      { id: 'dated', label: t('daily.filters.dated'), keeps: (task) => task.dueDate },
      { id: 'undated', label: t('common.dates.none'), keeps: (task) => !task.dueDate },
      { id: 'repeating', label: t('daily.filters.repeating'), keeps: (task) => task.repeat },
      ...projects
        .filter(({ id }) => used.has(id))
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(({ id, name }) => ({ id, label: name, keeps: (task: Task) => task.projectId === id })),
    ];
    return candidates.filter(({ keeps }) => tasks.some(keeps) && !tasks.every(keeps));
  }, [projects, t, tasks]);

  const chosen = filters.find(({ id }) => id === chosenId);
  const shown = useMemo(() => (chosen ? tasks.filter(chosen.keeps) : tasks), [chosen, tasks]);
  return { filters, chosen, choose, shown };
}
