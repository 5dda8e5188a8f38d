import type { Task } from '@fourmost/core';
import { size, space, tint } from '@fourmost/theme';
import Check from '@lucide/icons/icons/check';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { QuadrantChip } from '../common/QuadrantChip';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { Ring } from './Ring';
import { TaskCheck } from './TaskCheck';
import { useTaskFacts } from './useTaskFacts';

function TaskTexts({
  title,
  facts,
  compact,
  oneLine,
}: {
  title: string;
  facts: ReturnType<typeof useTaskFacts>;
  compact?: boolean;
  oneLine?: boolean;
}) {
  return (
    <View style={[styles.texts, oneLine && styles.textsInLine]}>
      <Text variant={compact ? 'row' : 'bodyMedium'} numberOfLines={compact ? 2 : 3}>
        {title}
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
  );
}

interface TaskRowProps {
  task: Task;
  /** For a quadrant on a phone. */
  compact?: boolean;
  /** For a quadrant in a wide window, where the facts fit beside the title. */
  oneLine?: boolean;
  /** For a list that mixes quadrants. */
  showsQuadrant?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  compact = false,
  oneLine,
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
      <TaskCheck task={task} verb={t(task.status === 'OPEN' ? 'tasks.complete' : 'tasks.reopen')} />
      <Touchable
        role="link"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
        style={[styles.body, compact && styles.compactBody, oneLine && styles.bodyInLine]}
      >
        <TaskTexts title={task.title} facts={facts} compact={compact} oneLine={oneLine} />
        {showsQuadrant && <QuadrantChip quadrant={task.quadrant} />}
      </Touchable>
    </View>
  );
});

interface SelectableTaskRowProps {
  task: Task;
  isSelected: boolean;
  onToggle(id: string): void;
}

export const SelectableTaskRow = memo(function SelectableTaskRow({
  task,
  isSelected,
  onToggle,
}: SelectableTaskRowProps) {
  const facts = useTaskFacts(task, true);
  const backgroundColor = tint(useColors().primary);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={task.title}
      onPress={() => onToggle(task.id)}
      style={[styles.row, isSelected && { backgroundColor }]}
    >
      <View style={styles.box}>
        <Ring square color="primary" mark={isSelected && Check} />
      </View>
      <View style={styles.body}>
        <TaskTexts title={task.title} facts={facts} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  box: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  compactRow: { marginLeft: -3 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingVertical: space.md,
    paddingRight: space.md,
    paddingLeft: 2,
  },
  compactBody: { marginLeft: -5, paddingVertical: space.xs + 1, paddingRight: space.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  bodyInLine: { paddingVertical: 3, paddingLeft: space.sm },
  textsInLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  factText: { flexShrink: 1 },
});
