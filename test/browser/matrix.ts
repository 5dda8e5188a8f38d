import { randomUUID } from 'node:crypto';
import { creating, flagsOf, type FieldsOf, type Quadrant } from '@fourmost/core';
import type { Locator, Page } from '@playwright/test';

type TaskFields = Partial<FieldsOf<'task'>> & { createdAt?: string };

export const taskIn = (quadrant: Quadrant, title: string, fields: TaskFields = {}) =>
  creating('task', randomUUID(), { title, ...flagsOf(quadrant), ...fields });

/** Titled "PLAN 1", "PLAN 2" and so on. */
export const tasksIn = (quadrant: Quadrant, count: number, fields?: TaskFields) =>
  Array.from({ length: count }, (_, index) => taskIn(quadrant, `${quadrant} ${index + 1}`, fields));

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

/** A quadrant's card, by the name that it shows. */
export const quadrant = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

export const taskRow = (within: Page | Locator, title: string) =>
  within.getByRole('link', { name: title });

/** Fills in a new task and taps Save. */
export async function addTask(page: Page, title: string, ...flags: ('Important' | 'Urgent')[]) {
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(title);
  for (const name of flags) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
}
