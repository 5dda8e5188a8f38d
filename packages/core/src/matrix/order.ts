import type { Task } from '../schemas/entities';

/** By code unit, not by language, so that every device agrees. Days and instants sort this way. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const AFTER_EVERY_DAY = '~';

/** Waiting tasks first, then soonest due with undated last, then newest. No two tasks tie. */
export const compareOpenTasks = (a: Task, b: Task) =>
  Number(b.waitingFor !== null) - Number(a.waitingFor !== null) ||
  compareText(a.dueDate ?? AFTER_EVERY_DAY, b.dueDate ?? AFTER_EVERY_DAY) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id);

/** Most recently finished first. No two tasks tie. */
export const compareFinishedTasks = (a: Task, b: Task) =>
  compareText(b.completedAt ?? '', a.completedAt ?? '') || compareText(a.id, b.id);
