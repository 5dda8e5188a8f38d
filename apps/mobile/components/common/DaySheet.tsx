import { addDays, mondayOf, type Day } from '@fourmost/core';
import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Sun from '@lucide/icons/icons/sun';
import Sunrise from '@lucide/icons/icons/sunrise';
import { useDates } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from './Card';
import { OtherDay } from './day/OtherDay';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface DaySheetProps {
  title: string;
  value: Day | null;
  /** Called after `onClose`. Null takes the date away. */
  onPick(day: Day | null): void;
  onClose(): void;
}

/** Quick choices, and the date picker for any other day. */
export function DaySheet({ title, value, onPick, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const { today, full } = useDates();
  function pick(day: Day | null) {
    onClose();
    onPick(day);
  }
  const choices = [
    { name: 'today', icon: Sun, day: today },
    { name: 'tomorrow', icon: Sunrise, day: addDays(today, 1) },
    { name: 'nextWeek', icon: CalendarArrowUp, day: addDays(mondayOf(today), 7) },
  ] as const;

  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {choices.map(({ name, icon, day }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`common.dates.${name}`)}
            value={full(day)}
            trailing={null}
            onPress={() => pick(day)}
          />
        ))}
        {value && (
          <ListRow
            icon={CalendarOff}
            title={t('common.dates.none')}
            trailing={null}
            onPress={() => pick(null)}
          />
        )}
      </RowCard>
      <OtherDay value={value} onPick={pick} />
    </Sheet>
  );
}
