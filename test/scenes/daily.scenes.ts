import { seedId } from '../../dev/seed/seed';
import { button, field, quadrant, taskRow } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  {
    name: 'daily-capture',
    path: '/tasks/new?quadrant=PLAN',
    reach: ({ page, t }) =>
      field(page, t('tasks.fields.title')).fill('Call supplier tomorrow #Webshop'),
  },
  {
    name: 'daily-repeat',
    path: '/tasks/new',
    async reach({ page, t }) {
      await page.getByRole('button', { name: t('tasks.fields.repeat') }).click();
      await page.getByRole('radio', { name: t('daily.repeat.workdays') }).click();
    },
  },
  { name: 'daily-steps', path: `/tasks/${seedId('task', 'Fix checkout error')}` },
  { name: 'daily-waiting', path: `/tasks/${seedId('task', 'Update portfolio')}` },
  {
    name: 'daily-drag',
    holdsPointer: true,
    async reach({ page, t }) {
      await taskRow(page, 'Send the revised offer').hover();
      await page.mouse.down();
      const { x, y } = (await quadrant(page, t('common.quadrants.PLAN')).boundingBox())!;
      await page.mouse.move(x + 40, y + 150, { steps: 5 });
    },
  },
  {
    name: 'daily-select',
    path: '/quadrants/LATER',
    async reach({ page, t }) {
      await button(page, t('daily.selection.start')).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'daily-due', path: '/due' },
  { name: 'daily-insights', path: '/insights' },
  { name: 'daily-insights-empty', path: '/insights', sample: false },
] satisfies Scene[];
