import type { Scene } from './scene';

const path = '/settings/widgets';
const preferences = { dueReminders: true, reviewReminder: true };

const showing =
  (key: string): Scene['reach'] =>
  ({ page, t }) =>
    page
      .getByRole('group', { name: t(key), exact: true })
      .evaluate((group) => group.scrollIntoView({ block: 'center' }));

export default [
  { name: 'widgets-home', path, reach: showing('widgets.kinds.matrix.name') },
  { name: 'widgets-empty', path, sample: false, reach: showing('widgets.kinds.matrix.name') },
  { name: 'reminders-on', path: '/settings', preferences, reach: showing('reminders.title') },
  {
    name: 'reminders-hour',
    path: '/settings',
    preferences,
    reach: ({ page, t }) => page.getByRole('button', { name: `${t('reminders.hour')}, ` }).click(),
  },
] satisfies Scene[];
