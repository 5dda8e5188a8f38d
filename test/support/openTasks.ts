import { perQuadrant, type Quadrant, type Task } from '@fourmost/core';

/** Open tasks by quadrant, as the store lists them. By default a task is titled like "PLAN-1". */
export const openTasks = (given: Partial<Record<Quadrant, Partial<Task>[]>>) =>
  perQuadrant((quadrant) =>
    (given[quadrant] ?? []).map((fields, index) => {
      const id = `${quadrant}-${index + 1}`;
      return { id, title: id, quadrant, dueDate: null, lastReviewedAt: null, ...fields } as Task;
    }),
  );
