import { updating, type Intent } from '../../edits/intents';
import type { AccountData } from '../../export/backup';
import { compareText } from '../../matrix/order';
import {
  LIMITED_QUADRANTS,
  limitOf,
  perQuadrant,
  quadrantOf,
  waitingInLater,
  type Quadrant,
} from '../../matrix/quadrants';
import { ITEM_ENTITIES, type ItemEntity, type Task } from '../../schemas/entities';
import { DO_NOW_LIMIT } from '../../schemas/user';
import type { Reading, Skip } from '../reading';
import { missingFrom } from './missing';

/** What importing a file does to one account. */
export interface ImportPlan {
  /** Parents come before their children, so the edits can be saved in slices of any size. */
  intents: Intent[];
  skipped: Skip[];
  added: Record<ItemEntity, number>;
  /** The open tasks among those added. */
  open: Record<Quadrant, number>;
  /** How many of those go to Later only because their quadrant is full. */
  waiting: number;
  doNowLimit: number;
}

const taskOf = (intent: Intent) => intent.fields as unknown as Task;

const openIn = (intents: readonly Intent[], quadrant: Quadrant) =>
  intents.filter(
    (intent) =>
      intent.entity === 'task' &&
      taskOf(intent).status === 'OPEN' &&
      quadrantOf(taskOf(intent)) === quadrant,
  );

const soonestDueFirst = (a: Intent, b: Intent) =>
  Number(!taskOf(a).dueDate) - Number(!taskOf(b).dueDate) ||
  compareText(taskOf(a).dueDate ?? '', taskOf(b).dueDate ?? '');

/** Each task that finds its quadrant full, and the same task waiting in Later. */
function overflowOf(intents: readonly Intent[], account: AccountData, doNowLimit: number) {
  const overflow = new Map<Intent, Intent>();
  for (const quadrant of LIMITED_QUADRANTS) {
    const taken = account.task.filter(
      (task) => task.status === 'OPEN' && task.quadrant === quadrant,
    );
    const room = Math.max(0, limitOf(quadrant, doNowLimit) - taken.length);
    for (const intent of openIn(intents, quadrant).sort(soonestDueFirst).slice(room)) {
      overflow.set(intent, {
        ...intent,
        fields: { ...intent.fields, ...waitingInLater(quadrant) },
      });
    }
  }
  return overflow;
}

export function planImport(reading: Reading, account: AccountData): ImportPlan {
  const { user } = account;
  const missing = missingFrom(account, reading.entries);
  // An account that is in use keeps its own settings.
  const settings =
    account.task.length === 0 && missing.intents.length > 0 ? reading.settings : undefined;
  const { doNowLimit } = settings ?? user;
  // Do Now may have been backed up at 7/5. Its limit is then raised for as long as the restore takes.
  const limitMeanwhile = settings
    ? Math.min(DO_NOW_LIMIT.max, Math.max(doNowLimit, openIn(missing.intents, 'DO_NOW').length))
    : doNowLimit;

  const overflow = overflowOf(missing.intents, account, limitMeanwhile);
  const intents = missing.intents.map((intent) => overflow.get(intent) ?? intent);
  if (settings)
    intents.unshift(updating('user', user.id, { ...settings, doNowLimit: limitMeanwhile }));
  if (limitMeanwhile > doNowLimit) intents.push(updating('user', user.id, { doNowLimit }));

  const countOf = (entity: ItemEntity) =>
    intents.filter((intent) => intent.entity === entity && intent.op === 'create').length;
  return {
    intents,
    skipped: [...missing.skipped, ...reading.skipped],
    added: Object.fromEntries(
      ITEM_ENTITIES.map((entity) => [entity, countOf(entity)]),
    ) as ImportPlan['added'],
    open: perQuadrant((quadrant) => openIn(intents, quadrant).length),
    waiting: overflow.size,
    doNowLimit,
  };
}
