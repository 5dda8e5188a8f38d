import { planReminders, type ReminderTexts } from '@fourmost/core/reminders';
import type { TFunction } from 'i18next';
import type { Refresh } from './middleware/follow';

const reminderTexts = (t: TFunction): ReminderTexts => ({
  quadrant: (quadrant) => t(`common.quadrants.${quadrant}`),
  dueCount: (count) => t('reminders.message.dueCount', { count }),
  dueIn: (quadrant) => t('reminders.message.dueIn', { quadrant }),
  more: (count) => t('matrix.more', { count }),
  review: { title: t('reminders.message.reviewTitle'), body: t('reminders.message.reviewBody') },
});

export const refreshReminders: Refresh =
  (t) =>
  async (_dispatch, getState, { services: { push } }) => {
    if (!push) return;
    if (getState().session.phase === 'signedOut') return push.clear();
    const isAllowed = await push.isAllowed();
    const { records, preferences } = getState();
    await push.schedule(
      isAllowed ? planReminders(records.open, preferences, Date.now(), reminderTexts(t)) : [],
    );
  };
