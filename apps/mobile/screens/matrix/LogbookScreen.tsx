import { dayOf } from '@fourmost/core';
import { space } from '@fourmost/theme';
import BookCheck from '@lucide/icons/icons/book-check';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { View } from '../../components/common/View';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useDates } from '../../hooks/useDates';
import { useHistory } from '../../hooks/useRecords';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';

const FILTERS = ['ALL', 'DONE', 'ARCHIVED'] as const;

export default function LogbookScreen() {
  const { t } = useTranslation();
  const dates = useDates();
  const hasHistory = useHistory();
  const finished = useAppSelector((state) => state.records.finished);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('ALL');
  const tasks = useMemo(
    () => (filter === 'ALL' ? finished : finished.filter(({ status }) => status === filter)),
    [filter, finished],
  );

  return (
    <Screen title={t('matrix.logbook.title')} scrolls={false}>
      <View style={styles.filters}>
        <ChipRow>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              label={t(name === 'ALL' ? 'common.all' : `tasks.status.${name}`)}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      </View>
      {!hasHistory && <Skeleton />}
      {hasHistory && tasks.length === 0 && (
        <EmptyState
          icon={BookCheck}
          color="success"
          title={t('matrix.logbook.emptyTitle')}
          message={t('matrix.logbook.emptyMessage')}
        />
      )}
      {hasHistory && tasks.length > 0 && (
        <LongList
          items={tasks}
          query={filter}
          headingOf={(task) => dates.long(dayOf(task.completedAt ?? task.updatedAt))}
          renderRow={(task) => <TaskRow task={task} showsQuadrant />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.md },
});
