import { creating } from '@fourmost/core';
import { daysAgo, seedId, type Seed } from './seed';

const PROJECTS = [
  { name: 'Webshop', age: 75, status: 'ACTIVE' },
  { name: 'Spring launch', age: 72, status: 'ACTIVE' },
  { name: 'Running the studio', age: 90, status: 'ACTIVE' },
  { name: 'Office move', age: 88, status: 'CLOSED' },
] as const;

export type ProjectName = (typeof PROJECTS)[number]['name'];

export const projectSeed: Seed = () =>
  PROJECTS.map(({ age, ...fields }) =>
    creating('project', seedId('project', fields.name), { ...fields, createdAt: daysAgo(age) }),
  );
