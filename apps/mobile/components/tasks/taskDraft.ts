import { taskFields } from '@fourmost/core';
import type { z } from 'zod';

/** The fields that a task's form holds. */
export const taskDraft = taskFields.omit({
  status: true,
  completedAt: true,
  lastReviewedAt: true,
  waitingFor: true,
});
export type TaskDraft = z.output<typeof taskDraft>;
