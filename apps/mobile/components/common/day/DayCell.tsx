import { dateOf, type Day } from '@fourmost/core';
import { radius, size } from '@fourmost/theme';
import { format } from 'date-fns/format';
import { useToday } from '../../../hooks/useDates';
import { themedStyles } from '../../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DayCellProps {
  day: Day;
  isChosen: boolean;
  isInMonth: boolean;
  isTabStop: boolean;
  onPress(): void;
}

export function DayCell({ day, isChosen, isInMonth, isTabStop, onPress }: DayCellProps) {
  const styles = useStyles();
  const isToday = day === useToday();
  const date = dateOf(day);
  const ink = isInMonth ? 'text' : 'muted';
  return (
    <Touchable
      label={format(date, 'PPPP')}
      aria-pressed={isChosen}
      aria-current={isToday && 'date'}
      tabIndex={isTabStop ? 0 : -1}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text variant={isInMonth ? 'bodyMedium' : 'caption'} color={isChosen ? 'onPrimary' : ink}>
        {date.getDate()}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    marginHorizontal: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  today: { borderColor: colors.primary },
  chosen: { backgroundColor: colors.primary },
}));
