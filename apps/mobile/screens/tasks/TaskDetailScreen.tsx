import { SEEN_NOTHING, type Task } from '@fourmost/core';
import { editingTask } from '@fourmost/core/tasks';
import Archive from '@lucide/icons/icons/archive';
import Check from '@lucide/icons/icons/check';
import Move from '@lucide/icons/icons/move';
import Pencil from '@lucide/icons/icons/pencil';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card, RowCard } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { DeleteRow } from '../../components/common/DeleteRow';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { QuadrantChip } from '../../components/common/QuadrantChip';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { WithRecord } from '../../components/common/WithRecord';
import { ActivitySource } from '../../components/crm/ActivitySource';
import { InboxSource } from '../../components/inbox/InboxSource';
import { Markdown } from '../../components/markdown/Markdown';
import { OtherVersions } from '../../components/sync/OtherVersions';
import { MoveSheet } from '../../components/tasks/MoveSheet';
import { StepList } from '../../components/tasks/StepList';
import { TaskDetails } from '../../components/tasks/TaskDetails';
import { WaitingCard } from '../../components/tasks/WaitingCard';
import { useSave } from '../../hooks/useSave';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

function TaskDetail({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const actions = useTaskActions();
  const [isMoving, setMoving] = useState(false);
  const isOpen = task.status === 'OPEN';
  const finish = async (how: 'complete' | 'archive') =>
    (await actions[how](task)) && navigation.goBack();

  return (
    <Screen
      title={t('tasks.task')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('tasks.edit')}
          onPress={() => navigation.navigate('EditTask', { id: task.id })}
        />
      }
      footer={
        isOpen ? (
          <Button icon={Check} label={t('tasks.complete')} onPress={() => finish('complete')} />
        ) : (
          <Button icon={RotateCcw} label={t('tasks.reopen')} onPress={() => actions.reopen(task)} />
        )
      }
    >
      <Card>
        <Text heading={2} variant="dialogTitle" selectable>
          {task.title}
        </Text>
        <ChipRow>
          <QuadrantChip quadrant={task.quadrant} />
          {task.status !== 'OPEN' && (
            <Chip color="muted" label={t(`tasks.status.${task.status}`)} />
          )}
        </ChipRow>
        {!!task.notes && <Markdown>{task.notes}</Markdown>}
      </Card>
      <OtherVersions
        itemId={task.id}
        onUse={(notes) => save(editingTask(task, { notes }), { seen: SEEN_NOTHING })}
      />
      {isOpen && task.waitingFor && <WaitingCard task={task} wanted={task.waitingFor} />}
      <TaskDetails task={task} />
      <ActivitySource task={task} />
      <InboxSource task={task} />
      <StepList taskId={task.id} />
      <RowCard>
        {isOpen && <ListRow icon={Move} title={t('tasks.move')} onPress={() => setMoving(true)} />}
        {isOpen && (
          <ListRow
            icon={Archive}
            title={t('tasks.archive')}
            trailing={null}
            onPress={() => finish('archive')}
          />
        )}
        <DeleteRow title={t('common.delete')} onPress={() => actions.remove(task)} />
      </RowCard>
      {isMoving && (
        <MoveSheet
          current={task.quadrant}
          onPick={(to) => actions.move(task, to)}
          onClose={() => setMoving(false)}
        />
      )}
    </Screen>
  );
}

export default function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  return (
    <WithRecord entity="task" id={route.params.id}>
      {(task) => <TaskDetail task={task} />}
    </WithRecord>
  );
}
