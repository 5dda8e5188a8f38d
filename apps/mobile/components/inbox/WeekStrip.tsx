import type { Day } from '@fourmost/core';
import { eventsOn, weekOf, type EventItem } from '@fourmost/core/inbox';
import { radius, size, space } from '@fourmost/theme';
import { useDates } from '../../hooks/useDates';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';

interface WeekStripProps {
  chosen: Day;
  events: readonly EventItem[];
  onChoose(day: Day): void;
}

/** This week's days. A dot marks those with events. */
export function WeekStrip({ chosen, events, onChoose }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const dates = useDates();

  return (
    <View role="radiogroup" aria-label={t('inbox.week')} style={styles.strip}>
      {weekOf(dates.today).map((day) => {
        const { length: count } = eventsOn(events, day);
        const isChosen = day === chosen;
        const restingInk = day === dates.today ? 'primary' : 'muted';
        const ink = isChosen ? 'onPrimary' : restingInk;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isChosen}
            label={`${dates.full(day)}, ${t('inbox.eventCount', { count })}`}
            onPress={() => onChoose(day)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text variant="label" color={ink}>
              {dates.weekday(day)}
            </Text>
            <Text variant="cardTitle" color={ink}>
              {Number(day.slice(-2))}
            </Text>
            <View style={[styles.dot, count > 0 && { backgroundColor: colors[ink] }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // It reaches into the page's margins, so that seven thumbs fit across the narrowest phone.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -10,
  },
  day: {
    minWidth: size.touch,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.primary },
  dot: { width: 4, height: 4, borderRadius: radius.round },
}));
