import { radius, size, space, tint } from '@fourmost/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { useRepeatText } from './useRepeatText';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}) {
  const styles = useStyles();
  const { weekdayName } = useRepeatText();
  const toggle = (toggled: number) =>
    onChange(WEEK.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggled)));

  return (
    <View style={styles.week}>
      {WEEK.map((weekday) => {
        const isChosen = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChosen}
            label={weekdayName(weekday)}
            onPress={() => toggle(weekday)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'primary' : 'muted'}>
              {weekdayName(weekday)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginHorizontal: -space.sm },
  day: {
    flex: 1,
    minWidth: 36,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
}));
