import { button, field, tasksIn } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  { name: 'matrix' },
  { name: 'matrix-empty', sample: false },
  {
    name: 'matrix-full',
    sample: false,
    intents: tasksIn('PLAN', 10),
    path: '/quadrants/PLAN',
    async reach({ page, t }) {
      await page.getByRole('link', { name: 'PLAN 2' }).waitFor();
      await button(page, t('tasks.add')).click();
      await field(page, t('tasks.fields.title')).fill('Book dentist');
      await button(page, t('common.save')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'matrix-list', path: '/quadrants/LATER' },
  { name: 'matrix-logbook', path: '/logbook' },
] satisfies Scene[];
