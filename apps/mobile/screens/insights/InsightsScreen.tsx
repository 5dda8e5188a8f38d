import {
  finishedByWeek,
  importantShareOf,
  openByAge,
  sumOf,
  totalOf,
  WEEKS_SHOWN,
} from '@fourmost/core/insights';
import { space } from '@fourmost/theme';
import CircleCheck from '@lucide/icons/icons/circle-check';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AfterFirstFrame } from '../../components/common/AfterFirstFrame';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { View } from '../../components/common/View';
import { AgeChart } from '../../components/insights/AgeChart';
import { ShareChart } from '../../components/insights/ShareChart';
import { StatCard } from '../../components/insights/StatCard';
import { TallyLegend } from '../../components/insights/TallyLegend';
import { WeekChart } from '../../components/insights/WeekChart';
import { useToday } from '../../hooks/useDates';
import { useHistory } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectOpenTasks } from '../../store/selectors/records';

function ChartCard({
  name,
  isEmpty,
  children,
}: {
  name: 'weeks' | 'share' | 'ages';
  isEmpty: boolean;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text heading={2} variant="cardTitle">
        {t(`insights.${name}.title`)}
      </Text>
      {isEmpty ? (
        <Text color="muted">{t(`insights.${name}.empty`, { weeks: WEEKS_SHOWN })}</Text>
      ) : (
        children
      )}
    </Card>
  );
}

export default function InsightsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const hasHistory = useHistory();
  const finished = useAppSelector((state) => state.records.finished);
  const open = useAppSelector(selectOpenTasks);
  const weeks = useMemo(() => finishedByWeek(finished, today), [finished, today]);
  const ages = useMemo(() => openByAge(open, today), [open, today]);
  const share = importantShareOf(sumOf(weeks));

  if (!hasHistory)
    return (
      <Screen title={t('insights.title')}>
        <Skeleton />
      </Screen>
    );
  return (
    <Screen title={t('insights.title')} isOnlyRead>
      <View style={styles.stats}>
        <StatCard
          icon={CircleCheck}
          color="success"
          value={totalOf(sumOf(weeks.slice(-1)))}
          label={t('insights.thisWeek')}
        />
        <StatCard
          icon={LayoutGrid}
          color="primary"
          value={open.length}
          label={t('insights.open')}
        />
      </View>
      <ChartCard name="weeks" isEmpty={share === null}>
        <WeekChart weeks={weeks} />
        <TallyLegend tally={sumOf(weeks)} />
      </ChartCard>
      <ChartCard name="share" isEmpty={share === null}>
        <ShareChart share={share ?? 0} />
      </ChartCard>
      <AfterFirstFrame>
        <ChartCard name="ages" isEmpty={open.length === 0}>
          <AgeChart ages={ages} />
          <TallyLegend tally={sumOf(ages)} />
        </ChartCard>
      </AfterFirstFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
