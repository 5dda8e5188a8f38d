import { randomUUID } from 'node:crypto';
import { creating } from '@fourmost/core';
import { putInStorage } from '../browser/device';
import { expect, setOffline } from '../browser/fixtures';
import { button, field, taskIn, taskRow, tasksIn } from '../browser/matrix';
import { breakStorage } from '../browser/sync';
import type { Scene } from './scene';

type Reach = NonNullable<Scene['reach']>;

const task = taskIn('PLAN', 'Agree the delivery dates', { notes: 'Week 6 suits the warehouse.' });
const version = creating('note', randomUUID(), {
  conflictOf: task.id,
  body: 'Lena prefers two smaller deliveries.\nAsk whether the price stays the same.',
});
const withVersion = { sample: false, intents: [task, version], path: `/tasks/${task.id}` };
const withOnePlaceLeft = { sample: false, intents: [task, ...tasksIn('PLAN', 8)] };

const addOffline: Reach = async ({ page, t }) => {
  await expect(taskRow(page, 'PLAN 1')).toBeAttached();
  await setOffline(page, true);
  await button(page, t('tasks.add')).click();
  await field(page, t('tasks.fields.title')).fill('Draft the spring price list');
  await field(page, t('tasks.fields.notes')).fill('Start from last year’s, and add shipping.');
  await page.getByRole('checkbox', { name: t('tasks.fields.important') }).click();
  await button(page, t('common.save')).click();
  await expect(page.getByRole('button', { name: t('sync.unsent', { count: 1 }) })).toBeVisible();
};

export default [
  { name: 'sync-up-to-date', path: '/sync' },
  { name: 'sync-offline', ...withOnePlaceLeft, reach: addOffline },
  {
    name: 'sync-failed',
    ...withOnePlaceLeft,
    async reach(stage) {
      const { page, server, account, t } = stage;
      await addOffline(stage);
      await server.apply(account, tasksIn('PLAN', 1));
      await setOffline(page, false);
      await button(page, t('common.cancel')).click();
      await button(page, t('sync.failed.count', { count: 1 })).click();
      await expect(page.getByRole('heading', { name: t('sync.failed.heading') })).toBeVisible();
    },
  },
  {
    name: 'sync-storage-full',
    async reach({ page, server, account, t }) {
      await page.evaluate(breakStorage, 'put' as const);
      await server.apply(account, tasksIn('LATER', 1));
      await expect(button(page, t('sync.storage.title'))).toBeVisible();
    },
  },
  {
    name: 'sync-unreadable',
    async reach({ page, account, t }) {
      const key = `user.${account.user.id}.sync.queue:0`;
      await putInStorage(page, { database: 'fourmost', key, value: '{"format":1,"da' });
      await page.reload();
      await button(page, t('sync.unreadable.title')).click();
      await expect(button(page, t('common.discard'))).toBeVisible();
    },
  },
  {
    name: 'sync-other-versions',
    ...withVersion,
    reach: ({ page, t }) => button(page, t('sync.versions.banner', { count: 1 })).click(),
  },
  {
    name: 'sync-other-tab',
    async reach({ page, t }) {
      const other = await page.context().newPage();
      await other.goto('/');
      await button(other, t('sync.obstacles.otherTab.use')).click();
      await expect(button(page, t('sync.obstacles.otherTab.use'))).toBeVisible();
      await page.bringToFront();
    },
  },
] satisfies Scene[];
