import { limitOf, perQuadrant, QUADRANTS, type Quadrant } from '../matrix/quadrants';
import type { Task } from '../schemas/entities';
import type { User } from '../schemas/user';
import type { Day } from '../time/days';
import type { WidgetNotice, WidgetQuadrant, WidgetSnapshot } from './snapshot';

const TITLES_PER_QUADRANT = 3;
const NOTICE_PATHS = { signedOut: '', notPro: 'settings/widgets', empty: 'tasks/new' };

type NoticeKind = keyof typeof NOTICE_PATHS;

export interface WidgetTexts {
  quadrant(quadrant: Quadrant): string;
  day(day: Day): string;
  moment(instant: string): string;
  saved(moment: string): string;
  more(count: number): string;
  notice(kind: NoticeKind): { title: string; message: string };
  noTasks: string;
  addTask: string;
  nextQuadrant: string;
}

export interface WidgetAccount {
  user: Pick<User, 'isPro' | 'doNowLimit'>;
  /** Each quadrant's open tasks, in its order. Only the first few are read. */
  open: Record<Quadrant, readonly Task[]>;
  lockScreenTitles: boolean;
}

const linkTo = (path: string) => `fourmost://${path}`;

function summaryOf(id: Quadrant, { user, open }: WidgetAccount, texts: WidgetTexts) {
  const count = open[id].length;
  const limit = id === 'LATER' ? null : limitOf(id, user.doNowLimit);
  const unlisted = count - TITLES_PER_QUADRANT;
  return {
    id,
    name: texts.quadrant(id),
    count,
    limit,
    counter: limit === null ? `${count}` : `${count}/${limit}`,
    link: linkTo(`quadrants/${id}`),
    tasks: open[id].slice(0, TITLES_PER_QUADRANT).map((task) => ({
      id: task.id,
      title: task.title,
      due: task.dueDate && texts.day(task.dueDate),
      link: linkTo(`tasks/${task.id}`),
    })),
    footnote: count === 0 ? texts.noTasks : unlisted > 0 ? texts.more(unlisted) : null,
  };
}

function lockScreenOf(
  { DO_NOW, PLAN, DELEGATE }: Record<Quadrant, WidgetQuadrant>,
  showsTitle: boolean,
): WidgetNotice {
  const counted = ({ name, counter }: WidgetQuadrant) => `${name} ${counter}`;
  const topTask = showsTitle ? DO_NOW.tasks[0] : undefined;
  return {
    title: counted(DO_NOW),
    message: topTask?.title ?? `${counted(PLAN)} · ${counted(DELEGATE)}`,
    link: (topTask ?? DO_NOW).link,
  };
}

function contentOf(account: WidgetAccount | null, texts: WidgetTexts) {
  const only = (kind: NoticeKind) => {
    const notice = { ...texts.notice(kind), link: linkTo(NOTICE_PATHS[kind]) };
    return { notice, quadrants: [], lockScreen: notice };
  };
  if (!account) return only('signedOut');
  if (!account.user.isPro) return only('notPro');
  if (QUADRANTS.every((id) => account.open[id].length === 0)) return only('empty');

  const summaries = perQuadrant((id) => summaryOf(id, account, texts));
  return {
    notice: null,
    quadrants: QUADRANTS.map((id) => summaries[id]),
    lockScreen: lockScreenOf(summaries, account.lockScreenTitles),
  };
}

/** `account` is null when nobody is signed in. */
export function snapshotOf(
  account: WidgetAccount | null,
  savedAt: string,
  texts: WidgetTexts,
): WidgetSnapshot {
  const savedShort = texts.moment(savedAt);
  return {
    savedAt,
    savedLabel: texts.saved(savedShort),
    savedShort,
    ...contentOf(account, texts),
    addTask: { label: texts.addTask, link: linkTo('tasks/new') },
    nextQuadrantLabel: texts.nextQuadrant,
  };
}
