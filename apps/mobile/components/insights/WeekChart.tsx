import { totalOf, type finishedByWeek } from '@fourmost/core/insights';
import { space } from '@fourmost/theme';
import { useDates } from '../../hooks/useDates';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { TallyBar } from './TallyBar';
import { tallyText } from './TallyLegend';

const TALLEST = 132;

export function WeekChart({ weeks }: { weeks: ReturnType<typeof finishedByWeek> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const most = Math.max(...weeks.map(({ tally }) => totalOf(tally)));

  return (
    <View>
      <View style={styles.columns}>
        {weeks.map(({ monday, tally }) => (
          <View
            key={monday}
            accessible
            role="img"
            aria-label={`${t('insights.weeks.of', { day: dates.date(monday) })}: ${tallyText(t, tally)}`}
            style={styles.column}
          >
            <Text variant="label" centered numberOfLines={1}>
              {totalOf(tally)}
            </Text>
            <TallyBar
              tally={tally}
              style={[styles.bar, { height: (TALLEST * totalOf(tally)) / most }]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="micro" color="muted">
          {weeks[0] && dates.date(weeks[0].monday)}
        </Text>
        <Text variant="micro" color="muted">
          {t('insights.weeks.current')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: { flex: 1, gap: 2 },
  bar: { width: '70%', alignSelf: 'center', flexDirection: 'column-reverse' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.xs },
}));
