import type { Task } from '@fourmost/core';
import { space } from '@fourmost/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon';
import { QuadrantChip } from '../common/QuadrantChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TaskCheck } from './TaskCheck';
import { useTaskFacts } from './useTaskFacts';

interface TaskRowProps {
  task: Task;
  /** For a quadrant on a phone. */
  compact?: boolean;
  /** For a list that mixes quadrants. */
  showsQuadrant?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  compact = false,
  showsQuadrant,
}: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = useTaskFacts(task, !compact);
  const spoken = [
    task.title,
    ...facts.map(({ text }) => text),
    showsQuadrant && t(`common.quadrants.${task.quadrant}`),
  ];

  return (
    <View style={[styles.row, compact && styles.compactRow]}>
      <TaskCheck task={task} />
      <Touchable
        role="link"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
        style={[styles.body, compact && styles.compactBody]}
      >
        <View style={styles.texts}>
          <Text variant={compact ? 'row' : 'bodyMedium'} numberOfLines={compact ? 2 : 3}>
            {task.title}
          </Text>
          {facts.length > 0 && (
            <View style={styles.facts}>
              {facts.map(({ icon, text, color = 'muted' }, index) => (
                <View key={index} style={styles.fact}>
                  <Icon icon={icon} size={12} color={color} />
                  <Text
                    variant={compact ? 'micro' : 'caption'}
                    color={color}
                    numberOfLines={1}
                    style={styles.factText}
                  >
                    {text}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </View>
        {showsQuadrant && <QuadrantChip quadrant={task.quadrant} />}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  compactRow: { marginLeft: -3 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.md,
    paddingLeft: 2,
  },
  compactBody: { marginLeft: -5, paddingVertical: space.xs + 1, paddingRight: space.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  factText: { flexShrink: 1 },
});
