import type { Task } from '@fourmost/core';
import { memo, use } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { TaskRow } from '../tasks/TaskRow';
import { DragContext } from './drag/dragBoard';

/** A task in the matrix: it can be dragged, and tells its height. */
export const QuadrantRow = memo(function QuadrantRow({
  task,
  onMeasured,
}: {
  task: Task;
  onMeasured(id: string, height: number): void;
}) {
  const board = use(DragContext);
  const { isWide } = useLayout();
  return (
    <View
      style={useStyles().row}
      onStartShouldSetResponderCapture={() => board?.press(task) ?? false}
      onLayout={({ nativeEvent }) => onMeasured(task.id, nativeEvent.layout.height)}
    >
      <TaskRow task={task} compact={!isWide} oneLine={isWide} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.divider },
}));
