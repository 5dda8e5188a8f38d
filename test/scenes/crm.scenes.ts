import { seedId } from '../../dev/seed/seed';
import type { Scene } from './scene';

const contact = `/contacts/${seedId('contact', 'Lena Berg')}`;

export default [
  { name: 'crm-list', path: '/contacts' },
  { name: 'crm-empty', path: '/contacts', sample: false },
  { name: 'crm-contact', path: contact },
  { name: 'crm-edit', path: `${contact}/edit` },
  {
    name: 'crm-log',
    path: `${contact}/log`,
    reach: ({ page, t }) => page.getByRole('switch', { name: t('crm.followUp.add') }).click(),
  },
  { name: 'crm-activity', path: `/activities/${seedId('activity', 'Wants two payment options')}` },
] satisfies Scene[];
