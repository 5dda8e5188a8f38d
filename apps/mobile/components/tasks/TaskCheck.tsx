import type { Task } from '@fourmost/core';
import { size } from '@fourmost/theme';
import Archive from '@lucide/icons/icons/archive';
import Check from '@lucide/icons/icons/check';
import { StyleSheet } from 'react-native';
import { useTaskActions } from '../../hooks/useTaskActions';
import { Touchable } from '../common/Touchable';
import { Ring } from './Ring';

/** The ring that completes an open task in one tap, and reopens a finished one. */
export function TaskCheck({ task, verb }: { task: Task; verb: string }) {
  const { complete, reopen } = useTaskActions();
  const isOpen = task.status === 'OPEN';

  return (
    <Touchable
      label={`${verb}, ${task.title}`}
      onPress={() => void (isOpen ? complete(task) : reopen(task))}
      style={styles.target}
    >
      <Ring
        color={task.status === 'ARCHIVED' ? 'muted' : task.quadrant}
        mark={!isOpen && (task.status === 'DONE' ? Check : Archive)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
