import type { Records, Task } from '../schemas/entities';
import { fitTitle } from '../schemas/fitTitle';
import { parseSource, sourceRefOf } from '../source';
import type { Day } from '../time/days';
import type { InboxItem } from './items';

interface Surroundings {
  /** What the list calls the item, which is never empty. */
  name: string;
  today: Day;
  contacts: readonly Pick<Records['contact'], 'id' | 'email'>[];
}

/** What "Make task" starts the form with. */
export function taskFrom(item: InboxItem, { name, today, contacts }: Surroundings) {
  const { title, overflow } = fitTitle(name);
  const task = { title, sourceRef: sourceRefOf(item), ...(overflow && { notes: overflow }) };
  if (item.kind === 'event') {
    const isUnderWay = item.firstDay < today && today <= item.lastDay;
    return { ...task, dueDate: isUnderWay ? today : item.firstDay };
  }
  const sender = contacts.find(({ email }) => email === item.senderAddress.toLowerCase());
  return { ...task, ...(sender && { contactId: sender.id }) };
}

/** Makes a look-up of the task that was made from an item. Of several, the earlier listed wins. */
export function taskFinder<T extends Pick<Task, 'sourceRef'>>(tasks: readonly T[]) {
  const bySource = new Map<string | null, T>();
  for (const task of [...tasks].reverse()) {
    const source = parseSource(task.sourceRef);
    if (source) bySource.set(source.id, task).set(source.url, task);
  }
  // An event that is moved or renamed gets a new id, but keeps its link.
  return (item: InboxItem) => bySource.get(item.id) ?? bySource.get(item.link);
}
