import { space } from '@fourmost/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LongList } from '../../components/common/LongList';
import { QUADRANT_ICONS } from '../../components/common/quadrantIcons';
import { Screen } from '../../components/common/Screen';
import { useQuadrantTasks } from '../../components/matrix/useQuadrantTasks';
import { QuadrantGauge } from '../../components/tasks/QuadrantGauge';
import { TaskRow } from '../../components/tasks/TaskRow';
import type { ScreenProps } from '../../navigation/params';

export default function QuadrantScreen({ route, navigation }: ScreenProps<'Quadrant'>) {
  const { t } = useTranslation();
  const { quadrant, projectId } = route.params;
  const tasks = useQuadrantTasks(quadrant, projectId);

  return (
    <Screen
      title={t(`common.quadrants.${quadrant}`)}
      scrolls={false}
      footer={
        <Button
          icon={Plus}
          label={t('tasks.add')}
          onPress={() => navigation.navigate('NewTask', { quadrant, projectId })}
        />
      }
    >
      <View style={styles.head}>
        <QuadrantGauge
          quadrant={quadrant}
          title={t(`common.quadrantMeanings.${quadrant}`)}
          caption={projectId && t('matrix.inProject', { count: tasks.length })}
        />
      </View>
      {tasks.length > 0 ? (
        <LongList items={tasks} renderRow={(task) => <TaskRow task={task} />} />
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

const styles = StyleSheet.create({ head: { padding: space.lg, paddingBottom: 0 } });
