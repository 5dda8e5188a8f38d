import Bell from '@lucide/icons/icons/bell';
import BellOff from '@lucide/icons/icons/bell-off';
import { openSettings } from 'expo-linking';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { Push } from '../../services/push/contract';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { SwitchRow } from '../common/SwitchRow';
import { LockScreenTitlesRow } from '../widgets/LockScreenTitlesRow';
import { HourRow } from './HourRow';
import { useNotifyPermission } from './useNotifyPermission';

function ReminderCard({ push }: { push: Push }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dueReminders, reviewReminder } = useAppSelector((state) => state.preferences);
  const isWanted = dueReminders || reviewReminder;
  const { isBlocked, ask } = useNotifyPermission(push, isWanted);

  // The wish is kept after a refusal, so that reminders start as soon as they are allowed.
  const turn = (reminder: 'dueReminders' | 'reviewReminder') => async (isOn: boolean) => {
    if (isOn) await ask();
    dispatch(preferencesChanged({ [reminder]: isOn }));
  };

  return (
    <SettingsCard icon={Bell} color="warning" title={t('reminders.title')}>
      <SwitchRow
        title={t('reminders.due.label')}
        subtitle={t('reminders.due.hint')}
        isOn={dueReminders}
        onChange={turn('dueReminders')}
      />
      <SwitchRow
        title={t('reminders.review.label')}
        subtitle={t('reminders.review.hint')}
        isOn={reviewReminder}
        onChange={turn('reviewReminder')}
      />
      {isBlocked && (
        <ListRow
          icon={BellOff}
          color="warning"
          title={t('reminders.blocked')}
          onPress={() => void openSettings()}
        />
      )}
      {isWanted && <HourRow />}
      {dueReminders && <LockScreenTitlesRow />}
    </SettingsCard>
  );
}

export function ReminderSettings() {
  const { push } = useServices();
  return push && <ReminderCard push={push} />;
}
