import { linksIn, linksTo, type Intent } from '@fourmost/core';
import type { View } from './View';

/** Whether an intent names a task that is not in sight, and so may be among the finished. */
export function namesUnseenTask(intents: readonly Intent[], view: View) {
  const created = new Set(intents.filter(({ op }) => op === 'create').map(({ id }) => id));
  return intents.some(({ entity, id, fields }) =>
    [{ to: [entity], targetId: id }, ...linksIn(entity, fields)].some(
      ({ to, targetId }) =>
        to.includes('task') &&
        !created.has(targetId) &&
        !to.some((target) => view.has(target, targetId)),
    ),
  );
}

export const cascadesToTasks = ({ op, entity }: Intent) =>
  op === 'delete' && linksTo(entity).some((link) => link.entity === 'task');
