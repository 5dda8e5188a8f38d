import { button } from '../browser/matrix';
import { pickFile } from '../browser/transfer';
import type { Scene } from './scene';

const TASKS = `Task,Due date,Priority,Status,List,Estimate
Send the spring catalogue,2020-03-02,High,,Marketing,2 h
Chase the printer,2020-03-03,High,,Marketing,
Renew the domain,2020-03-04,High,,Office,
Book the trade fair stand,soon,High,,Marketing,1 h
Tidy the shared drive,,Low,,Office,
Order envelopes,,Low,Done,Office,
,,Low,,Office,`;

const CONTACTS = `Name,Company,Email,Mobile,Birthday
Päivi Hämäläinen,Kuusi Oy,paivi@example.com,+358 40 123 4567,17 May
José Núñez,Faro SL,jose@example.es,,`;

const picking = (name: string, content: string, then: Scene['reach']): Scene => ({
  name: `transfer-${name}`,
  path: '/import',
  async reach(stage) {
    await pickFile(stage.page, stage.t('transfer.import.choose'), 'Spring list.csv', content);
    await then?.(stage);
  },
});

const previewed = ({ page, t }) => button(page, t('transfer.preview.changeFile')).waitFor();

export default [
  { name: 'transfer-import', path: '/import' },
  picking('preview', TASKS, previewed),
  picking('skipped', TASKS, ({ page, t }) =>
    page.getByText(t('transfer.skipped.reasons.noTitle')).click(),
  ),
  picking('column', TASKS, ({ page }) => page.getByRole('button', { name: /^Estimate/ }).click()),
  picking('dates', 'Task,Due\nRenew the domain,3/4/2030', previewed),
  picking('contacts', CONTACTS, previewed),
  picking('refused', 'Part,Price\nBolt,2', ({ page }) => page.getByRole('alert').waitFor()),
  picking('done', TASKS, async ({ page, t }) => {
    await button(page, t('transfer.preview.confirm')).click();
    await page.getByText(t('transfer.delivery.sent')).waitFor();
  }),
  { name: 'transfer-export', path: '/export' },
] satisfies Scene[];
