import { dayOf, daysBetween } from '@fourmost/core';
import { useDates } from '../../hooks/useDates';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLastContacts } from '../../store/selectors/crm';

/** Past this many days, the date says more than the count. */
const COUNTED_DAYS = 60;

/** "Last contact 2 days ago", or null for someone who was never contacted. */
export function useLastContact(contactId: string) {
  const { t } = useTranslation();
  const dates = useDates();
  const instant = useAppSelector((state) => selectLastContacts(state).get(contactId));
  if (!instant) return null;

  const count = daysBetween(dayOf(instant), dates.today);
  if (count > COUNTED_DAYS) return t('crm.lastContact.on', { date: dates.date(dayOf(instant)) });
  if (count > 1) return t('crm.lastContact.daysAgo', { days: count });
  return t(count === 1 ? 'crm.lastContact.yesterday' : 'crm.lastContact.today');
}
