import { space } from '@fourmost/theme';
import CheckCheck from '@lucide/icons/icons/check-check';
import ListChecks from '@lucide/icons/icons/list-checks';
import Plus from '@lucide/icons/icons/plus';
import X from '@lucide/icons/icons/x';
import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LongList } from '../../components/common/LongList';
import { QUADRANT_ICONS } from '../../components/common/quadrantIcons';
import { Screen } from '../../components/common/Screen';
import { View } from '../../components/common/View';
import { SelectionBar } from '../../components/matrix/SelectionBar';
import { useQuadrantTasks } from '../../components/matrix/useQuadrantTasks';
import { useSelection } from '../../components/matrix/useSelection';
import { useTaskFilters } from '../../components/matrix/useTaskFilters';
import { QuadrantGauge } from '../../components/tasks/QuadrantGauge';
import { SelectableTaskRow, TaskRow } from '../../components/tasks/TaskRow';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

/** The others, one for each project, are drawn after the first frame. */
const FILTERS_IN_SIGHT = 4;

export default function QuadrantScreen({ route, navigation }: ScreenProps<'Quadrant'>) {
  const { t } = useTranslation();
  const { quadrant, projectId } = route.params;
  const { isCramped } = useLayout();
  const tasks = useQuadrantTasks(quadrant, projectId);
  const { filters, chosen, choose, shown } = useTaskFilters(tasks);
  const mostFilters = useDeferredValue(Infinity, FILTERS_IN_SIGHT);
  const { selectedIds, selected, select, toggle } = useSelection(shown);
  useAndroidBack(() => select(null), selected !== null);

  const actions = selected ? (
    <>
      <IconButton
        icon={CheckCheck}
        label={t('daily.selection.all')}
        onPress={() => select(new Set(shown.map(({ id }) => id)))}
      />
      <IconButton icon={X} label={t('daily.selection.stop')} onPress={() => select(null)} />
    </>
  ) : (
    tasks.length > 0 && (
      <IconButton
        icon={ListChecks}
        label={t('daily.selection.start')}
        onPress={() => select(new Set())}
      />
    )
  );
  const footer = selected ? (
    <SelectionBar quadrant={quadrant} tasks={selected} onDone={() => select(null)} />
  ) : (
    <Button
      icon={Plus}
      label={t('tasks.add')}
      onPress={() => navigation.navigate('NewTask', route.params)}
    />
  );
  const head = (
    <View style={[styles.head, isCramped && styles.inList]}>
      <QuadrantGauge
        quadrant={quadrant}
        title={t(`common.quadrantMeanings.${quadrant}`)}
        caption={projectId && t('matrix.inProject', { count: tasks.length })}
      />
      {filters.length > 0 && (
        <ScrollView horizontal style={styles.filters} contentContainerStyle={styles.chips}>
          <Chip label={t('common.all')} selected={!chosen} onPress={() => choose(null)} />
          {filters.slice(0, mostFilters).map(({ id, label }) => (
            <Chip key={id} label={label} selected={id === chosen?.id} onPress={() => choose(id)} />
          ))}
        </ScrollView>
      )}
    </View>
  );

  return (
    <Screen
      title={
        selected
          ? t('daily.selection.count', { count: selected.length })
          : t(`common.quadrants.${quadrant}`)
      }
      scrolls={false}
      actions={actions}
      footer={footer}
    >
      {!isCramped && <View style={styles.pinned}>{head}</View>}
      {tasks.length > 0 ? (
        <LongList
          items={shown}
          query={chosen?.id}
          // With large text a pinned head would leave the rows no room.
          header={isCramped ? head : null}
          renderRow={(task) =>
            selectedIds ? (
              <SelectableTaskRow
                task={task}
                isSelected={selectedIds.has(task.id)}
                onToggle={toggle}
              />
            ) : (
              <TaskRow task={task} />
            )
          }
        />
      ) : (
        <EmptyState
          icon={QUADRANT_ICONS[quadrant]}
          color={quadrant}
          title={t('matrix.emptyQuadrant.title')}
          message={t(`matrix.emptyQuadrant.${quadrant}`)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm },
  pinned: { padding: space.lg, paddingBottom: 0 },
  inList: { paddingBottom: space.sm },
  filters: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
