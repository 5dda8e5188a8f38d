import { quadrantOf, type Contact, type Intent, type Task } from '@fourmost/core';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useDates } from '../../hooks/useDates';
import { Avatar } from '../common/Avatar';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QUADRANT_ICONS } from '../common/quadrantIcons';

const SHOWN = 3;

function TaskSample({ task }: { task: Task }) {
  const dates = useDates();
  const quadrant = quadrantOf(task);
  return (
    <ListRow
      leading={
        task.status === 'OPEN' ? (
          <Icon icon={QUADRANT_ICONS[quadrant]} color={quadrant} />
        ) : (
          <Icon icon={CircleCheck} />
        )
      }
      title={task.title}
      subtitle={task.dueDate && dates.long(task.dueDate)}
    />
  );
}

function ContactSample({ contact: { name, company, email, phone } }: { contact: Contact }) {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[company, email, phone].filter(Boolean).join(' · ')}
    />
  );
}

/** The first tasks or contacts as they will be, so that a wrong column shows at a glance. */
export function FirstRows({ intents }: { intents: readonly Intent[] }) {
  const shown = intents.some(({ entity, op }) => entity === 'task' && op === 'create')
    ? 'task'
    : 'contact';
  const first = intents
    .filter(({ entity, op }) => entity === shown && op === 'create')
    .slice(0, SHOWN);
  if (first.length === 0) return null;
  return (
    <RowCard>
      {first.map(({ id, fields }: { id: string; fields: unknown }) =>
        shown === 'task' ? (
          <TaskSample key={id} task={fields as Task} />
        ) : (
          <ContactSample key={id} contact={fields as Contact} />
        ),
      )}
    </RowCard>
  );
}
