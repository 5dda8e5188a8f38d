import { seedId } from '../../dev/seed/seed';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

const detail = `/tasks/${seedId('task', 'Send the revised offer')}`;

export default [
  {
    name: 'task-due-date',
    path: '/tasks/new',
    reach: ({ page, t }) => page.getByRole('button', { name: t('tasks.fields.dueDate') }).click(),
  },
  { name: 'task-detail', path: detail },
  {
    name: 'task-move',
    path: detail,
    reach: ({ page, t }) => button(page, t('tasks.move')).click(),
  },
] satisfies Scene[];
