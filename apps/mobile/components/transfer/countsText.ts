import type { ItemEntity } from '@fourmost/core';
import type { TFunction } from 'i18next';

/** In the order that people think of them. */
const COUNTED: readonly ItemEntity[] = [
  'task',
  'step',
  'project',
  'note',
  'contact',
  'activity',
  'suggestion',
];

/** "300 tasks, 4 projects, 80 contacts" */
export const countsText = (t: TFunction, countOf: (entity: ItemEntity) => number) =>
  COUNTED.filter(countOf)
    .map((entity) =>
      t(`transfer.counts.${entity}`, { count: countOf(entity) }).replace(' ', '\u00A0'),
    )
    .join(', ');
