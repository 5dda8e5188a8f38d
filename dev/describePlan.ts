import {
  DO_NOW_LIMIT,
  ENTITIES,
  quadrantOf,
  type ItemEntity,
  type Records,
  type User,
} from '@fourmost/core';
import type { AccountData } from '@fourmost/core/export';
import type { ImportPlan } from '@fourmost/core/import';

export const NEW_ACCOUNT: AccountData = {
  user: { isPro: true, doNowLimit: DO_NOW_LIMIT.initial } as User,
  project: [],
  contact: [],
  task: [],
  step: [],
  note: [],
  activity: [],
  suggestion: [],
};

/** A plan without ids, timestamps or row numbers, so that two spellings of a file compare equal. */
export function describePlan({ intents, skipped }: ImportPlan) {
  const added = <E extends ItemEntity>(entity: E) =>
    intents
      .filter((intent) => intent.entity === entity)
      .map(({ id, fields }) => ({ ...ENTITIES[entity].defaults, ...fields, id }) as Records[E]);
  const projectNames = new Map(added('project').map(({ id, name }) => [id, name]));
  const steps = new Map<string, object[]>(added('task').map(({ id }) => [id, []]));
  for (const { taskId, title, done } of added('step').sort((a, b) => a.position - b.position)) {
    steps.get(taskId)?.push({ title, done });
  }

  return {
    tasks: added('task').map((task) => ({
      title: task.title,
      notes: task.notes,
      important: task.important,
      urgent: task.urgent,
      quadrant: quadrantOf(task),
      status: task.status,
      dueDate: task.dueDate,
      delegateTo: task.delegateTo,
      project: task.projectId && projectNames.get(task.projectId),
      waitingFor: task.waitingFor,
      repeat: task.repeat,
      steps: steps.get(task.id),
    })),
    contacts: added('contact').map(({ name, company, email, phone }) => ({
      name,
      company,
      email,
      phone,
    })),
    skipped: skipped.map(({ reason, text }) => ({ reason, text })),
  };
}
