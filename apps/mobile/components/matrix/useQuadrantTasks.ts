import type { Quadrant } from '@fourmost/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useStore';

/** A quadrant's open tasks in order: the account's, or one project's. */
export function useQuadrantTasks(quadrant: Quadrant, projectId?: string) {
  const tasks = useAppSelector((state) => state.records.open[quadrant]);
  return useMemo(
    () => (projectId ? tasks.filter((task) => task.projectId === projectId) : tasks),
    [tasks, projectId],
  );
}
