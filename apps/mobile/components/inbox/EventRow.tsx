import type { Day } from '@fourmost/core';
import type { EventItem } from '@fourmost/core/inbox';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { ItemRow } from './ItemRow';
import { PROVIDER_NAMES } from './providers';

/** Leads with its time on the chosen `day`, and with its weekday if it comes after. */
export function EventRow({ event, day }: { event: EventItem; day: Day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { isCramped } = useLayout();
  const { isAllDay, firstDay, lastDay } = event;
  const isLater = day < firstDay;

  function start() {
    if (isAllDay) return t('inbox.allDay');
    return firstDay < day ? t('inbox.continues') : dates.time(event.start);
  }

  function length() {
    if (firstDay < lastDay) {
      const end = isAllDay ? dates.date(lastDay) : dates.moment(event.end);
      return t('inbox.ends', { end });
    }
    if (isAllDay) return '';
    const total = Math.round((Date.parse(event.end) - Date.parse(event.start)) / 60_000);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return [hours && t('inbox.hours', { hours }), minutes && t('inbox.minutes', { minutes })]
      .filter(Boolean)
      .join(' ');
  }

  const lead = isLater ? dates.weekday(firstDay) : start();
  const facts = [isLater ? start() : '', length(), isLater ? '' : PROVIDER_NAMES[event.provider]];
  return (
    <ItemRow
      item={event}
      facts={[isCramped ? lead : '', ...facts].filter(Boolean)}
      leadingLabel={isCramped ? undefined : lead}
      leading={
        !isCramped && (
          <Text variant="row" style={styles.lead}>
            {lead}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ lead: { minWidth: 36, maxWidth: '40%' } });
