import { creating, flagsOf, type FieldsOf, type Quadrant } from '@fourmost/core';
import type { ContactName } from './contacts';
import type { ProjectName } from './projects';
import { daysAgo, seedId } from './seed';

export interface SampleTask extends Partial<FieldsOf<'task'>> {
  title: string;
  /** Tells apart tasks that share a title. */
  key?: string;
  /** In days. */
  age: number;
  project?: ProjectName;
  contact?: ContactName;
  /** Each step's title, and whether it is done. */
  steps?: Record<string, boolean>;
}

export function sampleTask(login: 'pro' | 'free', quadrant: Quadrant, sample: SampleTask) {
  const { key = sample.title, age, project, contact, steps = {}, ...fields } = sample;
  const taskId = seedId('task', key);
  return [
    creating('task', taskId, {
      ...fields,
      ...flagsOf(quadrant),
      createdAt: daysAgo(age),
      projectId: project ? seedId('project', project) : null,
      contactId: contact && login === 'pro' ? seedId('contact', contact) : null,
    }),
    ...Object.entries(steps).map(([title, done], position) =>
      creating('step', seedId('step', title), { taskId, title, done, position }),
    ),
  ];
}
