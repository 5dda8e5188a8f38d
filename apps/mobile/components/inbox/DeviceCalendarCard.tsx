import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import type { CalendarAccess, DeviceCalendar } from '../../services/inbox/inbox';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Whether events may be read from the phone, and the way to allow it. */
export function DeviceCalendarCard({ calendar }: { calendar: DeviceCalendar }) {
  const { t } = useTranslation();
  const [access, setAccess] = useState<CalendarAccess>();

  useFocusEffect(
    useCallback(() => {
      const look = () => void calendar.access().then(setAccess);
      look();
      const subscription = AppState.addEventListener('change', look);
      return () => subscription.remove();
    }, [calendar]),
  );

  async function change() {
    if (access === 'askable') setAccess(await calendar.askAccess());
    else await Linking.openSettings();
  }

  if (!access) return null;
  return (
    <RowCard>
      <ListRow
        icon={CalendarDays}
        title={t('inbox.deviceCalendar.title')}
        subtitle={t(`inbox.deviceCalendar.${access}`)}
        onPress={change}
      />
    </RowCard>
  );
}
