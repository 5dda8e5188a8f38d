import { totalOf, type openByAge } from '@fourmost/core/insights';
import { space } from '@fourmost/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { TallyBar } from './TallyBar';
import { tallyText } from './TallyLegend';

export function AgeChart({ ages }: { ages: ReturnType<typeof openByAge> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const most = Math.max(...ages.map(({ tally }) => totalOf(tally)));

  return ages.map(({ age, tally }) => (
    <View
      key={age}
      accessible
      role="img"
      aria-label={`${t(`insights.ages.${age}`)}: ${tallyText(t, tally)}`}
      style={styles.group}
    >
      <View style={styles.labels}>
        <Text variant="caption" color="muted" fills>
          {t(`insights.ages.${age}`)}
        </Text>
        <Text variant="label">{totalOf(tally)}</Text>
      </View>
      <View style={styles.track}>
        <TallyBar
          tally={tally}
          style={[styles.bar, { width: `${(100 * totalOf(tally)) / most}%` }]}
        />
      </View>
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.xs },
  labels: { flexDirection: 'row' },
  track: { borderRadius: 3, backgroundColor: colors.fill },
  bar: { height: 12, flexDirection: 'row' },
}));
