import { addDays, dateOf, dayOf, mondayOf, type Day } from '@fourmost/core';
import { space } from '@fourmost/theme';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { addMonths } from 'date-fns/addMonths';
import { useLayoutEffect, useRef, type KeyboardEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { useTranslation } from '../../../hooks/useTranslation';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { View } from '../View';
import { DayCell } from './DayCell';

/** Always six, so that the arrows stay under the pointer from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

const weekFrom = (monday: Day) => Array.from({ length: 7 }, (_, days) => addDays(monday, days));
const monthsOn = (day: Day, months: number) => dayOf(addMonths(dateOf(day), months));

const MOVES: Record<string, (from: Day) => Day> = {
  ArrowLeft: (day) => addDays(day, -1),
  ArrowRight: (day) => addDays(day, 1),
  ArrowUp: (day) => addDays(day, -7),
  ArrowDown: (day) => addDays(day, 7),
  Home: mondayOf,
  End: (day) => addDays(mondayOf(day), 6),
  PageUp: (day) => monthsOn(day, -1),
  PageDown: (day) => monthsOn(day, 1),
};

interface MonthGridProps {
  chosen: Day | undefined;
  /** The day that the keyboard is on. Its month is the one shown. */
  cursor: Day;
  onMove(cursor: Day): void;
  onPick(day: Day): void;
}

/** A month's calendar for a browser. It is one stop for Tab, and the arrow keys move within it. */
export function MonthGrid({ chosen, cursor, onMove, onPick }: MonthGridProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { isCramped } = useLayout();
  const month = cursor.slice(0, 7);
  const firstMonday = mondayOf(`${month}-01`);

  const days = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (!days.current?.contains(document.activeElement)) return;
    days.current.querySelector<HTMLElement>('[tabindex="0"]')?.focus();
  }, [cursor]);

  function moveByKey(event: KeyboardEvent) {
    const move = MOVES[event.key];
    if (!move) return;
    event.preventDefault();
    onMove(move(cursor));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.dates.previousMonth')}
          onPress={() => onMove(monthsOn(cursor, -1))}
        />
        <Text variant={isCramped ? 'tab' : 'cardTitle'} centered fills aria-live="polite">
          {dates.month(cursor)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.dates.nextMonth')}
          onPress={() => onMove(monthsOn(cursor, 1))}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {weekFrom(firstMonday).map((day) => (
          <Text key={day} variant="label" color="muted" centered fills>
            {isCramped ? dates.weekday(day)[0] : dates.weekday(day)}
          </Text>
        ))}
      </View>
      <div ref={days} role="group" aria-label={dates.month(cursor)} onKeyDown={moveByKey}>
        {WEEKS.map((week) => (
          <View key={week} style={styles.line}>
            {weekFrom(addDays(firstMonday, week * 7)).map((day, column) => (
              <DayCell
                key={column}
                day={day}
                isChosen={day === chosen}
                isInMonth={day.startsWith(month)}
                isTabStop={day === cursor}
                onPress={() => onPick(day)}
              />
            ))}
          </View>
        ))}
      </div>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
});
