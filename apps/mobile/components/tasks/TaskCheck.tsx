import type { Task } from '@fourmost/core';
import { radius, size } from '@fourmost/theme';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useColors } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The ring that completes an open task in one tap, and reopens a finished one. */
export function TaskCheck({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { complete, reopen } = useTaskActions();
  const color = useColors()[task.status === 'ARCHIVED' ? 'muted' : task.quadrant];
  const isOpen = task.status === 'OPEN';

  return (
    <Touchable
      label={`${t(isOpen ? 'tasks.complete' : 'tasks.reopen')}, ${task.title}`}
      onPress={() => void (isOpen ? complete(task) : reopen(task))}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: color }, !isOpen && { backgroundColor: color }]}>
        {!isOpen && <Icon icon={task.status === 'DONE' ? Check : Archive} size={12} color="card" />}
      </View>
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
  ring: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
});
