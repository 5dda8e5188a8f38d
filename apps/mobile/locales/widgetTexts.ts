import { dayOf, type Day } from '@fourmost/core';
import type { WidgetTexts } from '@fourmost/core/widgets';
import type { TFunction } from 'i18next';
import { dateTexts } from './dateTexts';

export function widgetTexts(t: TFunction, today: Day): WidgetTexts {
  const { date, time } = dateTexts(t, today);
  return {
    quadrant: (quadrant) => t(`common.quadrants.${quadrant}`),
    day: date,
    moment: (instant) => `${date(dayOf(instant))} ${time(instant)}`,
    saved: (moment) => t('widgets.saved', { moment }),
    more: (count) => t('matrix.more', { count }),
    notice: (kind) => ({
      title: t(`widgets.notices.${kind}.title`),
      message: t(`widgets.notices.${kind}.message`),
    }),
    noTasks: t('widgets.noTasks'),
    addTask: t('tasks.add'),
    nextQuadrant: t('widgets.nextQuadrant'),
  };
}
